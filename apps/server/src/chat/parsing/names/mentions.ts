import type { Language } from '@shop/core/messages/languages';
import { hasClass, type Mention, type Word } from '../elements.ts';
import { containsHeadNoun } from './headNouns.ts';
import type { NameEntry } from './NameEntry.ts';
import { isNamedInFull } from './omittedTerms.ts';

export function narrowMention(mention: Mention, entries: NameEntry[]): Mention {
  return { ...mention, entries, productIds: entries.map((entry) => entry.id) };
}

/** True when the customer has left out no word of the name. */
export function isFullName({ entries: [entry], nameWords }: Mention): boolean {
  return entry !== undefined && isNamedInFull(entry, nameWords);
}

/** True when the customer wrote in the plural a word that the name has in the singular. */
export function isPluralized({ nameWords }: Mention): boolean {
  return nameWords.some(({ text, match }) => match?.quality === 'inflected' && /[sxi]$/.test(text));
}

/** True for the `plants` of `2 monstera plants`, but not the `teas` of `2 ginger teas`. */
export function isRedundantNoun(word: Word, mention: Mention, language: Language): boolean {
  const [entry] = mention.entries;
  const nameWords = mention.nameWords.filter((nameWord) => !hasClass(nameWord, 'standalone'));
  return (
    hasClass(word, 'generic') && entry !== undefined && containsHeadNoun(nameWords, entry, language)
  );
}
