import type { Language } from '@shop/core/messages/languages';
import { groupBy, uniq } from 'es-toolkit/array';
import type { NameEntry } from './NameEntry.ts';
import { isMisspelling, isSimilarWord, listHomophones, listWordForms } from './spelling.ts';

export interface TermMatch {
  terms: string[];
  /** A `doubtful` match needs the customer's confirmation. */
  quality: 'exact' | 'inflected' | 'approximate' | 'doubtful';
}

type TermPredicate = (word: string, term: string) => boolean;

function isCompoundPart(word: string, term: string): boolean {
  return (
    (word.length >= 3 && term.startsWith(word)) ||
    (word.length >= 4 && term.length >= word.length + 3 && term.endsWith(word))
  );
}

/** An inverted index from terms to the names that contain them. */
export class NameIndex {
  private readonly entriesByTerm = new Map<string, NameEntry[]>();
  private readonly termPairs = new Set<string>();
  private readonly termsByFirstLetter: Record<string, string[]>;
  private readonly termsBySecondLetter: Record<string, string[]>;
  private readonly termsByEnding: Record<string, string[]>;

  constructor(entries: NameEntry[]) {
    for (const entry of entries) this.addEntry(entry);
    const terms = [...this.entriesByTerm.keys()].filter((term) => /^\p{L}{3,}$/u.test(term));
    this.termsByFirstLetter = groupBy(terms, (term) => term.charAt(0));
    this.termsBySecondLetter = groupBy(terms, (term) => term.charAt(1));
    this.termsByEnding = groupBy(terms, (term) => term.slice(-2));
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
    const match = language === 'de' ? this.matchGermanWord(word) : this.matchWord(word, language);
    if (match) return match;
    const homophoneTerms = (word.length > 3 ? listHomophones(word, language) : []).flatMap(
      (spelling) => this.matchWord(spelling, language)?.terms ?? [],
    );
    if (homophoneTerms.length > 0) return { terms: homophoneTerms, quality: 'approximate' };
    const spellings = uniq([word, word.replace(/(?<=...)s$/, '')]);
    const similarTerms = this.findTerms(
      spellings,
      (spelling, term) =>
        isCompoundPart(spelling, term) ||
        isSimilarWord(spelling, term) ||
        isMisspelling(spelling, term),
    );
    const misspelledTerms = similarTerms.filter((term) =>
      spellings.some((spelling) => isMisspelling(spelling, term)),
    );
    if (misspelledTerms.length > 0) return { terms: misspelledTerms, quality: 'approximate' };
    return similarTerms.length === 0 ? null : { terms: similarTerms, quality: 'doubtful' };
  }

  /** Tests only the terms that share the first letter, second letter or ending of a word. */
  private findTerms(words: string[], isMatch: TermPredicate): string[] {
    const terms = words.flatMap((word) =>
      [
        this.termsByFirstLetter[word.charAt(0)],
        this.termsBySecondLetter[word.charAt(1)],
        this.termsByEnding[word.slice(-2)],
      ].flatMap((candidates = []) => candidates.filter((term) => isMatch(word, term))),
    );
    return uniq(terms);
  }

  /** German writes `Lavendelseife` as one word, which `Lavendel` and `Seife` both name. */
  private matchGermanWord(word: string): TermMatch | null {
    const match = this.matchWord(word, 'de');
    const forms = listWordForms(word, 'de').filter(
      (form) => form === 'ol' || (form.length >= 3 && form.length <= word.length),
    );
    const compounds = this.findTerms(
      forms,
      (form, term) =>
        term.length >= word.length + 2 &&
        ((word.length >= 5 && term.startsWith(word)) || term.endsWith(form)),
    );
    if (compounds.length === 0) return match;
    return {
      terms: [...(match?.terms ?? []), ...compounds],
      quality: match?.quality ?? 'approximate',
    };
  }

  private addEntry(entry: NameEntry): void {
    const { terms } = entry;
    for (const term of new Set(terms)) {
      const entries = this.entriesByTerm.get(term);
      if (entries) entries.push(entry);
      else this.entriesByTerm.set(term, [entry]);
    }
    terms.slice(1).forEach((term, index) => this.termPairs.add(`${terms[index]} ${term}`));
  }
}
