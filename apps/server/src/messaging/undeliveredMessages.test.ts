import { expect, test } from 'vitest';
import { listSentTexts, MARTA, sendCustomerMessage } from '../../test/chat.ts';
import { createTestServer } from '../../test/createTestServer.ts';
import { DAY_MS, HOUR_MS } from '../runtime/Clock.ts';
import { SendError } from './Messenger.ts';
import { enqueueMessage } from './outbox.ts';

async function listUndeliveredMessages(server) {
  return (await server.client.listUndeliveredMessages()).items;
}

/** Queues `first`, whose attempt fails with `error`. Later attempts succeed. */
async function createServerWithFailedMessage(error = new SendError('rate_limited', DAY_MS)) {
  const server = await createTestServer();
  server.messenger.sendErrorByRecipientId.set(MARTA.senderId, error);
  const messageId = String(enqueueMessage(server.context, MARTA.senderId, { text: 'first' }));
  await expect.poll(() => listUndeliveredMessages(server)).toHaveLength(1);
  server.messenger.sendErrorByRecipientId.clear();
  return { ...server, messageId };
}

test('retries a message before its delay ends', async () => {
  const server = await createServerWithFailedMessage();

  await server.client.retryMessage(server.messageId);

  expect(await listSentTexts(server)).toEqual(['first']);
});

test('attempts a delayed message after a restart', async () => {
  const { stop, directory } = await createServerWithFailedMessage();
  await stop();

  expect(await listSentTexts(await createTestServer({ directory }))).toEqual(['first']);
});

test('sends the later messages once the failed one is discarded', async () => {
  const server = await createServerWithFailedMessage();
  enqueueMessage(server.context, MARTA.senderId, { text: 'second' });

  await server.client.discardMessage(server.messageId);

  expect(await listSentTexts(server)).toEqual(['second']);
});

test('does not retry a discarded message', async () => {
  const server = await createServerWithFailedMessage();
  await server.client.discardMessage(server.messageId);

  await server.client.retryUndeliveredMessages();

  expect(await listSentTexts(server)).toEqual([]);
});

test('sends the waiting messages once the captcha is accepted', async () => {
  const server = await createServerWithFailedMessage();

  await server.client.submitRateLimitCaptcha({ captcha: 'signalcaptcha://solved' });

  expect(await listSentTexts(server)).toEqual(['first']);
});

test('answers a customer who has rejoined Signal', async () => {
  const server = await createServerWithFailedMessage(new SendError('unregistered'));

  expect(await sendCustomerMessage(server, 'help')).toContain('menu');
});

test('suspends a message that is rejected repeatedly', async () => {
  const server = await createTestServer();
  server.messenger.sendErrorByRecipientId.set(MARTA.senderId, new SendError('rejected'));

  enqueueMessage(server.context, MARTA.senderId, { text: 'first' });

  await expect
    .poll(() => {
      server.clock.advanceTime(HOUR_MS);
      server.context.outboxSignal.notifyListener();
      return listUndeliveredMessages(server);
    })
    .toMatchObject([{ text: 'first', failureCode: 'rejected', isSuspended: true }]);
});

test('pages the undelivered messages, oldest first', async () => {
  const { context, client } = await createTestServer();
  for (const text of ['a', 'b', 'c']) {
    enqueueMessage(context, MARTA.senderId, { text, isWithheld: true });
  }

  const { nextCursor } = await client.listUndeliveredMessages({ limit: 2 });

  expect(await client.listUndeliveredMessages({ cursor: nextCursor })).toMatchObject({
    items: [{ text: 'c' }],
    nextCursor: null,
  });
});

test('rejects a retry of an unknown message', async () => {
  const { client } = await createTestServer();

  await expect(client.retryMessage('999')).rejects.toMatchObject({ code: 'not_found' });
});
