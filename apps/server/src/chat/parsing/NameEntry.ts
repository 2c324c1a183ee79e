import { tokenizeText, type Token } from './tokenizeText.ts';

/** The term that stands for `and` in every language. */
export const CONJUNCTION_TERM = '&';

// Case and accents matter here: `Vitamin E` has no conjunction, and `Thé` is no article.
const CONJUNCTION_PATTERN = /^(?:[&+ye]|[Aa]nd|[Ee]t|[Uu]nd)$/;
const STOP_WORD_PATTERN =
  /^(?:[aàdl]|[Oo]f|[Tt]he|[Ww]ith|[Dd][aeiou]|[Dd]el|[Ll][ae]|[Aa][lu]|in|dell[ao]?|all[ao]?|aux|les|des|con|com|avec|mit)$/;

export interface NamedRecord {
  id: string;
  name: string;
}

/** A name with its normalized words, called terms. */
export interface NameEntry extends NamedRecord {
  terms: string[];
  /** The terms other than articles and prepositions. */
  requiredTerms: string[];
}

function getTerm({ text, sourceText }: Token): string {
  return CONJUNCTION_PATTERN.test(sourceText) ? CONJUNCTION_TERM : text;
}

export function createNameEntry({ id, name }: NamedRecord): NameEntry {
  const tokens = tokenizeText(name).filter((token) => token.kind !== 'punctuation');
  const requiredTokens = tokens.filter((token) => !STOP_WORD_PATTERN.test(token.sourceText));
  return { id, name, terms: tokens.map(getTerm), requiredTerms: requiredTokens.map(getTerm) };
}
