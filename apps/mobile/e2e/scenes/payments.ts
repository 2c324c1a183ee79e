import type { Scene } from '../Scene.ts';

export const scenes: Scene[] = [
  {
    name: 'payments',
    async showState(app) {
      await app.openTab('Shop');
      await app.pressButton(/^Payments/);
      await app.waitForText('Instructions');
    },
  },
];
