import type { Browser } from 'playwright-core';
import { startPreview } from '../dev/host/startPreview.ts';
import { addCleanup } from '../test/cleanups.ts';
import type { TestShop } from '../test/startTestShop.ts';
import { AppPage } from './AppPage.ts';
import { buildPreview } from './buildPreview.ts';
import { PHONE, type Device } from './devices.ts';
import { launchBrowser } from './launchBrowser.ts';
import type { Scene } from './Scene.ts';

/** One page load of a scene. */
export interface SceneRun {
  scene: Scene;
  device?: Device;
  /** Runs while the scene's state shows. */
  inspectApp?: (app: AppPage) => Promise<unknown>;
}

interface SceneEnvironment {
  browser: Browser;
  shop: TestShop;
  previewUrl: string;
  deviceScaleFactor: number;
}

/** Returns a message for each error in the page or in the scene's steps. */
async function runScene(
  { browser, shop, previewUrl, deviceScaleFactor }: SceneEnvironment,
  { scene, device = PHONE, inspectApp }: SceneRun,
) {
  const { width, height, fontScale = 1 } = device;
  const page = await browser.newPage({
    viewport: { width, height },
    screen: { width, height },
    deviceScaleFactor,
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));

  const app = new AppPage(page);
  await scene.preparePage?.(app, shop);
  await page.goto(`${previewUrl}app.html?font-scale=${fontScale}&${scene.search ?? ''}`);
  // A scene that fails is still inspected, since its picture shows the step that failed.
  await scene.showState(app, shop).catch((error) => errors.push(error));
  await inspectApp?.(app).catch((error) => errors.push(error));
  await page.close();
  return errors.map(
    (error) => `Scene failed: name=${scene.name}, device=${device.name}\n${error.message}`,
  );
}

/**
 * Returns a function that starts a shop, runs scenes on it in order, stops it, and returns the
 * error messages. `runCleanups` closes the browser.
 */
export async function startSceneRunner({ deviceScaleFactor = 1 } = {}) {
  const [buildDirectory, browser] = await Promise.all([buildPreview(), launchBrowser()]);
  addCleanup(() => browser.close());

  return async function runScenes(startShop: () => Promise<TestShop>, runs: SceneRun[]) {
    const shop = await startShop();
    const preview = await startPreview(shop, { port: 0, buildDirectory });
    const environment = { browser, shop, previewUrl: preview.url, deviceScaleFactor };
    const errorMessages: string[] = [];
    try {
      for (const run of runs) {
        errorMessages.push(...(await runScene(environment, run)));
      }
    } finally {
      await preview.stop();
      await shop.stop();
    }
    return errorMessages;
  };
}
