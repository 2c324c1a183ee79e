import { expect, test } from 'vitest';
import { formatJson, formatTable } from './terminalText.ts';

const HOSTILE_TEXT = 'a\u001b[2Jb\u009b31mc\u202ed\ne';

test('a table cell holds no terminal escape or line break', () => {
  expect(formatTable([{ NAME: HOSTILE_TEXT }])).toBe('NAME\na [2Jb 31mc d e');
});

test('JSON keeps the text and writes its control characters as escapes', () => {
  const json = formatJson([HOSTILE_TEXT]);

  expect(json).toMatch(/^[\n -~]+$/);
  expect(JSON.parse(json)).toEqual([HOSTILE_TEXT]);
});
