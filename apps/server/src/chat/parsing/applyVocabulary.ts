import type { Language } from '@shop/core/messages/languages';
import { VOCABULARIES } from '../vocabulary/vocabularies.ts';
import { containsWord } from '../vocabulary/wordLists.ts';
import { findNeighbor, hasTag, isNameWord, type Word } from './elements.ts';
import type { NameIndex, TermMatch } from './NameIndex.ts';
import { findPhraseTag, isUntaggedWord, type Tag } from './tagTokens.ts';
import { isInWordClass } from './wordClasses.ts';

const MIN_VERB_LENGTH = 4;
const VERB_TAGS: Tag[] = ['want', 'order', 'add', 'remove', 'question', 'returns', 'filler'];
const CAPITALIZED_PATTERN = /^\p{Lu}\p{Ll}+$/u;

/** Returns the tag of the verb in `pedirles`, or in `ordinarvi`, whose infinitive has lost its `e`. */
function findEncliticVerbTag(text: string, language: Language): Tag | undefined {
  const { encliticPattern, requestVerbs } = VOCABULARIES[language];
  const verb = encliticPattern ? text.replace(encliticPattern, '') : text;
  if (verb === text || verb.length < MIN_VERB_LENGTH) return undefined;
  const forms = [verb, verb.replace(/r$/, 're')];
  if (containsWord(requestVerbs, ...forms)) return 'want';
  return VERB_TAGS.find((tag) => forms.some((form) => findPhraseTag(form, language) === tag));
}

export function findVocabularyTag(text: string, language: Language): Tag | undefined {
  const { pastVerbs, hedges, requestVerbs, neutralWords, copulas } = VOCABULARIES[language];
  if (containsWord(pastVerbs, text)) return 'past';
  if (containsWord(hedges, text)) return 'hesitation';
  if (containsWord(requestVerbs, text)) return 'want';
  const isNeutral =
    containsWord(neutralWords, text) ||
    containsWord(copulas, text) ||
    isInWordClass(text, 'praiseWords', language);
  return isNeutral ? 'filler' : findEncliticVerbTag(text, language);
}

function isSpelledAsInName({ match }: Word): boolean {
  return match?.quality === 'exact' || match?.quality === 'inflected';
}

function listDiminutiveBases(text: string, language: Language): string[] {
  return VOCABULARIES[language].diminutives
    .filter(([pattern]) => pattern.test(text))
    .map(([pattern, replacement]) => text.replace(pattern, replacement));
}

function isContainer(text: string, language: Language): boolean {
  return [text, ...listDiminutiveBases(text, language)].some(
    (base) =>
      isInWordClass(base, 'containers', language) || findPhraseTag(base, language) === 'unit',
  );
}

/** A diminutive can be a product of its own, so the next word must continue the same name. */
function matchDiminutive(
  word: Word,
  nextWord: Word,
  index: NameIndex,
  language: Language,
): TermMatch | null {
  if (isInWordClass(nextWord.text, 'variants', language) || nextWord.text.length < 3) return null;
  const entries = index.listEntries(nextWord.match?.terms ?? []);
  const terms = listDiminutiveBases(word.text, language)
    .flatMap((base) => index.matchWord(base, language)?.terms ?? [])
    .filter((term) => entries.some((entry) => entry.terms[0] === term));
  return terms.length === 0 ? null : { terms, quality: 'approximate' };
}

/** True for the `Sam` of `hi Sam` or `thanks Sam`. */
function isPersonName(word: Word, previousWord?: Word, nextWord?: Word): boolean {
  return (
    hasTag(previousWord, 'greeting', 'thanks', 'polite') &&
    CAPITALIZED_PATTERN.test(word.sourceText) &&
    word.match?.quality !== 'approximate' &&
    !isNameWord(nextWord)
  );
}

/** After another verb, as in `je voudrais commandé`, the ending is a misspelled infinitive. */
function isPastTense(word: Word, previousWord: Word | undefined, language: Language): boolean {
  const hasPastEnding = VOCABULARIES[language].pastTensePattern?.test(word.sourceText) ?? false;
  return hasPastEnding && hasTag(word, 'want', 'order') && !hasTag(previousWord, 'want');
}

function explainWord(word: Word, words: Word[], index: NameIndex, language: Language): Word {
  if (!isUntaggedWord(word) || isSpelledAsInName(word)) return word;
  const wordIndex = words.indexOf(word);
  const previousWord = words[wordIndex - 1];
  const nextWord = findNeighbor(words, wordIndex, 1, ['connector', 'article', 'filler']);
  const match = nextWord && matchDiminutive(word, nextWord, index, language);
  if (match) return { ...word, match };
  // After a name, a container is another product: `2 coffee cups`.
  if (
    hasTag(nextWord, 'unknown') &&
    !isUntaggedWord(previousWord) &&
    isContainer(word.text, language)
  )
    return { ...word, tag: 'unit', match: null };
  const tag =
    findVocabularyTag(word.text, language) ??
    (isPersonName(word, previousWord, nextWord) ? 'filler' : undefined);
  return tag ? { ...word, tag, match: null } : word;
}

/** Explains the words that neither the lexicon nor a name has, if the message names a product. */
export function applyVocabulary(words: Word[], index: NameIndex, language: Language): Word[] {
  if (!words.some((word) => isNameWord(word) && word.match.quality !== 'doubtful')) return words;
  const taggedWords = words.map((word) => explainWord(word, words, index, language));
  return taggedWords.map((word, wordIndex) =>
    isPastTense(word, taggedWords[wordIndex - 1], language) ? { ...word, tag: 'hesitation' } : word,
  );
}
