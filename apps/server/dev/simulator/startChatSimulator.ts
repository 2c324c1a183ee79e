import { readFile } from 'node:fs/promises';
import fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPairingCode } from '../../src/pairing/pairingCodes.ts';
import type { CardContext } from '../../src/payments/card/CardProcessor.ts';
import type { FakeMessenger, LoggedMessage } from '../fakes/FakeMessenger.ts';
import type { DevPayments } from '../startDevPayments.ts';
import { exchangeMessage, waitForEmptyQueues } from './exchangeMessage.ts';
import { registerPaymentRoutes } from './registerPaymentRoutes.ts';

const LOOPBACK_HOST_NAMES = ['127.0.0.1', 'localhost'];

const senderSchema = z.object({ senderId: z.string().min(1).max(100) });
const messageSchema = senderSchema.extend({
  senderName: z.string().max(200).default(''),
  text: z.string(),
});

interface ChatSimulator {
  url: string;
  stop(): Promise<void>;
}

function serializeMessage({ attachments, ...message }: LoggedMessage): object {
  return {
    ...message,
    attachments: attachments.map(({ content, ...attachment }) => ({
      ...attachment,
      base64: content.toString('base64'),
    })),
  };
}

function readPageFile(fileName: string): Promise<Buffer> {
  return readFile(new URL(`./page/${fileName}`, import.meta.url));
}

/** Serves a customer's side of the chat on loopback, as a page and as a JSON API. */
export async function startChatSimulator(
  context: CardContext,
  messenger: FakeMessenger,
  payments: DevPayments,
  port: number,
): Promise<ChatSimulator> {
  const app = fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  // Refuses pages on other sites that resolve their own name to the loopback address.
  app.addHook('onRequest', (request, reply, done) => {
    if (LOOPBACK_HOST_NAMES.includes(request.hostname)) done();
    else void reply.code(403).send();
  });

  app.get('/', async (_request, reply) =>
    reply.type('text/html').send(await readPageFile('index.html')),
  );
  app.get('/chat.js', async (_request, reply) =>
    reply.type('text/javascript').send(await readPageFile('chat.js')),
  );

  app.get('/card/:linkId', async (_request, reply) =>
    reply.type('text/html').send(await readPageFile('card.html')),
  );
  registerPaymentRoutes(app, context, payments);

  app.post('/messages', { schema: { body: messageSchema } }, async (request) => {
    const replies = await exchangeMessage(context, messenger, request.body);
    return { replies: replies.map(serializeMessage) };
  });

  app.get('/messages', { schema: { querystring: senderSchema } }, async ({ query }) => {
    await waitForEmptyQueues(context, query.senderId);
    return { items: messenger.getLog(query.senderId).map(serializeMessage) };
  });

  app.post('/pairing-codes', () => ({ code: createPairingCode(context) }));

  const url = await app.listen({ host: '127.0.0.1', port });
  payments.stripe.linkUrlPrefix = `${url}/card/`;
  return { url, stop: () => app.close() };
}
