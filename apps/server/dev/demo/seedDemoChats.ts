import { englishChatMessages } from '@shop/core/messages/chat/en';
import { asc } from 'drizzle-orm';
import { getCustomer, updateCustomer, upsertCustomer } from '../../src/customers/customers.ts';
import { customers, type CustomerRow } from '../../src/db/schema/customers.ts';
import { incomingMessages, type IncomingMessageRow } from '../../src/db/schema/messaging.ts';
import { orders } from '../../src/db/schema/orders.ts';
import type { ServerContext } from '../../src/http/ServerContext.ts';
import { sendOwnerReply, updateConversation } from '../../src/inbox/conversationCommands.ts';
import { enqueueMessage } from '../../src/messaging/outbox.ts';
import { listOrderLines } from '../../src/orders/orderRows.ts';
import { HOUR_MS, MINUTE_MS } from '../../src/runtime/Clock.ts';
import { createContextAt } from './createContextAt.ts';

type MessageContent = Pick<IncomingMessageRow, 'text'> &
  Partial<Pick<IncomingMessageRow, 'attachmentKind'>>;

interface DemoQuestion {
  ageMs: number;
  message: MessageContent;
  ownerReply?: string;
  hasIdentityChanged?: boolean;
}

/** Oldest first. */
const DEMO_QUESTIONS: DemoQuestion[] = [
  {
    ageMs: 27 * HOUR_MS,
    message: { text: 'Hi, I’m on a new phone. Do you still have my address?' },
    ownerReply: 'Welcome back! Just to be sure it’s you, what did you order last time?',
    hasIdentityChanged: true,
  },
  {
    ageMs: 5 * HOUR_MS,
    message: { text: 'Will you be at the farmers’ market on Saturday?' },
    ownerReply: 'We will, from 9 until 1. Look for the green awning by the fountain.',
  },
  {
    ageMs: 130 * MINUTE_MS,
    message: { text: 'My friend has this one. Do you still make it?', attachmentKind: 'image' },
  },
  {
    ageMs: 14 * MINUTE_MS,
    message: { text: 'Could you gift wrap two of the lavender oils and add a birthday card?' },
  },
];

function insertHandledMessage(
  { database }: ServerContext,
  customer: CustomerRow,
  timeMs: number,
  content: MessageContent,
): void {
  const sender = { senderId: customer.messengerHandle, senderName: customer.displayName };
  const times = { senderTimestamp: timeMs, receivedAt: timeMs, handledAt: timeMs };
  database
    .insert(incomingMessages)
    .values({ ...sender, ...times, ...content })
    .onConflictDoNothing()
    .run();
}

/** Adds the customer's side to the notices that the demo orders have queued. */
function seedOrderMessages(context: ServerContext): void {
  for (const order of context.database.select().from(orders).orderBy(orders.createdAt).all()) {
    const customer = getCustomer(context, order.customerId);
    const items = listOrderLines(context, order.number).map(
      ({ qty, nameSnapshot }) => `${qty} ${nameSnapshot.toLowerCase().replace(/,.*/, '')}`,
    );
    insertHandledMessage(context, customer, order.createdAt, {
      text: `${items.join(' and ')} please`,
    });
    if (order.paymentMethod !== null) {
      insertHandledMessage(context, customer, order.createdAt + 1, { text: '1' });
    }
  }
}

function seedQuestion(context: ServerContext, customer: CustomerRow, question: DemoQuestion): void {
  const { id, messengerHandle, displayName } = customer;
  const timeMs = context.clock.getTime() - question.ageMs;
  const questionContext = createContextAt(context, timeMs);
  const { captionedAttachmentReceived, escalated } = englishChatMessages;

  upsertCustomer(questionContext, messengerHandle, displayName);
  insertHandledMessage(context, customer, timeMs, question.message);
  enqueueMessage(questionContext, messengerHandle, {
    text: question.message.attachmentKind ? captionedAttachmentReceived : escalated,
  });
  updateConversation(context, id, { isEscalated: true });
  if (question.hasIdentityChanged) updateCustomer(context, id, { identityChangedAt: timeMs });
  if (question.ownerReply) {
    sendOwnerReply(createContextAt(context, timeMs + 12 * MINUTE_MS), id, {
      text: question.ownerReply,
    });
  }
}

/** The questions come from the least recent customers, so each follows its sender's orders. */
export function seedDemoChats(context: ServerContext): void {
  seedOrderMessages(context);
  const senders = context.database
    .select()
    .from(customers)
    .orderBy(asc(customers.lastMessageAt))
    .all();
  DEMO_QUESTIONS.forEach((question, index) => {
    const sender = senders[index];
    if (sender) seedQuestion(context, sender, question);
  });
}
