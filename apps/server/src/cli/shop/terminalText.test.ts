import { expect, test } from 'vitest';
import { formatJson, formatTable } from './terminalText.ts';

const CONTROL_CHARACTER_TEXT = 'a\u001b[2Jb\u009b31mc\u202ed\ne';

test('a table cell holds no terminal escape or line break', () => {
  expect(formatTable([{ NAME: CONTROL_CHARACTER_TEXT }])).toBe('NAME\na [2Jb 31mc d e');
});

test('JSON escapes control characters', () => {
  expect(formatJson([CONTROL_CHARACTER_TEXT])).toMatch(/^[\n -~]+$/);
});

test('JSON parses back to the original text', () => {
  expect(JSON.parse(formatJson([CONTROL_CHARACTER_TEXT]))).toEqual([CONTROL_CHARACTER_TEXT]);
});
