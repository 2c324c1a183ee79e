import { COMMAND_WORDS } from '@shop/core/messages/chat/commandWords';
import { LANGUAGES } from '@shop/core/messages/languages';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCheckReply } from './parseCheckReply.ts';

test.each(LANGUAGES)('accepts the words that the %s question names', (language) => {
  const { yes, no } = COMMAND_WORDS[language];

  expect([yes, no].map((word) => parseCheckReply(word, language))).toEqual(['yes', 'no']);
});

test.each([
  ['en', 'yes next year'],
  ['en', 'not yes'],
  ['en', ''],
  ['es', '¿y?'],
  ['fr', 'si'],
  ['de', 'ja, bald'],
])('finds no reply in the %s text "%s"', (language, text) => {
  expect(parseCheckReply(text, language)).toBeNull();
});

test('never reads a yes that is followed by an age as a pass', () => {
  fc.assert(
    fc.property(fc.constantFrom(...LANGUAGES), fc.string(), fc.nat(120), (language, text, age) => {
      expect(parseCheckReply(`${COMMAND_WORDS[language].yes} ${text} ${age}`, language)).toBeNull();
    }),
  );
});
