import type { Scene } from '../Scene.ts';
import { openFromShopTab } from '../sceneSteps.ts';

export const scenes: Scene[] = [
  {
    name: 'devices',
    showState: openFromShopTab(['Settings', /^Devices/], 'Add a phone or tablet'),
  },
  {
    name: 'devices-remove',
    showState: openFromShopTab(['Settings', /^Devices/, 'Remove Test tablet'], 'Keep device'),
  },
  { name: 'server-address', showState: openFromShopTab(['Settings', /^Address/], 'Computer name') },
  {
    name: 'server-address-unreachable',
    preparePage: (app) => app.interceptRequests(/./, 'unreachable'),
    async showState(app, shop) {
      const buttonNames = ['Settings', /^Address/, 'Add an address'];
      await openFromShopTab(buttonNames, 'Enter an address')(app, shop);
      await app.fillField('Name or IP address', '127.0.0.2');
      await app.pressButton('Connect');
      await app.waitForText('doesn’t answer at this address');
    },
  },
];
