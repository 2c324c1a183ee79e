import { groupBy, uniq } from 'es-toolkit/array';
import { getPhoneticKey, isMisspelling, isOmission, isSimilarWord } from '../words/spelling.ts';
import { joinTokens, type Token } from '../words/tokenizeText.ts';
import type { NameEntry } from './NameEntry.ts';

export interface TermMatch {
  terms: string[];
  /**
   * A `probable` match needs another word of the same name beside it, and a `doubtful` one needs
   * the customer's confirmation.
   */
  quality: 'exact' | 'inflected' | 'approximate' | 'probable' | 'doubtful';
  /** The compounds among `terms` that only start with the word. */
  prefixedTerms?: string[];
  /** The compounds among `terms` that only end with the word. */
  suffixedTerms?: string[];
}

type TermPredicate = (word: string, term: string) => boolean;

const MIN_PART_LENGTH = 4;
/** Other German words of this length end a compound by chance: `rot` in `Roggenbrot`. */
const SHORT_GERMAN_NOUNS = ['ol', 'tee', 'hut', 'set', 'gin', 'mus', 'box', 'gel', 'uhr', 'mix'];

function isPrefix(word: string, term: string): boolean {
  return word.length >= MIN_PART_LENGTH && term.length > word.length + 1 && term.startsWith(word);
}

function isSuffix(word: string, term: string): boolean {
  const isLongEnough = word.length >= MIN_PART_LENGTH || SHORT_GERMAN_NOUNS.includes(word);
  return isLongEnough && term.length > word.length + 2 && term.endsWith(word);
}

function isAbbreviation(word: string, term: string): boolean {
  return (word.length >= 3 && term.startsWith(word)) || isSuffix(word, term);
}

function getFirstTwoWords(text: string): string {
  return text.split(' ', 2).join(' ');
}

/** An inverted index from terms to the names that contain them. */
export class NameIndex {
  private readonly entriesByTerm = new Map<string, NameEntry[]>();
  private readonly entriesByStart: Record<string, NameEntry[]>;
  private readonly termsByAmount: Record<number, string[]>;
  private readonly termsByFirstLetter: Record<string, string[]>;
  private readonly termsBySecondLetter: Record<string, string[]>;
  private readonly termsByEnding: Record<string, string[]>;

  constructor(entries: NameEntry[]) {
    for (const entry of entries) this.addEntry(entry);
    this.entriesByStart = groupBy(entries, (entry) => getFirstTwoWords(entry.text));
    const terms = [...this.entriesByTerm.keys()];
    const amounts = terms.filter((term) => /^\d/.test(term));
    const words = terms.filter((term) => term.length >= 3 && !/\d/.test(term));
    this.termsByAmount = groupBy(amounts, (term) => parseFloat(term));
    this.termsByFirstLetter = groupBy(words, (term) => term.charAt(0));
    this.termsBySecondLetter = groupBy(words, (term) => term.charAt(1));
    this.termsByEnding = groupBy(words, (term) => term.slice(-2));
  }

  hasTerm(term: string): boolean {
    return this.entriesByTerm.has(term);
  }

  listEntries(terms: string[] = []): NameEntry[] {
    const [firstEntries = [], ...otherEntries] = terms.map(
      (term) => this.entriesByTerm.get(term) ?? [],
    );
    return otherEntries.length === 0 ? firstEntries : uniq(firstEntries.concat(...otherEntries));
  }

  /** Returns the entries whose names have the same first two words as `tokens`. */
  listEntriesStartingWith(tokens: Token[]): NameEntry[] {
    const start = getFirstTwoWords(joinTokens(tokens));
    return Object.hasOwn(this.entriesByStart, start) ? (this.entriesByStart[start] ?? []) : [];
  }

  /** Returns `30` and `30ml` for the amount 30. */
  listAmountTerms(amount: number): string[] {
    return this.termsByAmount[amount] ?? [];
  }

  /** Matches spellings that all mean the same, such as `750ml` and `75cl`. */
  matchSpellings(spellings: string[]): TermMatch | null {
    const terms = spellings.filter((spelling) => this.hasTerm(spelling));
    return terms.length === 0 ? null : { terms, quality: 'exact' };
  }

  /** Matches `forms`, which are the inflections of `word`. */
  matchForms(word: string, forms: string[]): TermMatch | null {
    const match = this.matchSpellings(forms);
    return match && !this.hasTerm(word) ? { ...match, quality: 'inflected' } : match;
  }

  /** Matches `forms` as whole terms, and as the start or the end of a compound. */
  matchCompoundPart(word: string, forms: string[]): TermMatch | null {
    const match = this.matchForms(word, forms);
    const findCompounds = (parts: string[], isPart: TermPredicate): string[] =>
      this.findTerms(parts, isPart).filter((term) => !forms.includes(term));
    const prefixedTerms = findCompounds(
      forms.filter((form) => form.length >= word.length - 1),
      isPrefix,
    );
    const suffixedTerms = findCompounds(forms, isSuffix);
    const terms = [...(match?.terms ?? []), ...prefixedTerms, ...suffixedTerms];
    if (terms.length === 0) return null;
    return { terms, prefixedTerms, suffixedTerms, quality: match?.quality ?? 'approximate' };
  }

  /** Matches a word none of whose `forms` is a term. */
  matchMisspelling(word: string, forms: string[]): TermMatch | null {
    const spellings = forms.filter((form) => form.length <= word.length && form[0] === word[0]);
    const similarTerms = this.findTerms(
      spellings,
      (spelling, term) => isAbbreviation(spelling, term) || isSimilarWord(spelling, term),
    );
    const phoneticKeys = forms.map(getPhoneticKey);
    const isHomophone = (term: string): boolean => phoneticKeys.includes(getPhoneticKey(term));
    const misspelledTerms = similarTerms.filter(
      (term) =>
        (word.length >= MIN_PART_LENGTH && isHomophone(term)) ||
        spellings.some((spelling) => isMisspelling(spelling, term)),
    );
    if (misspelledTerms.length > 0) return { terms: misspelledTerms, quality: 'approximate' };
    if (similarTerms.length === 0) return null;
    // Two letters are a code and no typo: `AA` is not `AAA`.
    const isProbable =
      word.length > 2 && similarTerms.every((term) => isOmission(word, term) || isHomophone(term));
    return { terms: similarTerms, quality: isProbable ? 'probable' : 'doubtful' };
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

  private addEntry(entry: NameEntry): void {
    for (const term of entry.terms) {
      const entries = this.entriesByTerm.get(term);
      if (!entries) this.entriesByTerm.set(term, [entry]);
      else if (entries.at(-1) !== entry) entries.push(entry);
    }
  }
}
