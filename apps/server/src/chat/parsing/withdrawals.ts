import type { Language } from '@shop/core/messages/languages';
import { LEXICONS } from '../lexicon/lexicons.ts';
import { containsTag, isMention, type Word } from './elements.ts';
import type { Clause } from './splitClauses.ts';
import { joinTokens, listPhrases } from './tagTokens.ts';

export function containsWithdrawal(words: Word[], language: Language): boolean {
  const text = ` ${joinTokens(words)} `;
  return listPhrases(LEXICONS[language].withdrawals).some((phrase) => text.includes(` ${phrase} `));
}

/** True for a clause that puts the items before it in doubt: `…but I changed my mind`, `…, maybe`. */
export function isWithdrawalClause({ elements }: Clause, language: Language): boolean {
  if (containsTag(elements, 'product', 'number')) return false;
  const words = elements.filter((element) => !isMention(element));
  const hasObject = containsTag(words, 'unknown', 'unit', 'delivery', 'pickup', 'pay');
  return (
    containsWithdrawal(words, language) ||
    (!hasObject && containsTag(words, 'no', 'negation', 'cancel', 'hesitation'))
  );
}
