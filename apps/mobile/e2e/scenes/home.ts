import { startOpenShop, startTestShop } from '../../test/startTestShop.ts';
import type { Scene } from '../Scene.ts';
import { startLongContentShop } from '../startLongContentShop.ts';

export const scenes: Scene[] = [
  { name: 'home', showState: (app) => app.waitForText('Needs you') },
  {
    name: 'home-30-days',
    async showState(app) {
      await app.openTab('30 days');
      await app.waitForText('Paid in the last 30 days');
    },
  },
  {
    name: 'home-first-run',
    startShop: startTestShop,
    showState: (app) => app.waitForText('Get ready to open'),
  },
  {
    name: 'home-name-shop',
    startShop: startTestShop,
    async showState(app) {
      await app.pressButton(/Name your shop/);
      await app.waitForText('Signal username');
    },
  },
  {
    name: 'home-recent-order',
    async showState(app) {
      await app.pressFirstRow(/#\d+.*Paid/);
      await app.waitForText('Timeline');
    },
  },
  {
    name: 'home-just-opened',
    startShop: startOpenShop,
    showState: (app) => app.waitForText('Tell your customers'),
  },
  {
    name: 'home-long-content',
    startShop: startLongContentShop,
    showState: (app) => app.waitForText('Needs you'),
  },
  {
    name: 'home-loading',
    preparePage: (app) => app.interceptRequests(/home/, 'pending'),
    showState: (app) => app.waitForText('Fern & Field'),
  },
  {
    name: 'home-unreachable',
    preparePage: (app) => app.interceptRequests(/./, 'unreachable'),
    showState: (app) => app.waitForText('We couldn’t load this'),
  },
];
