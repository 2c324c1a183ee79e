import type { Language } from '@shop/core/messages/languages';
import { isMisspelling, isSimilarWord, listWordForms } from './spelling.ts';
import { tokenize, type Token } from './tokenize.ts';

/** The term that stands for `and` in every language. */
export const CONJUNCTION_TERM = '&';

// Case and accents matter here: `Vitamin E` has no conjunction, and `Thé` is no article.
const CONJUNCTION_PATTERN = /^(?:[&+ye]|[Aa]nd|[Ee]t|[Uu]nd)$/;
const STOP_WORD_PATTERN =
  /^(?:[aàdl]|[Oo]f|[Tt]he|[Ww]ith|[Dd][aeiou]|[Dd]el|[Ll][ae]|[Aa][lu]|in|dell[ao]?|all[ao]?|aux|les|des|con|com|avec|mit)$/;

export interface TermMatch {
  terms: string[];
  /** A `doubtful` match needs the customer's confirmation. */
  quality: 'exact' | 'inflected' | 'approximate' | 'doubtful';
}

export interface NameEntry {
  id: string;
  terms: string[];
  /** The terms other than articles and prepositions. */
  requiredTerms: string[];
}

function getTerm({ text, sourceText }: Token): string {
  return CONJUNCTION_PATTERN.test(sourceText) ? CONJUNCTION_TERM : text;
}

function isCompoundPart(word: string, term: string, minSuffixLength: number): boolean {
  return (
    (word.length >= 3 && term.startsWith(word)) ||
    (word.length >= minSuffixLength && term.length >= word.length + 3 && term.endsWith(word))
  );
}

/** An inverted index from normalized words, called terms, to the names that contain them. */
export class NameIndex {
  readonly entries: NameEntry[] = [];
  private readonly entriesByTerm = new Map<string, NameEntry[]>();
  private readonly termPairs = new Set<string>();
  private readonly alphabeticTerms: string[];

  constructor(names: readonly { id: string; name: string }[]) {
    for (const { id, name } of names) this.addName(id, name);
    this.alphabeticTerms = [...this.entriesByTerm.keys()].filter((term) =>
      /^\p{L}{3,}$/u.test(term),
    );
  }

  hasTerm(term: string): boolean {
    return this.entriesByTerm.has(term);
  }

  /** True when one of `secondTerms` directly follows one of `firstTerms` in some name. */
  hasTermPair(firstTerms: string[], secondTerms: string[]): boolean {
    return firstTerms.some((first) =>
      secondTerms.some((second) => this.termPairs.has(`${first} ${second}`)),
    );
  }

  listEntries(terms: string[]): NameEntry[] {
    const [firstEntries = [], ...otherEntries] = terms.map(
      (term) => this.entriesByTerm.get(term) ?? [],
    );
    return otherEntries.length === 0
      ? firstEntries
      : [...new Set(firstEntries.concat(...otherEntries))];
  }

  /** Matches a correctly spelled word in any inflection. */
  matchWord(word: string, language: Language): TermMatch | null {
    const terms = listWordForms(word, language).filter((form) => this.hasTerm(form));
    return terms.length === 0
      ? null
      : { terms, quality: this.hasTerm(word) ? 'exact' : 'inflected' };
  }

  /** Matches a word that may be misspelled, abbreviated or part of a compound. */
  matchWordApproximately(word: string, language: Language): TermMatch | null {
    const spellings = [...new Set([word, word.replace(/(?<=...)s$/, '')])];
    const findTerms = (isMatch: (spelling: string, term: string) => boolean): string[] =>
      this.alphabeticTerms.filter((term) => spellings.some((spelling) => isMatch(spelling, term)));

    const match = language === 'de' ? this.matchGermanWord(word) : this.matchWord(word, language);
    if (match) return match;
    const misspelledTerms = findTerms(isMisspelling);
    if (misspelledTerms.length > 0) return { terms: misspelledTerms, quality: 'approximate' };
    const terms = findTerms(
      (spelling, term) => isCompoundPart(spelling, term, 4) || isSimilarWord(spelling, term),
    );
    return terms.length === 0 ? null : { terms, quality: 'doubtful' };
  }

  /** German writes `Lavendelseife` as one word, which `Lavendel` and `Seife` both name. */
  private matchGermanWord(word: string): TermMatch | null {
    const match = this.matchWord(word, 'de');
    const forms = listWordForms(word, 'de').filter(
      (form) => form === 'ol' || (form.length >= 3 && form.length <= word.length),
    );
    const compounds = this.alphabeticTerms.filter(
      (term) =>
        term.length >= word.length + 2 &&
        ((word.length >= 5 && term.startsWith(word)) || forms.some((form) => term.endsWith(form))),
    );
    if (compounds.length === 0) return match;
    return {
      terms: [...(match?.terms ?? []), ...compounds],
      quality: match?.quality ?? 'approximate',
    };
  }

  private addName(id: string, name: string): void {
    const tokens = tokenize(name).filter((token) => token.kind !== 'punctuation');
    const terms = tokens.map(getTerm);
    const requiredTerms = tokens
      .filter((token) => !STOP_WORD_PATTERN.test(token.sourceText))
      .map(getTerm);
    const entry = { id, terms, requiredTerms };
    this.entries.push(entry);
    for (const term of new Set(terms)) {
      const entries = this.entriesByTerm.get(term);
      if (entries) entries.push(entry);
      else this.entriesByTerm.set(term, [entry]);
    }
    terms.slice(1).forEach((term, index) => this.termPairs.add(`${terms[index]} ${term}`));
  }
}
