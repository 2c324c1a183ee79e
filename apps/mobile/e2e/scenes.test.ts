import { afterAll, beforeAll, test } from 'vitest';
import { runCleanups } from '../test/cleanups.ts';
import { loadScenes } from './Scene.ts';
import { createSceneBatches } from './sceneBatches.ts';
import { startSceneRunner } from './startSceneRunner.ts';

const BATCH_TIMEOUT_MS = 600_000;

let runScenes;

beforeAll(async () => {
  runScenes = await startSceneRunner();
});

afterAll(runCleanups);

for (const { startShop, scenes } of createSceneBatches(await loadScenes())) {
  test.concurrent(
    `reaches scenes without an error: ${scenes.map((scene) => scene.name).join(', ')}`,
    { timeout: BATCH_TIMEOUT_MS },
    async ({ expect }) => {
      const runs = scenes.map((scene) => ({ scene }));

      expect(await runScenes(startShop, runs)).toEqual([]);
    },
  );
}
