import { containsQuestionMark, containsTag } from './elements.ts';
import type { ParsedMessage } from './parseMessage.ts';
import { containsWithdrawal } from './words/containsWithdrawal.ts';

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
  return hasOnlyLexiconWords(parsed) && containsWithdrawal(parsed.words, parsed.language);
}
