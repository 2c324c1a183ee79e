import path from 'node:path';
import { parseArgs } from 'node:util';
import { runCleanups } from '../test/cleanups.ts';
import { loadScenes } from './Scene.ts';
import { DEVICES, startSceneRunner } from './startSceneRunner.ts';

const OUTPUT_DIRECTORY = path.resolve('../../screenshots');
const MAX_CAPTURE_ATTEMPT_COUNT = 8;

// Usage: npm run screenshots -- [scene name pattern] [--device phone] [--theme dark]
const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    device: { type: 'string', multiple: true, default: Object.keys(DEVICES) },
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
  },
});

/** Captures until two pictures in a row are equal, so that animations and images have settled. */
async function captureStablePicture(page, filePath) {
  let previousPicture;
  for (let attempt = 0; attempt < MAX_CAPTURE_ATTEMPT_COUNT; attempt++) {
    const picture = await page.screenshot({ path: filePath });
    if (previousPicture?.equals(picture)) return;
    previousPicture = picture;
  }
}

async function captureScene(openScene, scene, deviceName) {
  const { page, pageErrors } = await openScene(scene, deviceName);
  for (const colorScheme of options.theme) {
    await page.emulateMedia({ colorScheme });
    await captureStablePicture(
      page,
      path.join(OUTPUT_DIRECTORY, `${deviceName}-${colorScheme}`, `${scene.name}.png`),
    );
  }
  await page.close();
  for (const error of pageErrors) {
    console.error(`Scene failed: name=${scene.name}, device=${deviceName}\n${error.message}`);
    process.exitCode = 1;
  }
}

try {
  const namePattern = new RegExp(positionals[0] ?? '');
  const scenes = (await loadScenes()).filter((scene) => namePattern.test(scene.name));
  const openScene = await startSceneRunner();
  for (const scene of scenes) {
    for (const deviceName of options.device) await captureScene(openScene, scene, deviceName);
  }
  console.log(`Captured ${scenes.length} scenes in ${OUTPUT_DIRECTORY}`);
} finally {
  await runCleanups();
}
