import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createSignalAccountFiles, createTestBackup } from '../../test/backups.ts';
import { listSentTexts } from '../../test/chat.ts';
import { createTemporaryDirectory } from '../../test/createTemporaryDirectory.ts';
import { createTestServer } from '../../test/createTestServer.ts';
import { createOpenShop, createPaidOrder } from '../../test/shop.ts';
import { eraseCustomer } from '../accounts/eraseCustomer.ts';
import { DAY_MS, HOUR_MS } from '../runtime/Clock.ts';
import { setBackupDirectory } from './backupDirectory.ts';
import { getBackupDirectory } from './backupState.ts';
import { createBackupIfDue } from './startBackupWorker.ts';

function listBackupFiles({ context }) {
  return readdirSync(getBackupDirectory(context));
}

async function createServerWithUnpluggedDrive() {
  const server = await createTestServer();
  const backupDirectory = createTemporaryDirectory();
  setBackupDirectory(server.context, backupDirectory);
  rmSync(backupDirectory, { recursive: true });
  return { ...server, backupDirectory };
}

async function createHourlyBackups(server, backupCount) {
  server.clock.setTime('2040-06-15T01:00:00Z');
  for (let index = 0; index < backupCount; index++) {
    await createTestBackup(server);
    server.clock.advanceTime(HOUR_MS);
  }
}

test('writes one file to the default directory and reports it', async () => {
  const server = await createTestServer();

  const status = await server.client.createBackup();

  expect(listBackupFiles(server)).toEqual([expect.stringMatching(/^shop-.+\.backup$/)]);
  expect(status).toMatchObject({
    directory: `${server.dataDirectory}-backups`,
    lastBackup: {
      sizeBytes: statSync(path.join(status.directory, listBackupFiles(server)[0])).size,
    },
    failureCode: null,
  });
});

test('stores no customer or Signal data in plaintext', async () => {
  const shop = await createOpenShop();
  await createPaidOrder(shop);
  createSignalAccountFiles(shop);

  const { backupPath } = await createTestBackup(shop);

  expect(readFileSync(backupPath, 'latin1')).not.toMatch(/Marta|secret|SQLite format|PRIVATE KEY/);
});

test('fails without creating the directory of an unplugged drive', async () => {
  const { client, backupDirectory } = await createServerWithUnpluggedDrive();

  expect(await client.createBackup()).toMatchObject({ failureCode: 'directory_missing' });
  expect(existsSync(backupDirectory)).toBe(false);
});

test('fails when an unplugged drive has left its mount point', async () => {
  const { client, backupDirectory } = await createServerWithUnpluggedDrive();
  mkdirSync(backupDirectory);

  expect(await client.createBackup()).toMatchObject({ failureCode: 'directory_missing' });
});

test('counts a failed backup in pendingActionCounts', async () => {
  const { client } = await createServerWithUnpluggedDrive();

  await client.createBackup();

  expect((await client.getHomeSummary()).pendingActionCounts.failedBackups).toBe(1);
});

test('retries a failed backup after an hour', async () => {
  const { client, context, clock } = await createServerWithUnpluggedDrive();
  await createBackupIfDue(context);
  setBackupDirectory(context, createTemporaryDirectory());

  clock.advanceTime(HOUR_MS);
  await createBackupIfDue(context);

  expect((await client.getHomeSummary()).pendingActionCounts.failedBackups).toBe(0);
});

test.each([
  ['23 hours', 23 * HOUR_MS, 1],
  ['three days of sleep', 3 * DAY_MS, 2],
  ['the clock was set back a year', -365 * DAY_MS, 2],
])('schedules the next backup by clock time: %s', async (_period, elapsedMs, expectedCount) => {
  const server = await createTestServer();
  await createBackupIfDue(server.context);

  server.clock.advanceTime(elapsedMs);
  await createBackupIfDue(server.context);

  expect(listBackupFiles(server)).toHaveLength(expectedCount);
});

test('prunes expired backups and leaves those of another shop', async () => {
  const server = await createTestServer();
  const otherFileName = 'shop-00000000-2040-06-15-000000.backup';
  mkdirSync(getBackupDirectory(server.context));
  writeFileSync(path.join(getBackupDirectory(server.context), otherFileName), '');

  await createHourlyBackups(server, 4);

  expect(listBackupFiles(server)).toHaveLength(4);
  expect(listBackupFiles(server)).toContain(otherFileName);
});

test.each([-3_650, 3_650])(
  'keeps the earlier backups after a clock jump of %i days',
  async (dayCount) => {
    const server = await createTestServer();
    await createHourlyBackups(server, 2);

    server.clock.advanceTime(dayCount * DAY_MS);
    await createTestBackup(server);

    expect(listBackupFiles(server)).toHaveLength(3);
  },
);

test('neither writes nor prunes when verification fails', async () => {
  const server = await createTestServer();
  await createHourlyBackups(server, 3);
  const fileNames = listBackupFiles(server);
  server.context.database.$client.exec(`
    create table damaged (value check (value > 0));
    pragma ignore_check_constraints = on;
    insert into damaged values (0)`);

  expect(await server.client.createBackup()).toMatchObject({ failureCode: 'verification_failed' });
  expect(listBackupFiles(server)).toEqual(fileNames);
});

test('replaces the staged snapshot of a killed backup', async () => {
  const server = await createTestServer();
  const stagingDirectory = path.join(server.dataDirectory, 'backup.partial');
  mkdirSync(stagingDirectory);
  writeFileSync(path.join(stagingDirectory, 'snapshot.db'), 'truncated');

  await createTestBackup(server);

  expect(existsSync(stagingDirectory)).toBe(false);
});

test('completes two concurrent backups', async () => {
  const { client } = await createTestServer();

  const statuses = await Promise.all([client.createBackup(), client.createBackup()]);

  expect(statuses).toMatchObject([{ failureCode: null }, { failureCode: null }]);
});

test('erases a customer while a backup reads the database', async () => {
  const shop = await createOpenShop();
  const order = await createPaidOrder(shop);
  await shop.client.fulfilOrder(order.id, {});
  await listSentTexts(shop);
  shop.context.database.$client.exec('create table padding as select zeroblob(30000000)');
  const backup = shop.client.createBackup();
  const snapshotPath = path.join(shop.dataDirectory, 'backup.partial/snapshot.db');
  await expect.poll(() => existsSync(snapshotPath), { interval: 1 }).toBe(true);

  const customer = await eraseCustomer(shop.context, order.customerId);

  expect(customer.isErased).toBe(true);
  expect(await backup).toMatchObject({ failureCode: null });
  expect(statSync(path.join(shop.dataDirectory, 'shop.db-wal')).size).toBeLessThan(1_000_000);
});

test('reports isRecoveryKeyStored only after the confirmation', async () => {
  const { client } = await createTestServer();
  expect((await client.getHomeSummary()).isRecoveryKeyStored).toBe(false);

  await client.confirmRecoveryKeyStored();

  expect((await client.getHomeSummary()).isRecoveryKeyStored).toBe(true);
});

test('refuses a backup directory inside the data directory', async () => {
  const { context, dataDirectory } = await createTestServer();

  expect(() => setBackupDirectory(context, dataDirectory)).toThrow('outside the data directory');
});
