import { splitWords } from '@shop/core/text/normalizeText';
import { listVisibleProducts } from '../catalogue/productQueries.ts';
import type { ChatTurn } from './ChatTurn.ts';

/** Returns the visible products that `text` names. An ambiguous name gives all its candidates. */
export function findMentionedProductIds(turn: ChatTurn, text: string): string[] {
  const words = new Set(splitWords(text));
  const matches = listVisibleProducts(turn.context).map(({ id, name }) => ({
    id,
    wordCount: splitWords(name).filter((word) => words.has(word)).length,
  }));
  const maxWordCount = matches.reduce((max, { wordCount }) => Math.max(max, wordCount), 1);
  return matches.filter(({ wordCount }) => wordCount === maxWordCount).map(({ id }) => id);
}
