import { afterEach, expect, test } from 'vitest';
import { addCleanup, runCleanups } from '../test/cleanups.ts';
import { createConfirmedOrder, sendCustomerMessages } from '../test/customer.ts';
import { startCardShop, startCryptoShop } from '../test/payments.ts';
import { launchBrowser } from './launchBrowser.ts';

/** The customer that the simulator page opens with. */
const ALEX = { senderId: 'simulator:Alex Morgan', senderName: 'Alex Morgan' };

afterEach(runCleanups);

async function openSimulatorAfterReplies(shop, replies: string[]) {
  await createConfirmedOrder(shop, { sender: ALEX });
  await sendCustomerMessages(shop, replies, ALEX);
  const browser = await launchBrowser();
  addCleanup(() => browser.close());
  const page = await browser.newPage();
  await page.goto(shop.simulatorUrl);
  return page;
}

test('pays a card link from the simulator', async () => {
  const page = await openSimulatorAfterReplies(await startCardShop(), ['2']);

  const [cardPage] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('link').click(),
  ]);
  await cardPage.getByRole('button', { name: 'Pay with a test card' }).click();

  expect(await page.getByText('Payment received').textContent()).toContain(
    '#1001 ($17.50) is paid',
  );
});

test('pays a crypto invoice from the simulator', async () => {
  const page = await openSimulatorAfterReplies(await startCryptoShop(), ['2', '1']);

  await page.getByRole('button', { name: 'Send test USDC' }).click();

  expect(await page.getByText('Payment received').textContent()).toContain(
    '#1001 ($17.50) is paid',
  );
});
