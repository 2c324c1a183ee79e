import { readdirSync } from 'node:fs';
import type { TestShop } from '../test/startTestShop.ts';
import type { AppPage } from './AppPage.ts';

/** One screen in one state. */
export interface Scene {
  name: string;
  /**
   * Starts the scene's shop; the default is the demo shop. Scenes with the same function share one
   * shop, so `showState` must leave its data unchanged.
   */
  startShop?: () => Promise<TestShop>;
  /** The query string of the preview's address, such as `unpaired`. */
  search?: string;
  /** The state ends by itself, as a toast does, so each device needs its own page load. */
  isTransient?: boolean;
  /** Runs before the app loads, for intercepting its first requests. */
  preparePage?: (app: AppPage, shop: TestShop) => Promise<unknown>;
  /** Navigates to the state and waits until it shows. */
  showState: (app: AppPage, shop: TestShop) => Promise<unknown>;
}

/** Loads the `scenes` of every file in `scenes/`. */
export async function loadScenes(): Promise<Scene[]> {
  const directory = new URL('./scenes/', import.meta.url);
  const modules = await Promise.all(
    readdirSync(directory).map((fileName) => import(new URL(fileName, directory).href)),
  );
  return modules.flatMap((module) => module.scenes);
}
