import { kebabCase } from 'es-toolkit/string';
import { startRateLimitedShop } from '../../test/signalShops.ts';
import { createQueryStateScenes } from '../createQueryStateScenes.ts';
import type { Scene } from '../Scene.ts';
import { openFromShopTab, overrideServerStatus } from '../sceneSteps.ts';

const STORAGE_STATES = ['low', 'unwritable', 'damaged'];
const MODEL_STATES = [
  'ready',
  'loading',
  'unreachable',
  'model_missing',
  'cloud_refused',
  'failing',
];

function openFromServerStatus(buttonNames, expectedText) {
  return openFromShopTab([/^Shop server/, ...buttonNames], expectedText);
}

export const scenes: Scene[] = [
  { name: 'server', showState: openFromServerStatus([], 'Customers can chat') },
  {
    name: 'server-offline',
    preparePage: (app) => app.interceptRequests(/./, 'unreachable'),
    showState: openFromServerStatus([], 'What to try'),
  },
  {
    name: 'server-signed-out',
    preparePage: overrideServerStatus({ messenger: { state: 'signed_out' } }),
    showState: openFromServerStatus([], 'Connect again'),
  },
  {
    name: 'server-rate-limited',
    startShop: startRateLimitedShop,
    showState: openFromServerStatus([], 'Review messages'),
  },
  {
    name: 'server-undelivered',
    startShop: startRateLimitedShop,
    showState: openFromServerStatus(['Review messages'], 'Don’t send'),
  },
  {
    name: 'server-undelivered-empty',
    preparePage: overrideServerStatus({ undeliveredMessageCount: 1 }),
    showState: openFromServerStatus(['Review messages'], 'Nothing is held up'),
  },
  ...createQueryStateScenes({
    name: 'server-undelivered',
    preparePage: overrideServerStatus({ undeliveredMessageCount: 1 }),
    buttonNames: [/^Shop server/, 'Review messages'],
    request: /^GET \/messages\/undelivered$/,
  }),
  {
    name: 'server-home-notice',
    preparePage: overrideServerStatus({ storage: 'unwritable' }),
    showState: (app) => app.waitForText('The shop can’t save anything'),
  },
  ...STORAGE_STATES.map((storage) => ({
    name: `server-storage-${storage}`,
    preparePage: overrideServerStatus({ storage }),
    showState: openFromServerStatus([], 'Storage'),
  })),
  ...MODEL_STATES.map((state) => ({
    name: `server-ai-${kebabCase(state)}`,
    preparePage: overrideServerStatus({ languageModel: { state, modelName: 'gemma3:4b' } }),
    showState: openFromServerStatus([], 'Local AI model'),
  })),
];
