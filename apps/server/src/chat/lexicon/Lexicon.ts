import type { PaymentMethod } from '@shop/core/api/payments';

export const COMMANDS = [
  'health',
  'complaint',
  'paid',
  'human',
  'cancel',
  'clear_cart',
  'change_address',
  'change_delivery',
  'returns',
  'status',
  'repeat',
  'checkout',
  'pay',
  'delivery',
  'pickup',
  'language',
  'help',
  'cart',
  'more',
  'menu',
  'order',
  'pause',
  'greeting',
  'thanks',
] as const;

/** What a message can ask for besides products. Of several, the earliest in `COMMANDS` wins. */
export type Command = (typeof COMMANDS)[number];

/** The role of a phrase in a request. The English lexicon shows what each one covers. */
type GrammarTag =
  | 'yes'
  | 'no'
  | 'polite'
  | 'want'
  | 'add'
  | 'another'
  | 'set'
  | 'swap'
  | 'remove'
  | 'negation'
  | 'correction'
  | 'instead'
  | 'hesitation'
  | 'statement'
  | 'other_time'
  | 'question'
  | 'and'
  | 'or'
  | 'times'
  | 'each'
  | 'vague'
  | 'one'
  | 'article'
  | 'connector'
  | 'unit'
  | 'past'
  | 'with'
  | 'small'
  | 'medium'
  | 'large'
  | 'interrogative'
  | 'only'
  | 'adjunct'
  | 'list_number'
  | 'filler';

export type PhraseTag = Command | GrammarTag;

/** Phrases separated by commas. Case and accents are ignored. */
export type PhraseList = string;

export interface Lexicon {
  phrases: Record<PhraseTag, PhraseList>;
  /** From 2 upwards. The words for 1 have the tag `one`, because they are also articles. */
  numbers: Record<number, PhraseList>;
  ordinals: Record<number, PhraseList>;
  /** Which word of a name says what the product is: `lip balm`, but `bálsamo labial`. */
  headNounPosition: 'first' | 'last';
  /** Ways to take back a request without naming it. */
  withdrawals: PhraseList;
  /** This language's name in each of the six languages. */
  languageNames: PhraseList;
  paymentMethods: Record<PaymentMethod, PhraseList>;
  /** Matches the usual endings of a plural noun. */
  pluralPattern: RegExp;
  /** Groups of word endings that replace each other in plurals and other inflections. */
  endingGroups: string[][];
}
