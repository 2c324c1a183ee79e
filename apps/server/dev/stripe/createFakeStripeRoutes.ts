import { z } from 'zod';
import { getStripeObject, type FakeStripe } from './FakeStripe.ts';

export interface FakeStripeRequest {
  account: string;
  livemode: boolean;
  /** The object id in the path. */
  id: string;
  /** The query or form fields, with Stripe's bracketed names. */
  fields: Record<string, string>;
}

type RouteHandler = (request: FakeStripeRequest) => object;

const integerSchema = z.coerce.number().int();
const pageShape = {
  limit: integerSchema.min(1).max(100).default(10),
  starting_after: z.string().optional(),
};

// Stripe refuses unknown fields, and so do these schemas.
const createLinkSchema = z.strictObject({
  'line_items[0][quantity]': z.literal('1'),
  'line_items[0][price_data][currency]': z.string().regex(/^[a-z]{3}$/),
  'line_items[0][price_data][unit_amount]': integerSchema.positive(),
  'line_items[0][price_data][product_data][name]': z.string().min(1),
  'payment_method_types[0]': z.literal('card'),
  'payment_intent_data[description]': z.string(),
  'restrictions[completed_sessions][limit]': z.literal('1'),
  'after_completion[type]': z.literal('hosted_confirmation'),
  'after_completion[hosted_confirmation][custom_message]': z.string().max(500),
  inactive_message: z.string().max(500),
});
const updateLinkSchema = z.strictObject({ active: z.stringbool() });
const listSessionsSchema = z.strictObject({
  ...pageShape,
  status: z.enum(['open', 'complete', 'expired']),
  payment_link: z.string().optional(),
  'created[gte]': integerSchema.default(0),
});
const listRefundsSchema = z.strictObject({ ...pageShape, payment_intent: z.string() });
const createRefundSchema = z.strictObject({
  payment_intent: z.string(),
  amount: integerSchema.positive(),
  'metadata[refund_id]': z.string(),
});

/** Returns one page of `items`, newest first. */
function createListPage(
  items: { id: string }[],
  page: { limit: number; starting_after?: string },
): object {
  const newestFirst = [...items].reverse();
  const startIndex = newestFirst.findIndex(({ id }) => id === page.starting_after) + 1;
  const endIndex = startIndex + page.limit;
  return {
    object: 'list',
    data: newestFirst.slice(startIndex, endIndex),
    has_more: endIndex < items.length,
  };
}

/** Returns the handlers of the endpoints that the shop calls, keyed by method and path. */
export function createFakeStripeRoutes(stripe: FakeStripe): Record<string, RouteHandler> {
  const { links, sessions, refunds } = stripe.state;
  return {
    'POST /v1/payment_links'({ account, livemode, fields }) {
      const input = createLinkSchema.parse(fields);
      return stripe.createLink({
        account,
        livemode,
        item: {
          name: input['line_items[0][price_data][product_data][name]'],
          amount: input['line_items[0][price_data][unit_amount]'],
          currency: input['line_items[0][price_data][currency]'],
        },
        confirmation_message: input['after_completion[hosted_confirmation][custom_message]'],
        inactive_message: input.inactive_message,
      });
    },
    'GET /v1/payment_links/:id': ({ id, account }) => getStripeObject(links, id, account),
    'POST /v1/payment_links/:id': ({ id, account, fields }) =>
      Object.assign(getStripeObject(links, id, account), updateLinkSchema.parse(fields)),
    'GET /v1/checkout/sessions'({ account, fields }) {
      const query = listSessionsSchema.parse(fields);
      const matches = sessions.filter(
        (session) =>
          session.account === account &&
          session.status === query.status &&
          session.created >= query['created[gte]'] &&
          session.payment_link === (query.payment_link ?? session.payment_link),
      );
      return createListPage(matches, query);
    },
    'POST /v1/checkout/sessions/:id/expire': ({ id, account }) => stripe.expireSession(id, account),
    'GET /v1/refunds'({ account, fields }) {
      const query = listRefundsSchema.parse(fields);
      const matches = refunds.filter(
        (refund) => refund.account === account && refund.payment_intent === query.payment_intent,
      );
      return createListPage(matches, query);
    },
    'POST /v1/refunds'({ account, fields }) {
      const { 'metadata[refund_id]': refundId, ...input } = createRefundSchema.parse(fields);
      return stripe.createRefund({ ...input, account, metadata: { refund_id: refundId } });
    },
  };
}
