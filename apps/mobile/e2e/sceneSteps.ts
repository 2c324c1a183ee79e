import { merge } from 'es-toolkit/object';
import type { Scene } from './Scene.ts';

type Name = string | RegExp;

/** Returns a `showState` that presses each of `buttonNames`, then waits for `expectedText`. */
export function pressButtons(buttonNames: Name[], expectedText: Name): Scene['showState'] {
  return async (app) => {
    for (const name of buttonNames) await app.pressButton(name);
    await app.waitForText(expectedText);
  };
}

/** Like `pressButtons`, but starts in the Shop tab. */
export function openFromShopTab(buttonNames: Name[], expectedText: Name): Scene['showState'] {
  return async (app, shop) => {
    await app.openTab('Shop');
    await pressButtons(buttonNames, expectedText)(app, shop);
  };
}

/** Returns a `preparePage` that deep-merges `changes` into the response to `GET /status`. */
export function overrideServerStatus(changes: object): Scene['preparePage'] {
  return async (app, shop) => {
    const body = merge(await shop.client.getServerStatus(), changes);
    await app.interceptRequests(/^GET \/status$/, { status: 200, body });
  };
}
