import type { ProductRow } from '../../db/schema/catalogue.ts';

export type MatchableProduct = Pick<ProductRow, 'id' | 'normalizedName'>;

/** Splits normalized text into tokens, separating digits from letters so that `30ml` equals `30 ml`. */
export function splitTokens(normalizedText: string): string[] {
  return normalizedText.match(/\d+|[^\d ]+/g) ?? [];
}

/** Returns the ids of the products whose names contain every token. A complete name wins. */
export function matchProducts(tokens: string[], products: readonly MatchableProduct[]): string[] {
  if (!tokens.some((token) => /\D/.test(token))) return [];
  const matches = products
    .map(({ id, normalizedName }) => ({ id, nameTokens: splitTokens(normalizedName) }))
    .filter(({ nameTokens }) => tokens.every((token) => nameTokens.includes(token)));
  const completeMatches = matches.filter(({ nameTokens }) => nameTokens.length === tokens.length);
  return (completeMatches.length > 0 ? completeMatches : matches).map(({ id }) => id);
}
