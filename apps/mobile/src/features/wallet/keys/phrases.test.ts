import { TEST_PHRASE } from '../../../../test/walletFixtures.ts';
import { describeTypingError, generatePhraseWords, parsePhrase, suggestWords } from './phrases.ts';

test('generates a valid 12-word phrase', () => {
  const words = generatePhraseWords();

  expect(words).toHaveLength(12);
  expect(parsePhrase(words.join(' ')).isValid).toBe(true);
});

test('accepts numbering, capitals and line breaks', () => {
  const text = TEST_PHRASE.split(' ')
    .map((word, index) => `${index + 1}.${word.toUpperCase()},`)
    .join('\r\n');

  expect(parsePhrase(text)).toEqual({ isValid: true, phrase: TEST_PHRASE });
});

test('accepts 24 words', () => {
  expect(parsePhrase(`${'abandon '.repeat(23)}art`).isValid).toBe(true);
});

test.each([
  ['an unknown word', TEST_PHRASE.replace('about', 'abuot'), 'Word 12, “abuot”'],
  ['a wrong word count', 'abandon '.repeat(11), 'You entered 11 words'],
  ['a wrong checksum', 'abandon '.repeat(12), 'checksum'],
])('names %s', (_description, text, expected) => {
  expect(parsePhrase(text).message).toContain(expected);
});

test('does not report the word that is still being typed', () => {
  expect(describeTypingError('abandon abo')).toBeUndefined();
});

test('suggests completions of the last word', () => {
  expect(suggestWords('abandon Abo')).toEqual(['about', 'above']);
});
