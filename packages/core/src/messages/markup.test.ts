import { expect, test } from 'vitest';
import { formatBold, parseMarkup } from './markup.ts';

test('measures bold ranges in UTF-16 code units', () => {
  expect(parseMarkup(`🌿 Reply ${formatBold('yes')}.`)).toEqual({
    text: '🌿 Reply yes.',
    boldRanges: [{ start: 9, length: 3 }],
  });
});

test('keeps asterisks as text', () => {
  expect(parseMarkup('*Star* oil')).toEqual({ text: '*Star* oil', boldRanges: [] });
});
