import type { WordList } from './wordLists.ts';

/**
 * The everyday words around an order. Unlike a lexicon's phrases, they apply only in a message that
 * names a product and never to a word of a name, so the lists can be broad.
 */
export interface Vocabulary {
  /** In every form that makes a request, and in no past tense. */
  requestVerbs: WordList;
  /** In a question, these ask for advice: `¿necesito un filtro?`. */
  needVerbs: WordList;
  /** The courtesies that make a request of a bare name, as `great` does not. */
  pleaseWords: WordList;
  /** Verbs that report an earlier purchase or delivery. */
  pastVerbs: WordList;
  /** Words that make a request uncertain, habitual or one for another time. */
  hedges: WordList;
  /** Adverbs, days, pronouns and forms of address, none of which changes what is ordered. */
  neutralWords: WordList;
  /** Adjectives that praise a product and select no variant of it. In the singular. */
  praiseWords: WordList;
  /** Packaging that holds one product, so neither a crate nor a slice. In the singular. */
  containers: WordList;
  /** Packaging whose content is a good of its own, not a scent: `a jar of honey`. */
  foodContainers: WordList;
  /** Kinds of goods that a name often omits: the `plant` of `a monstera plant`. */
  genericNouns: WordList;
  /** Colours, sizes and forms, which tell the variants of one product apart. */
  variants: WordList;
  /** Synonyms and irregular forms of the nouns in names. */
  nounSynonyms: WordList;
  /** Pairs of spellings that sound alike, so that customers write one for the other. */
  homophones: WordList;
  /** After a product, these verbs make a remark about it: `2 candles are plenty`. */
  copulas: WordList;
  possessives: WordList;
  /** The endings whose accent alone tells a past tense from a request: `mandó`, `réservé`. */
  pastTensePattern?: RegExp;
  /** The pronouns that attach to the end of a verb, as in `pedirles` or `ordinarvi`. */
  encliticPattern?: RegExp;
  /** Each pattern matches a diminutive ending, and its replacement gives the base word. */
  diminutives: [pattern: RegExp, replacement: string][];
}
