import type { Language } from '@shop/core/messages/languages';
import { LEXICONS } from '../../lexicon/lexicons.ts';
import { listPhrases } from './tagTokens.ts';
import { joinTokens, type Token } from './tokenizeText.ts';

/** True for `I changed my mind` and the like. */
export function containsWithdrawal(tokens: Token[], language: Language): boolean {
  const text = ` ${joinTokens(tokens)} `;
  return listPhrases(LEXICONS[language].withdrawals).some((phrase) => text.includes(` ${phrase} `));
}
