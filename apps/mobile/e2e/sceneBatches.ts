import { chunk, uniq } from 'es-toolkit/array';
import { startTestShop, type TestShop } from '../test/startTestShop.ts';
import type { Scene } from './Scene.ts';

const MAX_BATCH_SIZE = 20;

/** Scenes that run one after another on one shop. Batches share nothing but the browser. */
export interface SceneBatch {
  startShop: () => Promise<TestShop>;
  scenes: Scene[];
}

function startDemoShop() {
  return startTestShop({ flags: [] });
}

/** Returns the largest batches first, so that concurrent runs end at about the same time. */
export function createSceneBatches(allScenes: Scene[]): SceneBatch[] {
  return uniq(allScenes.map((scene) => scene.startShop))
    .flatMap((startShop) => {
      const shopScenes = allScenes.filter((scene) => scene.startShop === startShop);
      return chunk(shopScenes, MAX_BATCH_SIZE).map((scenes) => ({
        startShop: startShop ?? startDemoShop,
        scenes,
      }));
    })
    .sort((first, second) => second.scenes.length - first.scenes.length);
}
