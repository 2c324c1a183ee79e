import type { Scene } from '../Scene.ts';

const STATES = ['ready', 'loading', 'unreachable', 'model_missing', 'cloud_refused', 'failing'];

export const scenes: Scene[] = STATES.map((state) => ({
  name: `language-model-${state.replace('_', '-')}`,
  async preparePage(app, shop) {
    const languageModel = { state, modelName: 'gemma3:4b' };
    const body = { ...(await shop.client.getServerStatus()), languageModel };
    await app.interceptRequests(/^GET \/status$/, { status: 200, body });
  },
  async showState(app) {
    await app.openTab('Shop');
    await app.pressButton(/Shop server/);
    await app.waitForText('Local AI model');
  },
}));
