import { LEXICONS } from '../lexicon/lexicons.ts';
import { containsQuestionMark, containsTag } from './elements.ts';
import type { ParsedMessage } from './parseMessage.ts';
import { joinTokens, listPhrases } from './tagTokens.ts';

export function isQuestion({ words }: ParsedMessage): boolean {
  return containsQuestionMark(words) || containsTag(words, 'question');
}

/** True when every word is in the lexicon, so that none names a product or anything else. */
export function hasOnlyLexiconWords({ unknownWordCount, mentions }: ParsedMessage): boolean {
  return unknownWordCount === 0 && mentions.length === 0;
}

export function hasReliableMention({ mentions }: ParsedMessage): boolean {
  return mentions.some(({ confidence }) => confidence !== 'doubtful');
}

export function isProductRequest({ changes, inquiries }: ParsedMessage): boolean {
  return changes.length > 0 || inquiries.length > 0;
}

/** True for `I don't want it any more`. */
export function isWithdrawal(parsed: ParsedMessage): boolean {
  const text = ` ${joinTokens(parsed.words)} `;
  return (
    hasOnlyLexiconWords(parsed) &&
    listPhrases(LEXICONS[parsed.language].withdrawals).some((phrase) =>
      text.includes(` ${phrase} `),
    )
  );
}
