import type { Scene } from '../Scene.ts';
import { startLongContentShop } from '../startLongContentShop.ts';

async function openOrderEditor(app, buttonName) {
  await app.openTab('Orders');
  await app.pressFirstRow(/#\d+/);
  // This row loads last and moves the rows below it.
  await app.waitForText(/^Refund$/);
  await app.pressButton(buttonName);
}

export const scenes: Scene[] = [
  {
    name: 'order-address',
    startShop: startLongContentShop,
    async showState(app) {
      await openOrderEditor(app, 'Edit address');
      await app.fillField('Name', '');
      await app.pressButton('Save');
      await app.waitForText('Add a name.');
    },
  },
  {
    name: 'order-note',
    startShop: startLongContentShop,
    async showState(app) {
      await openOrderEditor(app, 'Add a note');
      await app.fillField(/^Note on order/, 'Ring the bell twice. Add a sample of the new balm.');
    },
  },
  {
    name: 'orders-export',
    async showState(app) {
      await app.openTab('Orders');
      await app.pressButton('Export orders');
      await app.waitForText('Last quarter');
    },
  },
];
