import { uniq } from 'es-toolkit/array';
import type { ChatTurn } from './ChatTurn.ts';
import { parseTurnText } from './parseTurnText.ts';

/** Returns the visible products that `text` names. An ambiguous name gives all its candidates. */
export function findMentionedProductIds(turn: ChatTurn, text: string): string[] {
  const mentions = parseTurnText(turn, text).mentions.filter(
    ({ confidence }) => confidence !== 'doubtful',
  );
  return uniq(mentions.flatMap((mention) => mention.productIds));
}
