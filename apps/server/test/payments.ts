import { parseTokenAmount } from '@shop/core/chains/tokenAmounts';
import { getTokenContract } from '@shop/core/chains/tokens';
import { FAKE_LIVE_ACCOUNT, FAKE_LIVE_KEY } from '../dev/stripe/FakeStripeApi.ts';
import { pollCardAccounts } from '../src/payments/card/pollCardAccounts.ts';
import { scanChain } from '../src/payments/crypto/scanChain.ts';
import { listSentTexts, sendCustomerMessage, sendCustomerMessages } from './chat.ts';
import { createConfirmedOrder, createOpenShop } from './shop.ts';
import { startTestStripe } from './startTestStripe.ts';

/** Accounts 0 and 1 of the public test phrase: `abandon` eleven times, then `about`. */
export const ACCOUNT_0_KEY =
  'xpub6DCoCpSuQZB2jawqnGMEPS63ePKWkwWPH4TU45Q7LPXWuNd8TMtVxRrgjtEshuqpK3mdhaWHPFsBngh5GFZaM6si3yZdUsT8ddYM3PwnATt';
export const ACCOUNT_1_KEY =
  'xpub6DCoCpSuQZB2k9PnGSMK9tinTK8kx3hcv7F4BWwhs5N2wnwGiLg17r9J7j2JcYP9gkip3sC87J1F99YxeBHGuFMg6ejA8qQEKSuzzaKvqBR';
export const ACCOUNT_1_ADDRESSES = [
  '0x78839F6054d7ed13918bAe0473BA31b1Ca9D7265',
  '0x61C1a3DD47433e58033cc812E520C0fFd9007198',
];

export const BASE_USDC = { chain: 'base', token: 'USDC' };
export const BSC_USDT = { chain: 'bsc', token: 'USDT' };

export async function updateTestPaymentSettings({ client }, changes: object) {
  const { version } = await client.getPaymentSettings();
  return client.updatePaymentSettings({ ...changes, version });
}

export async function getOrderState({ client }, order) {
  return (await client.getOrder(order.id)).state;
}

export async function listOpenExceptions({ client }) {
  return (await client.listOpenPaymentExceptions()).items;
}

export async function countSentTexts(shop, fragment: string) {
  return (await listSentTexts(shop)).filter((text) => text.includes(fragment)).length;
}

export async function getLastSentText(shop) {
  return (await listSentTexts(shop)).at(-1);
}

/** Starts an open shop whose second method is card, through the real adapter and a fake Stripe. */
export async function createCardShop(secretKey = FAKE_LIVE_KEY) {
  const services = await startTestStripe();
  const shop = await createOpenShop({ cardProcessor: services.cardProcessor });
  services.stripe.clock = shop.clock;
  await shop.client.connectCard({ secretKey });
  await updateTestPaymentSettings(shop, { cardEnabled: true });
  return { ...shop, ...services };
}

/** Creates an order for 17.50 that awaits payment through the link `linkId`. */
export async function createCardOrder(shop) {
  const order = await createConfirmedOrder(shop);
  const replyText = await sendCustomerMessage(shop, '2');
  return { ...order, replyText, linkId: /plink_\w+/.exec(replyText)?.[0] };
}

export async function payCardLink(shop, linkId: string, overrides?: object) {
  shop.stripe.payLink(linkId, overrides);
  await pollCardAccounts(shop.context);
}

export async function createPaidCardOrder(shop) {
  const order = await createCardOrder(shop);
  await payCardLink(shop, order.linkId);
  return order;
}

/** Refunds the latest card payment directly in Stripe, so the shop has no record of it. */
export function createDashboardRefund({ stripe }, amount: number) {
  const { payment_intent } = stripe.state.sessions.at(-1);
  stripe.createRefund({ account: FAKE_LIVE_ACCOUNT, payment_intent, amount, metadata: {} });
}

/** Starts an open shop whose second method is crypto. */
export async function createCryptoShop({ cryptoPairs = [BASE_USDC, BSC_USDT], ...options } = {}) {
  const shop = await createOpenShop(options);
  await shop.client.setReceivingKey({ extendedPublicKey: ACCOUNT_1_KEY });
  await updateTestPaymentSettings(shop, { cryptoEnabled: true, cryptoPairs });
  return shop;
}

/** Creates an order for 17.50 that awaits the shop's first pair at `address`. */
export async function createCryptoOrder(shop, options?) {
  const order = await createConfirmedOrder(shop, options);
  const replyText = await sendCustomerMessages(shop, ['2', '1'], options?.sender);
  return { ...order, replyText, address: /0x\w{40}/.exec(replyText)?.[0] };
}

export async function scanAllChains({ context }) {
  for (const chain of context.chainReader.chains) await scanChain(context, chain, 'watched');
}

/** Mines a transfer on the shop's `FakeChainReader`. */
export function transferTokens(shop, address: string, amount: string, pair = BASE_USDC) {
  const contract = getTokenContract(pair);
  shop.chainReader.changeBalance(
    contract.address,
    address,
    parseTokenAmount(amount, contract.decimals),
  );
}

/** Lets the shop see every mined transfer, and then its confirmation. */
export async function confirmTransfers(shop) {
  await scanAllChains(shop);
  shop.chainReader.confirmBlocks();
  await scanAllChains(shop);
}

export function payWithTokens(shop, order, amount: string, pair = BASE_USDC) {
  transferTokens(shop, order.address, amount, pair);
  return confirmTransfers(shop);
}
