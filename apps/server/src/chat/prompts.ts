import type { NumberedOptions, Prompt } from '@shop/core/messages/Prompt';
import { and, desc, eq, isNotNull, lte, or, sql } from 'drizzle-orm';
import { predatesIdentityChange } from '../customers/predatesIdentityChange.ts';
import { cachePreparedQuery } from '../db/Database.ts';
import type { CustomerRow } from '../db/schema/customers.ts';
import { outgoingMessages } from '../db/schema/messaging.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { findLastPromptSentBefore } from '../messaging/outbox.ts';
import { getOrderRow } from '../orders/orderRows.ts';

const getLastQuestionQuery = cachePreparedQuery((database) =>
  database
    .select({
      author: outgoingMessages.author,
      createdAt: outgoingMessages.createdAt,
      sentAt: outgoingMessages.sentAt,
    })
    .from(outgoingMessages)
    .where(
      and(
        eq(outgoingMessages.recipientId, sql.placeholder('recipientId')),
        or(isNotNull(outgoingMessages.prompt), eq(outgoingMessages.author, 'owner')),
        or(
          lte(outgoingMessages.sentAt, sql.placeholder('receivedAt')),
          and(
            eq(outgoingMessages.hasUnconfirmedAttempt, true),
            eq(outgoingMessages.isSuspended, false),
            lte(outgoingMessages.createdAt, sql.placeholder('receivedAt')),
          ),
        ),
      ),
    )
    .orderBy(desc(outgoingMessages.id))
    .prepare(),
);

export interface OpenPrompt {
  /** The prompt that the message can answer. */
  prompt: Prompt | null;
  /** When the owner last wrote, if that was after `prompt`. The message may then answer the owner. */
  ownerMessageAt: number | null;
}

export function findOpenPrompt(
  context: ShopContext,
  customer: CustomerRow,
  receivedAt: number,
): OpenPrompt {
  const recipientId = customer.messengerHandle;
  const lastQuestion = getLastQuestionQuery(context.database).get({ recipientId, receivedAt });
  // The message may answer an unconfirmed attempt or the prompt before it, so it answers neither.
  if (!lastQuestion || (lastQuestion.sentAt ?? Infinity) > receivedAt)
    return { prompt: null, ownerMessageAt: null };

  const ownerMessageAt = lastQuestion.author === 'owner' ? lastQuestion.createdAt : null;
  const prompt = findLastPromptSentBefore(context, recipientId, receivedAt);
  const isPromptWithheld =
    customer.identityChangedAt !== null &&
    (ownerMessageAt !== null ||
      predatesIdentityChange(customer, lastQuestion.createdAt) ||
      (prompt !== null &&
        'orderId' in prompt &&
        predatesIdentityChange(customer, getOrderRow(context, prompt.orderId).createdAt)));
  return { prompt: isPromptWithheld ? null : prompt, ownerMessageAt };
}

/** Returns the list that a number still selects from after a product or the cart has been shown. */
export function findListPrompt(prompt: Prompt | null): Prompt | null {
  if (prompt?.kind === 'product_detail' || prompt?.kind === 'cart') return prompt.parentPrompt;
  const isList =
    prompt?.kind === 'category_menu' ||
    prompt?.kind === 'product_menu' ||
    prompt?.kind === 'product_choice';
  return isList ? prompt : null;
}

export function findProductList(openPrompt: Prompt | null): NumberedOptions<string> | null {
  const prompt = findListPrompt(openPrompt);
  if (prompt?.kind === 'product_choice') return { firstNumber: 1, options: prompt.productIds };
  return prompt?.kind === 'product_menu' ? prompt.list : null;
}
