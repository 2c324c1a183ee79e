import { afterEach, expect, test } from 'vitest';
import { startPreview } from '../dev/host/startPreview.ts';
import { addCleanup, runCleanups } from '../test/cleanups.ts';
import { startOpenShop } from '../test/startTestShop.ts';
import { AppPage } from './AppPage.ts';
import { launchBrowser } from './launchBrowser.ts';

const CHAT_STEPS = [
  { text: 'hi', expectedReply: 'Welcome to Test Shop' },
  { text: '2 test oil', expectedReply: 'Subtotal: $25.00' },
  { text: 'checkout', expectedReply: 'delivery address' },
  { text: 'Alex Morgan, 5 Mill Road, Eugene OR 97401, USA', expectedReply: 'Total: $30.00' },
  { text: 'yes', expectedReply: 'is confirmed' },
  { text: '1', expectedReply: 'Pay to account 123.' },
];

afterEach(runCleanups);

/** Opens the page that `npm run dev` serves. */
async function openDevPage() {
  const preview = await startPreview(await startOpenShop(), { port: 0 });
  addCleanup(preview.stop);
  const browser = await launchBrowser();
  addCleanup(() => browser.close());
  const page = await browser.newPage({ viewport: { width: 1000, height: 920 } });
  page.setDefaultTimeout(90_000);
  await page.goto(preview.url);
  return {
    app: new AppPage(page, page.frameLocator('[title="Owner app"]')),
    chat: page.frameLocator('[title="Customer chat"]'),
  };
}

test('an order typed in the simulator is paid and fulfilled in the app', async () => {
  const { app, chat } = await openDevPage();
  await app.waitForText('No orders yet');
  for (const { text, expectedReply } of CHAT_STEPS) {
    await chat.getByLabel('Message', { exact: true }).fill(text);
    await chat.getByRole('button', { name: 'Send', exact: true }).click();
    await chat.getByText(expectedReply).first().waitFor();
  }

  await app.pressFirstRow(/Alex Morgan/);
  await app.pressButton('Mark paid');
  await app.waitForText('Did you receive $30.00?');
  await app.pressButton('Mark paid');
  await app.pressButton('Mark fulfilled');
  await app.fillField('Tracking (optional)', 'UPS 1Z999');
  await app.pressButton('Mark fulfilled');

  await chat.getByText('Tracking: UPS 1Z999').waitFor();
  const chatTexts = await chat.getByRole('listitem').allTextContents();
  expect(chatTexts.slice(-2)).toEqual([
    expect.stringContaining('is paid'),
    expect.stringContaining('is on its way'),
  ]);
});
