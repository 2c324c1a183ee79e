import type { Scene } from '../Scene.ts';

async function openShopDetails(app) {
  await app.openTab('Shop');
  await app.pressButton(/Fern & Field/);
  await app.waitForText('Time zone');
}

export const scenes: Scene[] = [
  { name: 'shop-details', showState: openShopDetails },
  {
    name: 'shop-details-time-zone',
    async showState(app) {
      await openShopDetails(app);
      await app.pressButton(/Time zone/);
      await app.fillField('Search', 'europe l');
      await app.waitForText('Europe/Lisbon');
    },
  },
];
