/** Words separated by white space, with `/` between synonyms. Case and accents are ignored. */
export type WordList = string;

interface Tags {
  /** The verbs of wanting and supplying, in every form that makes a request. */
  want: WordList;
  /** Verbs that report an earlier purchase or delivery. */
  past: WordList;
  /** Words that make a request uncertain. */
  hesitation: WordList;
  /** Words that make a request habitual, or one for another time. */
  other_time: WordList;
  /** Prepositions that say when, where or for whom. */
  adjunct: WordList;
  article: WordList;
  /** Pronouns, auxiliaries, adverbs, days and forms of address. None changes what is ordered. */
  filler: WordList;
}

interface FunctionWords {
  /** The courtesies that make a request of a bare name, as `great` does not. */
  please: WordList;
  /** In a question, these verbs ask for advice: `¿necesito un filtro?`. */
  need: WordList;
  /** After a product, these verbs make a remark about it: `2 candles are plenty`. */
  copula: WordList;
  possessive: WordList;
  /** After a product, these start another clause: `2 soaps because we ran out`. */
  clauseOpener: WordList;
  /** The pronouns that can restrict a product: `a soap that is vegan`. */
  relative: WordList;
  condition: WordList;
  /** The prepositions that can say what a product is made for: `food for cats`. */
  purpose: WordList;
  price: WordList;
  /** The units that count single pieces and not packs. */
  piece: WordList;
  /** The `standalone` words that name a variety in a shop with several: `1 apricot` among jams. */
  flavour: WordList;
}

interface ContentWords {
  /** Adjectives that praise a product and select no variant of it. */
  praise: WordList;
  /** Packaging that holds one product, so neither a crate nor a slice. */
  container: WordList;
  /** Kinds of goods that a name often omits: the `plant` of `a monstera plant`. */
  generic: WordList;
  /** Colours, sizes and forms, which tell the variants of one product apart. */
  variant: WordList;
  /** Things that also flavour or describe goods: `honey` alone may not mean the honey lip balm. */
  standalone: WordList;
  /** Goods that are named after what they are for, so `a pencil` is never the pencil case. */
  accessory: WordList;
  /** Goods whose flavour replaces their name after a container: `a jar of apricot`. */
  flavoured: WordList;

  /** Goods that are sold whole or by the slice. */
  cake: WordList;
  slice: WordList;
  /** The containers that hold only fresh produce. */
  produceUnit: WordList;
  /** Plural nouns for one product, so that `some scissors` is a quantity of 1. */
  pair: WordList;
  animal: WordList;
  /** The people and occasions that customers order for. */
  recipient: WordList;
}

export type VocabularyTag = keyof Tags;
export type WordClass = keyof FunctionWords | keyof ContentWords;

/** The single words around an order. The lexicon holds the commands and the phrases. */
export interface Vocabulary {
  /** They apply only in a message that names a product, so the lists can be broad. */
  tags: Tags;
  /** Matched as they are spelled. */
  functionWords: FunctionWords;
  /** Matched in any inflection. */
  contentWords: ContentWords;
  /** Synonyms and irregular forms of the nouns in names. */
  synonyms: WordList;
  /** The endings whose accent alone tells a past tense from a request: `mandó`, `réservé`. */
  pastTensePattern?: RegExp;
  /** The pronouns that attach to the end of a verb, as in `pedirles` or `ordinarvi`. */
  encliticPattern?: RegExp;
  /** Each pattern matches a diminutive ending, and its replacement gives the base word. */
  diminutives: [pattern: RegExp, replacement: string][];
}

/** Returns each of `stems` with each of `endings`. */
export function inflectStems(stems: WordList, endings: WordList): WordList {
  return stems
    .split(/\s+/)
    .flatMap((stem) => endings.split(/\s+/).map((ending) => stem + ending))
    .join(' ');
}
