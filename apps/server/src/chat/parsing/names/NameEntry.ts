import { joinTokens, tokenizeText, type Token } from '../words/tokenizeText.ts';

/** The term that stands for `and` in every language. */
export const CONJUNCTION_TERM = '&';
/** The `x` of `M8 x 40`. */
export const TIMES_TERM = 'x';
/** The term of `No.`, `n°` and their like. */
export const NUMBER_SIGN_TERM = '#';

// Case and accents matter here: `Vitamin E` has no conjunction, and `Thé` is no article.
const CONJUNCTION_PATTERN = /^(?:[&+ye]|[Aa]nd|[Ee]t|[Uu]nd)$/;
const STOP_WORD_PATTERN =
  /^(?:[aà]|.*'|[Oo]f|[Tt]he|[Ww]ith|[Ff]or|[Dd][aeiou]|[Dd]el|[Ll][ae]|[Aa][lu]|[ei][mn]|dell[aeo]|all[aeo]|ai|aux|[dl][aeo]s|co[mn]|avec|mit|aus|vo[mn]|para|pour|für|per)$/;

export interface NamedRecord {
  id: string;
  name: string;
}

export interface NameEntry extends NamedRecord {
  /** The normalized words of the name, without its articles and prepositions. */
  terms: string[];
  /** All normalized tokens of the name, including its punctuation. */
  text: string;
}

export function isStopWord({ sourceText }: Token): boolean {
  return STOP_WORD_PATTERN.test(sourceText);
}

/** True for `and`, but not for `but` or `so`, which have the same tag. */
export function isConjunction(token: Token | undefined): boolean {
  return token !== undefined && CONJUNCTION_PATTERN.test(token.sourceText);
}

function getTerm(token: Token): string {
  return isConjunction(token) ? CONJUNCTION_TERM : token.text.replace('×', TIMES_TERM);
}

export function createNameEntry({ id, name }: NamedRecord): NameEntry {
  const tokens = tokenizeText(name);
  const words = tokens.filter((token) => token.kind !== 'punctuation' && !isStopWord(token));
  return { id, name, terms: words.map(getTerm), text: joinTokens(tokens) };
}

/** Returns the entries that have one of `terms`. */
export function filterEntries(entries: NameEntry[], terms: string[] = []): NameEntry[] {
  if (terms.length === 0) return [];
  return entries.filter((entry) => terms.some((term) => entry.terms.includes(term)));
}
