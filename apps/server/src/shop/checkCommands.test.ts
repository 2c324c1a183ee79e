import { expect, test } from 'vitest';
import { listSentTexts, sendCustomerMessage } from '../../test/chat.ts';
import {
  AGE_CHECK,
  createShopWithApproval,
  createShopWithChecks,
  getLatestApproval,
  getLatestOrderState,
  ID_CHECK,
  LICENCE_CHECK,
  placeTestOrder,
} from '../../test/checks.ts';
import { createOpenShop, getLatestOrder, updateTestProduct } from '../../test/shop.ts';

async function createShopWithPass(...otherChecks) {
  const shop = await createShopWithChecks(AGE_CHECK, ...otherChecks);
  await placeTestOrder(shop);
  await sendCustomerMessage(shop, 'yes');
  const { items } = await shop.client.listCheckPasses((await getLatestOrder(shop)).customerId);
  return { ...shop, pass: items[0] };
}

async function createShopWithProductCheck() {
  const shop = await createOpenShop();
  const check = await shop.client.createCheck({ ...AGE_CHECK, productIds: [shop.product.id] });
  return { ...shop, check };
}

test.each([undefined, 'http://verify.example.com'])(
  'rejects an ID check with providerUrl %s',
  async (providerUrl) => {
    const { client } = await createOpenShop();

    await expect(client.createCheck({ ...ID_CHECK, providerUrl })).rejects.toMatchObject({
      fieldErrors: { providerUrl: expect.any(String) },
    });
  },
);

test('rejects a link to an unknown product and stores nothing', async () => {
  const { client } = await createOpenShop();

  await expect(
    client.createCheck({ ...AGE_CHECK, productIds: [crypto.randomUUID()] }),
  ).rejects.toMatchObject({ code: 'validation_failed' });
  expect((await client.listChecks()).items).toEqual([]);
});

test('creates one check for a repeated request', async () => {
  const { client, check } = await createShopWithChecks(AGE_CHECK);

  await client.createCheck({ ...AGE_CHECK, id: check.id });

  expect((await client.listChecks()).items).toEqual([check]);
});

test('shows a link made from the check on the product', async () => {
  const { client, check } = await createShopWithProductCheck();

  expect((await client.listProducts()).items).toMatchObject([{ checkIds: [check.id] }]);
});

test('rejects a stale check update after a product changed its links', async () => {
  const shop = await createShopWithProductCheck();
  await shop.client.createProduct({ name: 'Gin', priceMinor: 1, checkIds: [shop.check.id] });

  await expect(
    shop.client.updateCheck(shop.check.id, { version: 1, productIds: [] }),
  ).rejects.toMatchObject({ code: 'version_conflict' });
});

test('confirms a waiting order when the check is detached from its product', async () => {
  const shop = await createShopWithProductCheck();
  await placeTestOrder(shop);

  await updateTestProduct(shop, { checkIds: [] });

  expect(await getLatestOrderState(shop)).toBe('confirmed');
});

test('keeps the check of a waiting order whose product is deleted', async () => {
  const shop = await createShopWithProductCheck();
  await placeTestOrder(shop);

  await shop.client.deleteProduct(shop.product.id);
  await sendCustomerMessage(shop, 'pay');

  expect(await getLatestOrderState(shop)).toBe('awaiting_checks');
});

test.each([
  ['deleted', ({ client, check }) => client.deleteCheck(check.id)],
  [
    'turned off',
    ({ client, check }) => client.updateCheck(check.id, { version: 1, enabled: false }),
  ],
])(
  'confirms the order and closes its approval when the check is %s',
  async (_change, changeCheck) => {
    const shop = await createShopWithApproval();

    await changeCheck(shop);

    expect(await getLatestOrderState(shop)).toBe('confirmed');
    expect(await getLatestApproval(shop)).toMatchObject({ state: 'obsolete' });
  },
);

test('closes the approval and asks again when the check is reworded', async () => {
  const shop = await createShopWithApproval();

  await shop.client.updateCheck(shop.check.id, { version: 1, message: 'Pharmacies only.' });

  expect(await getLatestApproval(shop)).toMatchObject({ state: 'obsolete' });
  expect((await listSentTexts(shop)).at(-1)).toContain('Pharmacies only.');
});

test('sends nothing to a waiting customer when an unrelated check changes', async () => {
  const shop = await createShopWithApproval();
  const expectedTexts = await listSentTexts(shop);

  await shop.client.createCheck({ ...AGE_CHECK, enabled: false });

  expect(await listSentTexts(shop)).toEqual(expectedTexts);
});

test('asks a customer who has passed again after the check is reworded', async () => {
  const shop = await createShopWithPass();

  await shop.client.updateCheck(shop.check.id, { version: 1, message: 'Are you 21 or older?' });

  expect(await placeTestOrder(shop)).toContain('Are you 21 or older?');
});

test('keeps a pass when the check is turned off and on', async () => {
  const shop = await createShopWithPass();

  await shop.client.updateCheck(shop.check.id, { version: 1, enabled: false });
  await shop.client.updateCheck(shop.check.id, { version: 2, enabled: true });

  expect(await placeTestOrder(shop)).toContain('is confirmed');
});

test('keeps the wording and time of a pass after its check is deleted', async () => {
  const { client, check, pass } = await createShopWithPass();

  await client.deleteCheck(check.id);

  expect((await client.listCheckPasses(pass.customerId)).items).toMatchObject([
    { state: 'outdated', checkMessage: AGE_CHECK.message, answeredAt: pass.answeredAt },
  ]);
});

test('asks a waiting customer again when their pass is revoked', async () => {
  const shop = await createShopWithPass(LICENCE_CHECK);
  await sendCustomerMessage(shop, 'Marta Díaz A12345');

  await shop.client.revokeCheckPass(shop.pass.id);

  expect((await listSentTexts(shop)).at(-1)).toContain(AGE_CHECK.message);
});
