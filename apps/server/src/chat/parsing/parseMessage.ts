import type { Language } from '@shop/core/messages/languages';
import type { CartChange, NumberedOptions } from '@shop/core/messages/Prompt';
import { partition } from 'es-toolkit/array';
import type { Command } from '../lexicon/Lexicon.ts';
import type { CatalogueIndex } from './CatalogueIndex.ts';
import {
  containsClass,
  containsTag,
  isMention,
  isUnknownWord,
  type Mention,
  type Word,
} from './elements.ts';
import { findCommands } from './findCommands.ts';
import { applyCurrentProduct, type CurrentProduct } from './items/applyCurrentProduct.ts';
import { createCartChange, isCartItem, isRemark } from './items/createCartChange.ts';
import { isImpliedOrder } from './items/isImpliedOrder.ts';
import type { Item } from './items/Item.ts';
import { parseItems } from './items/parseItems.ts';
import { resolveIntents } from './items/resolveIntents.ts';
import { followsConjunction, splitClauses, type Clause } from './items/splitClauses.ts';
import { isUnknownItem, listUnknownItems } from './items/unknownItems.ts';
import { isRequestVerb } from './items/verbs.ts';
import { findMentions } from './names/findMentions.ts';
import { parseAnswer, type Answer } from './parseAnswer.ts';
import { readWords } from './words/readWords.ts';

export interface ParseOptions {
  catalogue: CatalogueIndex;
  replyLanguage: Language;
  currentProduct: CurrentProduct | null;
  /** The list that `number 3` refers to. */
  productList: NumberedOptions<string> | null;
}

export interface ParsedMessage {
  words: Word[];
  /** The language that the message is written in. */
  language: Language;
  answer: Answer | null;
  commands: Command[];
  mentions: Mention[];
  changes: CartChange[];
  /** What `the soap please` orders, unless it is the answer to a prompt. */
  impliedChanges: CartChange[];
  /** The products that the customer asks about or only names. */
  inquiries: Mention[];
  /** The ordered items that match no product, as the customer wrote them. */
  unknownItems: string[];
  unknownWordCount: number;
  /** True when a part of the message is a question that the rules cannot answer. */
  hasOpenQuestion: boolean;
}

function isInquiry({ mention, verb, clause }: Item, items: Item[]): boolean {
  const unknownWordCount = clause.elements.filter(isUnknownWord).length;
  if (mention.confidence === 'doubtful' && (unknownWordCount > 0 || items.length > 1)) return false;
  if (verb !== 'ask') return verb === null && unknownWordCount === 0;
  return unknownWordCount <= (containsTag(clause.elements, 'adjunct', 'with') ? 0 : 1);
}

/** In `2 lavender and rosehip`, the rosehip is ordered too, and the customer is asked about it. */
function isListedWithOrder({ mention, verb, qty, clause }: Item, clauses: Clause[]): boolean {
  const { elements } = clause;
  const [previousClause, nextClause] = [-1, 1].map(
    (step) => clauses[clauses.indexOf(clause) + step],
  );
  if (qty !== null && [clause, nextClause].some(followsConjunction))
    return verb === null || isRequestVerb(verb);
  const isSignature = containsTag(
    [...(previousClause?.elements ?? []), ...elements.slice(0, 1)],
    'thanks',
  );
  const isAside =
    containsTag(elements, 'filler', 'praise') ||
    containsClass(elements, 'copula') ||
    clause.isHedged;
  // A later partial mention in one clause is the rest of the first: `bombillas de luz cálida`.
  const isItem =
    mention.confidence === 'certain' ||
    (mention.confidence === 'partial' && elements.find(isMention) === mention);
  return verb === null && isItem && !isSignature && !isAside;
}

function isOpenQuestion(clause: Clause, answeredItems: Item[]): boolean {
  return (
    clause.isQuestion &&
    clause.elements.some(isUnknownWord) &&
    !answeredItems.some((item) => item.clause === clause) &&
    findCommands(clause.elements, [clause]).length === 0 &&
    !isUnknownItem(clause)
  );
}

/** Reads a customer's message by rules alone. What it cannot read stays out of the result. */
export function parseMessage(text: string, options: ParseOptions): ParsedMessage {
  const { catalogue, replyLanguage, currentProduct, productList } = options;
  const { words: sourceWords, language } = readWords(text, catalogue.productNames, replyLanguage);
  const elements = findMentions(sourceWords, language, catalogue, productList);
  const words = elements.flatMap((element) => (isMention(element) ? element.words : element));
  const clauses = resolveIntents(splitClauses(elements));
  const items = parseItems(clauses, language).filter((item) => !isRemark(item));
  const hasOrder = items.some(isCartItem);
  const [cartItems, otherItems] = partition(
    items,
    (item) => isCartItem(item) || (hasOrder && isListedWithOrder(item, clauses)),
  );
  const inquiryItems = otherItems.filter(
    (item) => isInquiry(item, items) && (cartItems.length === 0 || item.verb === 'ask'),
  );
  const impliedItems = inquiryItems.every((item) => isImpliedOrder(item, words, clauses))
    ? inquiryItems
    : [];
  const createChange = (item: Item): CartChange => createCartChange(item, clauses, language);
  const changes = cartItems.map(createChange);
  return {
    words,
    language,
    answer: parseAnswer(words),
    commands: findCommands(elements, clauses),
    mentions: elements.filter(isMention),
    changes: currentProduct ? applyCurrentProduct(changes, clauses, currentProduct) : changes,
    impliedChanges: impliedItems.map((item) => createChange({ ...item, qty: 1 })),
    inquiries: inquiryItems.map((item) => item.mention),
    unknownItems: listUnknownItems(clauses),
    unknownWordCount: elements.filter(isUnknownWord).length,
    hasOpenQuestion: clauses.some((clause) =>
      isOpenQuestion(clause, [...cartItems, ...inquiryItems]),
    ),
  };
}
