import { ID_CHECK, LICENCE_CHECK } from '../../test/checkFixtures.ts';
import { createConfirmedOrder, sendCustomerMessages } from '../../test/customer.ts';
import { startOpenShop, startTestShop } from '../../test/startTestShop.ts';
import { createQueryStateScenes } from '../createQueryStateScenes.ts';
import type { Scene } from '../Scene.ts';

const UNUSUAL_SUBMISSIONS = [
  ['Hana Novak', 'tincture', 'done'],
  ['Noah Kim', 'tincture', 'http://verify.example.com/results/7f3a91c2d8e04b6fa1957c3e2b8d4f60'],
  ['Ruth Adler', 'saline', 'Ruth Adler, 1999999984'],
  ['Mei Chen', 'saline', 'Mei Chen, 1111111112'],
  ['Tom Okafor', 'saline', 'My name is Tom Okafor and my NPI is 1234567893'],
  ['Elsa Berg', 'saline', 'Elsa Berg, 1000000004'],
];

async function startShopWithUnusualSubmissions() {
  const shop = await startOpenShop();
  for (const [name, check] of Object.entries({ Saline: LICENCE_CHECK, Tincture: ID_CHECK })) {
    const product = await shop.client.createProduct({ name, priceMinor: 2200 });
    await shop.client.createCheck({ ...check, productIds: [product.id] });
  }
  for (const [senderName, productName, reply] of UNUSUAL_SUBMISSIONS) {
    const sender = { senderId: senderName, senderName };
    await createConfirmedOrder(shop, { sender, request: `1 ${productName}` });
    await sendCustomerMessages(shop, [reply], sender);
  }
  return shop;
}

async function openApprovals(app, expectedText = 'Active, name matches') {
  await app.openTab(/Inbox/);
  await app.pressControl('tab', /^Customer/);
  await app.waitForText(expectedText);
}

export const scenes: Scene[] = [
  { name: 'approvals', showState: (app) => openApprovals(app) },
  {
    name: 'approvals-empty',
    startShop: startTestShop,
    showState: (app) => openApprovals(app, 'Nothing to approve'),
  },
  {
    name: 'approvals-decided',
    async showState(app) {
      await openApprovals(app);
      await app.scrollToText('Your reason');
    },
  },
  {
    name: 'approvals-decline',
    async showState(app) {
      await openApprovals(app);
      await app.pressFirstRow(/^Decline$/);
      await app.waitForText('Keep reviewing');
      await app.pressButton('Decline');
      await app.waitForText('Add a reason to decline.');
    },
  },
  {
    name: 'approvals-open-link',
    async showState(app) {
      await openApprovals(app);
      await app.pressControl('link', 'verify.example.com');
      await app.waitForText('A customer sent this link');
    },
  },
  {
    name: 'approvals-lookup-results',
    startShop: startShopWithUnusualSubmissions,
    showState: (app) => openApprovals(app, 'Lookup unavailable'),
  },
  {
    name: 'approvals-unopenable-links',
    startShop: startShopWithUnusualSubmissions,
    async showState(app) {
      await openApprovals(app, 'Lookup unavailable');
      await app.scrollToText('Noah Kim');
    },
  },
  {
    name: 'approvals-none-pending',
    async preparePage(app, { client }) {
      const { items } = await client.listApprovals({ kind: 'customer_check', state: 'pending' });
      const approvedItems = items.map((item) => ({
        ...item,
        state: 'approved',
        decidedAt: item.createdAt,
      }));
      const body = { items: approvedItems, nextCursor: null };
      await app.interceptRequests(/^GET \/approvals$/, { status: 200, body });
    },
    showState: (app) => openApprovals(app, 'No customer is waiting'),
  },
  {
    name: 'approvals-offline',
    async showState(app) {
      await openApprovals(app);
      await app.interceptRequests(/./, 'timeout');
      await app.waitForText('Shop server not reachable');
    },
  },
  ...createQueryStateScenes({
    name: 'approvals',
    tabName: 'Inbox',
    buttonNames: [],
    request: /^GET \/approvals$/,
  }),
];
