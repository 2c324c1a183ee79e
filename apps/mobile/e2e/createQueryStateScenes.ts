import type { AppPage } from './AppPage.ts';
import type { Scene } from './Scene.ts';

const SERVER_ERROR = { status: 500, body: { code: 'internal_error' } };

interface QueryScreen extends Pick<Scene, 'name' | 'preparePage'> {
  tabName?: string;
  /** The buttons that lead from the tab to the screen. */
  buttonNames: (string | RegExp)[];
  /** Matches the `METHOD /path` of the screen's query. */
  request: RegExp;
}

/** Returns the loading scene and the error scene of a screen. */
export function createQueryStateScenes(screen: QueryScreen): Scene[] {
  const { name, preparePage, tabName = 'Shop', buttonNames, request } = screen;

  function createScene(stateName: string, outcome, waitForState): Scene {
    return {
      name: `${name}-${stateName}`,
      async preparePage(app, shop) {
        await preparePage?.(app, shop);
        await app.interceptRequests(request, outcome);
      },
      async showState(app) {
        await app.openTab(tabName);
        for (const buttonName of buttonNames) await app.pressButton(buttonName);
        await waitForState(app);
      },
    };
  }

  return [
    createScene('loading', 'pending', (app: AppPage) =>
      app.page.getByRole('progressbar', { name: 'Loading' }).last().waitFor(),
    ),
    createScene('error', SERVER_ERROR, (app: AppPage) => app.waitForText('We couldn’t load this')),
  ];
}
