import type { PaymentMethod } from '../api/payments.ts';
import type { CryptoPair } from '../chains/tokens.ts';

/** A requested change to the cart. More than one candidate means that the customer must choose. */
export interface CartChange {
  operation: 'add' | 'set' | 'remove';
  candidateProductIds: string[];
  /** For `remove`, null removes the whole line. Otherwise the customer is asked for it. */
  qty: number | null;
  /** True when the change may not be what the customer meant, so they are asked first. */
  isUncertain: boolean;
}

/** A page of a numbered list: the reply `firstNumber` selects `options[0]`. */
export interface NumberedOptions<Option> {
  firstNumber: number;
  options: Option[];
}

/** Selects the whole catalogue, or one category. A null `category` means "without a category". */
export type MenuScope = 'all' | { category: string | null };

/** What a customer can change after declining the order summary. */
export type SummaryPart = 'products' | 'delivery' | 'address';

/**
 * The question that an outgoing message asks, stored with that message. A reply such as `2` or
 * `yes` is read against the last prompt that was sent before the reply, never against a later one.
 * `no_question` only closes the prompt before it.
 */
export type Prompt =
  | { kind: 'no_question' }
  | { kind: 'category_menu'; list: NumberedOptions<string | null> }
  | { kind: 'product_menu'; scope: MenuScope; list: NumberedOptions<string> }
  | { kind: 'product_choice'; productIds: string[] }
  | { kind: 'product_detail'; productId: string; parentPrompt: Prompt | null }
  | { kind: 'language_choice' }
  | {
      kind: 'cart_change';
      question: 'product' | 'qty' | 'confirmation';
      change: CartChange;
      remainingChanges: CartChange[];
    }
  | { kind: 'cart'; parentPrompt: Prompt | null }
  | { kind: 'document_choice'; documentIds: string[] }
  | { kind: 'delivery_choice'; deliveryOptionIds: string[] }
  | { kind: 'saved_address' }
  | { kind: 'address' }
  | { kind: 'order_summary'; summaryId: string }
  | { kind: 'summary_change'; parts: SummaryPart[] }
  | { kind: 'check'; orderId: string; questionId: string | null }
  | { kind: 'payment_method'; orderId: string; methods: PaymentMethod[] }
  | { kind: 'crypto_pair'; orderId: string; pairs: CryptoPair[] }
  | { kind: 'order_choice'; action: 'pay' | 'cancel'; orderIds: string[] }
  | { kind: 'cancel_confirmation'; orderId: string };

export type PromptOf<Kind extends Prompt['kind']> = Extract<Prompt, { kind: Kind }>;
