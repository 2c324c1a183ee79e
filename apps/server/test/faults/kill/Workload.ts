import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { ApiError, TransportError } from '@shop/client';
import { Mutex } from 'es-toolkit/promise';
import pWaitFor from 'p-wait-for';
import { SeededRandom } from '../../../dev/demo/SeededRandom.ts';
import { createCustomer, listOrderSteps } from '../harness/customers.ts';
import { SEED } from '../harness/settings.ts';
import { payAsInstructed } from '../harness/startShopProcess.ts';

export const IMPORT_ROW_COUNT = 100;
const REFUND_MINOR = 100;

/** Customers and an owner who keep working while the server is killed, and record what it confirmed. */
export class Workload {
  readonly orders = [];
  readonly imports = [];
  backupCount = 0;
  /** The number of requests and messages of each kind that a kill has interrupted. */
  readonly interruptionCounts = {
    message: 0,
    markPaid: 0,
    refund: 0,
    import: 0,
    backup: 0,
    read: 0,
  };
  private readonly shop;
  // All transfers come from one account, whose nonces are sequential.
  private readonly paymentMutex = new Mutex();
  private isStopping = false;

  constructor(shop) {
    this.shop = shop;
  }

  /** Resolves after `stop`, once the operations in progress have finished. */
  run() {
    const methods = ['manual', 'manual', 'card', 'card', 'crypto', 'crypto'];
    const operations = [
      ...methods.map((method) => (random) => this.buyProduct(method, random.pickInteger(1, 3))),
      () => this.refundCardOrder(),
      () => this.importProducts(),
      () => this.createBackup(),
    ];
    return Promise.all(
      operations.map(async (runOperation, index) => {
        const random = new SeededRandom(SEED * 100 + index);
        while (!this.isStopping) {
          await runOperation(random);
          await this.waitForServer();
          await delay(random.pickInteger(0, 500));
        }
      }),
    );
  }

  stop() {
    this.isStopping = true;
  }

  private waitForServer() {
    return pWaitFor(() => this.shop.server.isRunning, { timeout: 120_000 });
  }

  /** Resolves to null when a kill has left the outcome unknown. */
  private async attemptRequest(kind: string, sendRequest) {
    await this.waitForServer();
    try {
      return { result: await sendRequest(this.shop.server.client) };
    } catch (error) {
      if (!(error instanceof TransportError) || error.code === 'timeout') throw error;
      this.interruptionCounts[kind]++;
      return null;
    }
  }

  private async repeatRequest(kind: string, sendRequest) {
    for (;;) {
      const response = await this.attemptRequest(kind, sendRequest);
      if (response) return response.result;
    }
  }

  /** Delivers a message again after each kill, until it is handled or `hasReply` is true. */
  private async sendMessage(customer, text: string, hasReply: () => boolean) {
    const { server, signal } = this.shop;
    const message = signal.acceptMessage(customer, text);
    while (!hasReply()) {
      await this.waitForServer();
      signal.deliverMessage(message);
      try {
        return await server.waitForReplies(message);
      } catch (error) {
        if (server.isRunning) throw error;
        this.interruptionCounts.message++;
      }
    }
  }

  private async runChatStep(customer, { text, expectedReply }) {
    const getReplies = () => this.shop.signal.listSentTexts(customer.senderId).join('\n');
    const hasReply = () => expectedReply.test(getReplies());
    await this.sendMessage(customer, text, hasReply);
    // The shop repeats a prompt whose send was interrupted, and the customer then answers again.
    if (!hasReply()) await this.sendMessage(customer, text, hasReply);
    if (!hasReply()) throw new Error(`No expected reply: text=${text}, replies=${getReplies()}`);
    return getReplies();
  }

  private async buyProduct(method, qty: number) {
    const customer = createCustomer();
    let replies = '';
    for (const step of listOrderSteps(method, qty)) {
      replies = await this.runChatStep(customer, step);
    }
    const [query, number] = /#(\d+)/.exec(replies);
    const { items } = await this.repeatRequest('read', (client) => client.listOrders({ query }));
    const { id } = items.find((order) => order.number === number);

    if (method === 'manual') await this.markOrderPaid(id);
    else await this.payOrder(replies);
    this.orders.push({
      id,
      number: Number(number),
      senderId: customer.senderId,
      method,
      qty,
      refundedMinor: 0,
    });
  }

  private async payOrder(instructions: string) {
    await this.paymentMutex.acquire();
    await payAsInstructed(this.shop, instructions).finally(() => this.paymentMutex.release());
  }

  private async markOrderPaid(orderId: string) {
    try {
      await this.repeatRequest('markPaid', (client) => client.markOrderPaid(orderId));
    } catch (error) {
      // An interrupted attempt had committed.
      if (!(error instanceof ApiError && error.code === 'invalid_transition')) throw error;
    }
  }

  private async refundCardOrder() {
    const order = this.orders.find(
      ({ method, refundedMinor }) => method === 'card' && refundedMinor === 0,
    );
    if (!order) return;
    const { state } = await this.repeatRequest('read', (client) => client.getOrder(order.id));
    if (state !== 'paid') return;
    const input = { id: randomUUID(), amountMinor: REFUND_MINOR };
    await this.repeatRequest('refund', (client) => client.refundOrder(order.id, input));
    order.refundedMinor = REFUND_MINOR;
  }

  private async importProducts() {
    const category = `Batch ${this.imports.length}`;
    const newProducts = Array.from({ length: IMPORT_ROW_COUNT }, (_value, index) => ({
      name: `${category} item ${index}`,
      priceMinor: 100,
      category,
      isHidden: true,
    }));
    const response = await this.attemptRequest('import', (client) =>
      client.commitImport({ currency: 'USD', newProducts, updates: [] }),
    );
    this.imports.push({ category, isAcknowledged: response !== null });
  }

  private async createBackup() {
    const { failureCode } = await this.repeatRequest('backup', (client) => client.createBackup());
    if (failureCode !== null) throw new Error(`Backup failed: failureCode=${failureCode}`);
    this.backupCount++;
  }
}
