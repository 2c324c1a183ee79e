import path from 'node:path';
import { parseArgs } from 'node:util';
import { groupBy, limitAsync } from 'es-toolkit';
import { runCleanups } from '../test/cleanups.ts';
import type { AppPage } from './AppPage.ts';
import { MAX_CONCURRENT_BATCH_COUNT } from './concurrency.ts';
import { DEVICES, emulateColorScheme, emulateDevice, getDevice, type Device } from './devices.ts';
import { loadScenes, type Scene } from './Scene.ts';
import { createSceneBatches } from './sceneBatches.ts';
import { startSceneRunner, type SceneRun } from './startSceneRunner.ts';

const OUTPUT_DIRECTORY = path.resolve('../../screenshots');

// Usage: npm run screenshots -- [scene name pattern] [--device phone] [--theme dark] [--low-resolution]
const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    device: { type: 'string', multiple: true, default: DEVICES.map((device) => device.name) },
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    'low-resolution': { type: 'boolean', default: false },
  },
});
const selectedDevices = options.device.map(getDevice);

async function capturePictures(app: AppPage, scene: Scene, devices: Device[]) {
  for (const device of devices) {
    await emulateDevice(app.page, device);
    for (const colorScheme of options.theme) {
      await emulateColorScheme(app.page, colorScheme);
      await app.waitUntilSettled();
      await app.page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${device.name}-${colorScheme}`, `${scene.name}.png`),
        animations: 'disabled',
      });
    }
  }
}

/**
 * Phones share one page load and tablets another. A resize does not turn one into the other: an open
 * sheet keeps its layout, and the same steps can close an editor on a phone but not on a tablet.
 */
function createRuns(scene: Scene): SceneRun[] {
  const deviceGroups = groupBy(selectedDevices, (device) =>
    scene.isTransient ? device.name : device.layout,
  );
  return Object.values(deviceGroups).map((devices) => ({
    scene,
    device: devices[0],
    inspectApp: (app) => capturePictures(app, scene, devices),
  }));
}

try {
  const namePattern = new RegExp(positionals[0] ?? '');
  const scenes = (await loadScenes()).filter((scene) => namePattern.test(scene.name));
  const deviceScaleFactor = options['low-resolution'] ? 1 : 2;
  const runScenes = limitAsync(
    await startSceneRunner({ deviceScaleFactor }),
    MAX_CONCURRENT_BATCH_COUNT,
  );
  await Promise.all(
    createSceneBatches(scenes).map(async (batch) => {
      for (const message of await runScenes(batch.startShop, batch.scenes.flatMap(createRuns))) {
        console.error(message);
        process.exitCode = 1;
      }
    }),
  );
  console.log(`Captured ${scenes.length} scenes in ${OUTPUT_DIRECTORY}`);
} finally {
  await runCleanups();
}
