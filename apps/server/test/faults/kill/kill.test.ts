import { setTimeout as delay } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { SeededRandom } from '../../../dev/demo/SeededRandom.ts';
import { MINUTE_MS } from '../../../src/runtime/Clock.ts';
import { listBackupPaths, queryDatabase } from '../harness/databaseFiles.ts';
import { listPlaintextLeaks } from '../harness/listPlaintextLeaks.ts';
import { KILL_COUNT, SEED } from '../harness/settings.ts';
import { startShopProcess } from '../harness/startShopProcess.ts';
import * as invariants from './invariants.ts';
import { Workload } from './Workload.ts';

const UNFINISHED_WORK_SQL = `
  select payment_method || ' order' as kind, id from orders where state <> 'paid'
  union all select 'refund', id from refunds where state = 'pending'
  union all select 'message', id from outgoing_messages where sent_at is null`;

async function killRepeatedly(shop, workload: Workload) {
  const { server } = shop;
  const random = new SeededRandom(SEED);
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
    await delay(random.pickInteger(100, 3_000));
    expect(server.isRunning, server.readLog()).toBe(true);
    await server.stop('SIGKILL');

    invariants.expectConsistentStock(shop);
    for (const backupPath of listBackupPaths(server)) {
      invariants.expectIntactFile(server, backupPath);
    }
    expect(listPlaintextLeaks(server)).toEqual([]);

    // Makes a card poll due in each process.
    await server.advanceTime(MINUTE_MS);
    await server.start();
  }
  workload.stop();
}

test(
  `loses and repeats nothing in ${KILL_COUNT} kills`,
  { timeout: (KILL_COUNT + 6) * 30_000 },
  async () => {
    const shop = await startShopProcess();
    const { server } = shop;
    const workload = new Workload(shop);

    await Promise.all([workload.run(), killRepeatedly(shop, workload)]);
    await server.advanceTime(10 * MINUTE_MS);
    await expect.poll(() => queryDatabase(server, UNFINISHED_WORK_SQL)).toEqual([]);
    await server.stop();

    invariants.expectIntactFile(server);
    invariants.expectConsistentStock(shop);
    invariants.expectEachOrderPaidOnce(shop, workload);
    invariants.expectEachRefundMadeOnce(shop, workload);
    invariants.expectOneUniqueAddressOrLinkPerOrder(shop, workload);
    invariants.expectEveryNoticeSent(shop, workload);
    invariants.expectAtomicImports(shop, workload);
    expect(server.listLoggedErrors()).toEqual([]);

    const messageCount = queryDatabase(server, 'select id from outgoing_messages').length;
    console.log({
      orderCount: workload.orders.length,
      refundCount: shop.stripe.state.refunds.length,
      importCount: workload.imports.length,
      backupCount: workload.backupCount,
      messageCount,
      repeatedMessageCount: shop.signal.signalCli.listParams('send').length - messageCount,
      interruptionCounts: workload.interruptionCounts,
    });
  },
);
