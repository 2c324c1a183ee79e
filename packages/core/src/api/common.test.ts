import { expect, test } from 'vitest';
import { createLineSchema } from './common.ts';

const nameSchema = createLineSchema(20).min(1);

test('replaces the line breaks and tabs in a name with spaces', () => {
  expect(nameSchema.parse('Rose\r\nwater\t100 ml')).toBe('Rose water 100 ml');
});

test('rejects a name that consists of zero-width spaces', () => {
  expect(nameSchema.safeParse('\u200b \u200b').success).toBe(false);
});
