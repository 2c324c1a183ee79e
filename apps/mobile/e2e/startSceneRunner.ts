import { memoize } from 'es-toolkit/function';
import { startPreview } from '../dev/host/startPreview.ts';
import { addCleanup } from '../test/cleanups.ts';
import { startTestShop } from '../test/startTestShop.ts';
import { AppPage } from './AppPage.ts';
import { buildPreview } from './buildPreview.ts';
import { launchBrowser } from './launchBrowser.ts';
import type { Scene } from './Scene.ts';

export const DEVICES = {
  phone: { width: 390, height: 844 },
  'small-phone': { width: 320, height: 568 },
  'large-phone': { width: 440, height: 956 },
  tablet: { width: 1180, height: 820 },
  'tablet-portrait': { width: 820, height: 1180 },
};

function startDemoShop() {
  return startTestShop({ flags: [] });
}

/** Returns a function that opens a scene in a new page. `runCleanups` stops what it has started. */
export async function startSceneRunner() {
  const buildDirectory = await buildPreview();
  const browser = await launchBrowser();
  addCleanup(() => browser.close());

  const getEnvironment = memoize(async (startShop) => {
    const shop = await startShop();
    const preview = await startPreview(shop, { port: 0, buildDirectory });
    addCleanup(preview.stop);
    return { shop, preview };
  });

  return async function openScene(scene: Scene, deviceName = 'phone') {
    const { shop, preview } = await getEnvironment(scene.startShop ?? startDemoShop);
    const size = DEVICES[deviceName];
    const page = await browser.newPage({
      viewport: size,
      screen: size,
      deviceScaleFactor: 2,
      reducedMotion: 'reduce',
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));

    const app = new AppPage(page);
    try {
      await scene.preparePage?.(app, shop);
      await page.goto(`${preview.url}app.html?${scene.search ?? ''}`);
      await scene.showState(app, shop);
    } catch (error) {
      pageErrors.push(error);
    }
    return { page, pageErrors };
  };
}
