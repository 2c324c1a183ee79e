import type { ShopContext } from '../../db/ShopContext.ts';

/** Amounts are in ISO 4217 minor units, and currency codes are in upper case. */
export interface CardAmount {
  amountMinor: number;
  currency: string;
}

export interface CardLinkRequest extends CardAmount {
  /** A repeated request with the same key returns the first link. */
  idempotencyKey: string;
  itemName: string;
  confirmationText: string;
  inactiveText: string;
}

export interface CardLink {
  id: string;
  url: string;
}

/** A customer's completed visit to a payment page. The account may also hold unrelated sales. */
export interface CardCheckout {
  createdAt: number;
  /** Null unless the checkout has charged money through a link. */
  payment: (CardAmount & { id: string; linkId: string; isTestMode: boolean }) | null;
}

export interface CardRefundRequest extends CardAmount {
  refundId: string;
  paymentId: string;
}

/** After `unreachable` the request may or may not have taken effect. After the others it has not. */
export type CardErrorCode = 'unreachable' | 'key_rejected' | 'request_rejected';

export class CardProcessorError extends Error {
  override readonly name = 'CardProcessorError';
  readonly code: CardErrorCode;

  constructor(code: CardErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export type WebhookVerification =
  { isAuthentic: false } | { isAuthentic: true; checkout: CardCheckout | null };

/** The methods that take `secretKey` reject with a `CardProcessorError`. */
export interface CardProcessor {
  /** Creates a link that can be paid once. */
  createLink(secretKey: string, request: CardLinkRequest): Promise<CardLink>;
  /** Deactivates a link and the payment pages that are open for it. Makes one read request. */
  closeLink(secretKey: string, linkId: string): Promise<void>;
  hasLink(secretKey: string, linkId: string): Promise<boolean>;
  listCompletedCheckouts(secretKey: string, createdSinceMs: number): Promise<CardCheckout[]>;
  /** Refunds at most once for each `refundId`, however often and however late it is repeated. */
  refundPayment(secretKey: string, request: CardRefundRequest): Promise<void>;
  verifyWebhook(
    body: Buffer,
    signature: string,
    webhookSecret: string,
  ): Promise<WebhookVerification>;
}

export interface CardContext extends ShopContext {
  cardProcessor: CardProcessor;
}
