import type { Scene } from '../Scene.ts';

function overrideStorageState(storage: string) {
  return async (app, shop) => {
    const body = { ...(await shop.client.getServerStatus()), storage };
    await app.interceptRequests(/^GET \/status$/, { status: 200, body });
  };
}

export const scenes: Scene[] = [
  {
    name: 'storage-home-notice',
    preparePage: overrideStorageState('unwritable'),
    showState: (app) => app.waitForText('The shop can’t save anything'),
  },
  ...['low', 'unwritable', 'damaged'].map((state) => ({
    name: `storage-${state}`,
    preparePage: overrideStorageState(state),
    async showState(app) {
      await app.openTab('Shop');
      await app.pressButton(/Shop server/);
      await app.waitForText('Storage');
    },
  })),
];
