import { afterAll, beforeAll, expect, test } from 'vitest';
import { runCleanups } from '../test/cleanups.ts';
import { loadScenes } from './Scene.ts';
import { startSceneRunner } from './startSceneRunner.ts';

let openScene;

beforeAll(async () => {
  openScene = await startSceneRunner();
});

afterAll(runCleanups);

test.each(await loadScenes())('reaches scene $name without an error', async (scene) => {
  const { page, pageErrors } = await openScene(scene);
  await page.close();

  expect(pageErrors).toEqual([]);
});
