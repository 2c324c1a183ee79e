import { HDKey } from 'viem/accounts';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../test/createTestServer.ts';
import { ACCOUNT_1_ADDRESSES, ACCOUNT_1_KEY } from '../../../test/payments.ts';
import { previewReceivingKey } from './receivingKeys.ts';

const MASTER_KEY = HDKey.fromMasterSeed(new Uint8Array(32).fill(1));

test('derives the first address and path of an account key', async () => {
  expect(await previewReceivingKey(ACCOUNT_1_KEY)).toMatchObject({
    firstAddress: ACCOUNT_1_ADDRESSES[0],
    firstPath: "m/44'/60'/1'/0/0",
  });
});

test('derives the same address from the depth-4 key', async () => {
  const { publicExtendedKey } = HDKey.fromExtendedKey(ACCOUNT_1_KEY).deriveChild(0);

  expect((await previewReceivingKey(publicExtendedKey)).firstAddress).toBe(ACCOUNT_1_ADDRESSES[0]);
});

test.each([
  ['an extended private key', MASTER_KEY.privateExtendedKey, 'private key'],
  ['a master key', MASTER_KEY.publicExtendedKey, 'Ethereum account'],
  ['a wrong checksum', `${ACCOUNT_1_KEY.slice(0, -1)}S`, 'mistake'],
])('rejects %s', async (_description, extendedPublicKey, expectedText) => {
  const { client } = await createTestServer();

  await expect(client.setReceivingKey({ extendedPublicKey })).rejects.toMatchObject({
    fieldErrors: { extendedPublicKey: expect.stringContaining(expectedText) },
  });
});
