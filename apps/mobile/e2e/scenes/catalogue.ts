import { startOpenShop, startTestShop } from '../../test/startTestShop.ts';
import type { Scene } from '../Scene.ts';
import { startLongContentShop } from '../startLongContentShop.ts';

async function openCatalogue(app) {
  await app.openTab('Products');
  await app.pressButton('Share catalogue');
}

async function showFirstPage(app) {
  await openCatalogue(app);
  await app.page.locator('img[src*="pdf-page"]').first().waitFor({ state: 'attached' });
}

export const scenes: Scene[] = [
  { name: 'catalogue-pdf', showState: showFirstPage },
  { name: 'catalogue-long-content', startShop: startLongContentShop, showState: showFirstPage },
  {
    name: 'catalogue-adding-photos',
    async showState(app) {
      let deletionCount = 0;
      // Each thumbnail's file is deleted once it has been read. The fifth deletion never ends.
      await app.page.route('**/bridge/files/*.jpg', (route) =>
        route.request().method() === 'DELETE' && ++deletionCount === 5
          ? undefined
          : route.fallback(),
      );
      await openCatalogue(app);
      await app.waitForText('Adding photo 5 of');
    },
  },
  {
    name: 'catalogue-failed',
    async showState(app) {
      await app.page.route('**/bridge/files/*.pdf', (route) => route.abort());
      await openCatalogue(app);
      await app.waitForText('We couldn’t make the pages');
    },
  },
  {
    name: 'catalogue-text',
    async showState(app) {
      await openCatalogue(app);
      await app.pressControl('tab', 'Text');
      await app.waitForText('Share text');
    },
  },
  {
    name: 'catalogue-missing-characters',
    async startShop() {
      const shop = await startOpenShop();
      await shop.client.createProduct({ name: 'Mydło Ж', priceMinor: 450 });
      return shop;
    },
    showState: showFirstPage,
  },
  {
    name: 'catalogue-empty',
    async startShop() {
      const shop = await startTestShop();
      await shop.client.createProduct({ name: 'Test Oil', priceMinor: 1250, isHidden: true });
      return shop;
    },
    async showState(app) {
      await openCatalogue(app);
      await app.waitForText('Nothing to share yet');
    },
  },
];
