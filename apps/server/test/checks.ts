import { expect } from 'vitest';
import { MARTA, sendCustomerMessage, sendCustomerMessages } from './chat.ts';
import { createOpenShop, getLatestOrder, requestOrderSummary } from './shop.ts';

export const AGE_CHECK = { type: 'age', message: 'Are you 18 or older?' };
export const AGREEMENT_CHECK = { type: 'agreement', message: 'Do you accept our terms?' };
export const LICENCE_CHECK = { type: 'licence', message: 'We sell this to clinics only.' };
export const ID_CHECK = {
  type: 'id_link',
  message: 'Please verify your identity.',
  providerUrl: 'https://verify.example.com/start',
};

/** Starts an open shop with the given checks. `check` is the first of them. */
export async function createShopWithChecks(...inputs) {
  const shop = await createOpenShop();
  const checks = [];
  for (const input of inputs) checks.push(await shop.client.createCheck(input));
  return { ...shop, check: checks[0] };
}

/** Orders in the chat and returns the reply to the `yes` that places the order. */
export async function placeTestOrder(shop, options = {}) {
  await requestOrderSummary(shop, options);
  return sendCustomerMessage(shop, 'yes', options.sender ?? MARTA);
}

export async function getLatestOrderState(shop) {
  return (await getLatestOrder(shop)).state;
}

/** Returns the newest approval once its register lookup, if any, has ended. */
export async function getLatestApproval({ client }) {
  const fetchApproval = async () => (await client.listApprovals({ limit: 1 })).items[0];
  await expect
    .poll(fetchApproval, { timeout: 20_000 })
    .not.toMatchObject({ lookupState: 'pending' });
  return fetchApproval();
}

/** Starts a shop in which Marta has answered a check with `replies` and awaits the owner. */
export async function createShopWithApproval(
  check = LICENCE_CHECK,
  replies = ['Marta Díaz A12345'],
) {
  const shop = await createShopWithChecks(check);
  await placeTestOrder(shop);
  await sendCustomerMessages(shop, replies);
  return { ...shop, approval: await getLatestApproval(shop) };
}
