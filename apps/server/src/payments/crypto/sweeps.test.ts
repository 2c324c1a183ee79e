import { getTokenContract } from '@shop/core/chains/tokens';
import { expect, test } from 'vitest';
import {
  ACCOUNT_0_KEY,
  BASE_USDC,
  confirmTransfers,
  createCryptoOrder,
  createCryptoShop,
  listOpenExceptions,
  payWithTokens,
} from '../../../test/payments.ts';
import { scanChain } from './scanChain.ts';

const USDC_ADDRESS = getTokenContract(BASE_USDC).address;

async function createFundedShop() {
  const shop = await createCryptoShop();
  const order = await createCryptoOrder(shop);
  await payWithTokens(shop, order, '17.50');
  return { ...shop, order };
}

async function registerSweep({ client, order }, overrides = {}) {
  const authorization = {
    address: order.address,
    amountUnits: '17500000',
    nonce: `0x${'ab'.repeat(32)}`,
    ...overrides,
  };
  await client.registerSweep({ ...BASE_USDC, authorizations: [authorization] });
  return authorization;
}

test('lists a funded address with its chain and derivation path', async () => {
  const shop = await createFundedShop();

  expect((await shop.client.listFundedAddresses()).items).toMatchObject([
    {
      ...BASE_USDC,
      address: shop.order.address,
      derivationPath: "m/44'/60'/1'/0/0",
      sweepableUnits: '17500000',
    },
  ]);
});

test('filters funded addresses by extendedPublicKey', async () => {
  const { client } = await createFundedShop();

  expect((await client.listFundedAddresses({ extendedPublicKey: ACCOUNT_0_KEY })).items).toEqual(
    [],
  );
});

test('pages funded addresses', async () => {
  const shop = await createFundedShop();
  await payWithTokens(shop, await createCryptoOrder(shop), '17.50');

  const { nextCursor: cursor } = await shop.client.listFundedAddresses({ limit: 1 });

  expect(await shop.client.listFundedAddresses({ limit: 1, cursor })).toMatchObject({
    items: [{ orderNumber: '1001' }],
    nextCursor: null,
  });
});

test('rejects a sweep above the credited amount', async () => {
  const shop = await createFundedShop();

  await expect(registerSweep(shop, { amountUnits: '17500001' })).rejects.toThrow(
    'amountUnits=17500001, sweepableUnits=17500000',
  );
});

test('removes a swept address at the next active scan', async () => {
  const shop = await createFundedShop();

  shop.chainReader.executeSweep(USDC_ADDRESS, await registerSweep(shop));
  await scanChain(shop.context, 'base', 'active');

  expect((await shop.client.listFundedAddresses()).items).toEqual([]);
});

test('detects a second payment that restores the balance of a swept address', async () => {
  const shop = await createFundedShop();
  shop.chainReader.executeSweep(USDC_ADDRESS, await registerSweep(shop));

  await payWithTokens(shop, shop.order, '17.50');

  expect(await listOpenExceptions(shop)).toMatchObject([{ kind: 'duplicate', amountMinor: 1750 }]);
});

test('counts only the executed one of several registrations', async () => {
  const shop = await createFundedShop();
  await registerSweep(shop, { nonce: `0x${'cd'.repeat(32)}` });
  await registerSweep(shop);

  shop.chainReader.executeSweep(USDC_ADDRESS, await registerSweep(shop));
  await confirmTransfers(shop);

  expect((await shop.client.getOrderPayments(shop.order.id)).payments).toHaveLength(1);
});
