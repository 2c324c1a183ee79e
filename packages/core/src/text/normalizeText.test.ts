import { expect, test } from 'vitest';
import { normalizeText } from './normalizeText.ts';

test.each([
  ['Marta Díaz-Ruiz!', 'marta diaz ruiz'],
  ['Søren Weiß', 'soren weiss'],
  ['O’Brien', 'obrien'],
  ['１２ 王伟', '12 王伟'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
