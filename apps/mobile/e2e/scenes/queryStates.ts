import type { Scene } from '../Scene.ts';

const SERVER_ERROR = { status: 500, body: { code: 'internal_error' } };

/** `buttonNames` lead from the Shop tab to the screen, and `request` matches its query. */
const SCREENS = [
  { name: 'backups', buttonNames: ['Settings', /^Backups/], request: /GET \/backup$/ },
  { name: 'devices', buttonNames: ['Settings', /^Devices/], request: /GET \/devices$/ },
  { name: 'agents', buttonNames: ['Settings', /^Agents/], request: /GET \/agent-tokens$/ },
  {
    name: 'agent-activity',
    buttonNames: ['Settings', /^Agent activity/],
    request: /GET \/agent-activity$/,
  },
];

async function openScreen(app, buttonNames) {
  await app.openTab('Shop');
  for (const buttonName of buttonNames) await app.pressButton(buttonName);
}

export const scenes: Scene[] = SCREENS.flatMap(({ name, buttonNames, request }): Scene[] => [
  {
    name: `${name}-loading`,
    preparePage: (app) => app.interceptRequests(request, 'pending'),
    async showState(app) {
      await openScreen(app, buttonNames);
      await app.page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
    },
  },
  {
    name: `${name}-error`,
    preparePage: (app) => app.interceptRequests(request, SERVER_ERROR),
    async showState(app) {
      await openScreen(app, buttonNames);
      await app.waitForText('We couldn’t load this');
    },
  },
]);
