import { retry } from 'es-toolkit/function';
import type { Page } from 'playwright-core';

export interface Device {
  name: string;
  layout: 'phone' | 'tablet';
  width: number;
  height: number;
  fontScale?: number;
}

export const PHONE: Device = { name: 'phone', layout: 'phone', width: 390, height: 844 };

// No two sizes are equal, because the preview reads `font-scale` on a resize.
export const DEVICES: Device[] = [
  PHONE,
  { name: 'small-phone', layout: 'phone', width: 320, height: 568 },
  { name: 'large-phone', layout: 'phone', width: 440, height: 956 },
  { name: 'large-text', layout: 'phone', width: 393, height: 852, fontScale: 2 },
  { name: 'tablet', layout: 'tablet', width: 1180, height: 820 },
  { name: 'tablet-portrait', layout: 'tablet', width: 820, height: 1180 },
];

export function getDevice(name: string) {
  const device = DEVICES.find((candidate) => candidate.name === name);
  if (!device) throw new Error(`Unknown device: name=${name}`);
  return device;
}

/** Gives an open page the size and the text size of `device`. */
export async function emulateDevice(page: Page, { width, height, fontScale = 1 }: Device) {
  const url = new URL(page.url());
  url.searchParams.set('font-scale', String(fontScale));
  await page.evaluate((href) => history.replaceState(null, '', href), url.href);
  await page.setViewportSize({ width, height });
}

/** Runs in the page. */
function hasColorScheme(colorScheme: string) {
  const { backgroundColor } = getComputedStyle(document.querySelector('[data-testid="app"]'));
  const redLevel = Number(/\d+/.exec(backgroundColor));
  return (redLevel < 128 ? 'dark' : 'light') === colorScheme;
}

/** Resolves once the app shows `colorScheme`. If the page misses the change, it is repeated. */
export function emulateColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  return retry(
    async () => {
      await page.emulateMedia({ colorScheme });
      try {
        await page.waitForFunction(hasColorScheme, colorScheme, { timeout: 5_000 });
      } catch (error) {
        await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
        await page.evaluate(() => new Promise(requestAnimationFrame));
        throw error;
      }
    },
    { retries: 2 },
  );
}
