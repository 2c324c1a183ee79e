import { expect, test } from 'vitest';
import { sendCustomerMessage } from '../../test/chat.ts';
import {
  createShopWithApproval,
  createShopWithChecks,
  getLatestApproval,
  getLatestOrderState,
  LICENCE_CHECK,
  placeTestOrder,
} from '../../test/checks.ts';

function createShopWithLicence(text) {
  return createShopWithApproval(LICENCE_CHECK, [text]);
}

test.each([
  ['Dr. Dana L. Réyes 1234567893', { matched: true, status: 'active', name: 'DANA REYES' }],
  ['Tom Reyes 1234567893', { matched: false, status: 'active', name: 'DANA REYES' }],
  [
    'Dana Reyes 1111111112',
    { matched: false, status: 'organisation', name: 'EXAMPLE FAMILY CLINIC LLC' },
  ],
  ['Dana Reyes 1999999984', { matched: false, status: 'deactivated', name: '' }],
  ['Dana Reyes 1234567890', { matched: false, status: 'not_found', name: '' }],
])('looks up "%s"', async (text, expectedLookup) => {
  const { approval } = await createShopWithLicence(text);

  expect(approval.lookup).toEqual(expectedLookup);
});

test('does not approve a matching licence', async () => {
  const shop = await createShopWithLicence('Dana Reyes 1234567893');

  expect(shop.approval).toMatchObject({ state: 'pending', lookup: { matched: true } });
  expect(await getLatestOrderState(shop)).toBe('awaiting_checks');
});

test('passes a number that is not 10 digits to the owner without a lookup', async () => {
  const shop = await createShopWithLicence('Dana Reyes 123456789');

  expect(shop.approval).toMatchObject({ state: 'pending', lookupState: 'not_applicable' });
  expect(shop.licenceRegister.requestedNumbers).toEqual([]);
});

test('retries a lookup that was unavailable', async () => {
  const shop = await createShopWithChecks(LICENCE_CHECK);
  shop.licenceRegister.isUnavailable = true;
  await placeTestOrder(shop);
  await sendCustomerMessage(shop, 'Dana Reyes 1234567893');
  const approval = await getLatestApproval(shop);
  expect(approval).toMatchObject({ lookupState: 'unavailable', lookup: null });

  shop.licenceRegister.isUnavailable = false;

  expect(await shop.client.retryLicenceLookup(approval.id)).toMatchObject({
    lookup: { matched: true },
  });
});
