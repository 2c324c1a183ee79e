import { startTestShop } from '../../test/startTestShop.ts';
import { createQueryStateScenes } from '../createQueryStateScenes.ts';
import type { Scene } from '../Scene.ts';

async function openChecks(app, expectedText = 'isn’t asked again') {
  await app.openTab('Shop');
  await app.pressButton(/^Checks/);
  await app.waitForText(expectedText);
}

async function openCheckEditor(app, buttonName) {
  await openChecks(app);
  await app.pressButton(buttonName);
  await app.waitForText('What your customer sees');
}

async function openAssistant(app) {
  await openChecks(app);
  await app.pressButton(/^Setup assistant/);
  await app.waitForText('Review each draft');
}

async function requestDrafts(app, rules) {
  await openAssistant(app);
  await app.fillField('Your rules', rules);
  await app.pressButton('Draft');
}

export const scenes: Scene[] = [
  { name: 'checks', showState: (app) => openChecks(app) },
  {
    name: 'checks-empty',
    startShop: startTestShop,
    showState: (app) => openChecks(app, 'Ask before you sell'),
  },
  { name: 'check-new', showState: (app) => openCheckEditor(app, 'Add check') },
  { name: 'check-editor', showState: (app) => openCheckEditor(app, /contains alcohol/) },
  {
    name: 'check-editor-scope',
    async showState(app) {
      await openCheckEditor(app, /contains alcohol/);
      await app.pressButton(/^Applies to/);
      await app.waitForText('Chosen products');
    },
  },
  {
    name: 'check-editor-errors',
    async showState(app) {
      await openCheckEditor(app, /contains alcohol/);
      await app.pressControl('radio', 'ID link');
      await app.pressButton('Save');
      await app.waitForText('Enter a link');
    },
  },
  {
    name: 'check-editor-preview-declined',
    async showState(app) {
      await openCheckEditor(app, /verify your ID/);
      await app.pressControl('tab', 'Fails');
      await app.scrollToText('What your customer sees');
    },
  },
  {
    name: 'check-editor-preview-unclear',
    async showState(app) {
      await openCheckEditor(app, /Licence ·/);
      await app.pressControl('tab', 'Unclear');
      await app.scrollToText('What your customer sees');
    },
  },
  {
    name: 'checks-of-product',
    async showState(app) {
      await app.openTab('Products');
      await app.pressButton(/Bitter orange/);
      await app.pressButton(/^Checks/);
      await app.waitForText('Whole-shop checks always apply');
    },
  },
  { name: 'setup-assistant', showState: openAssistant },
  {
    name: 'setup-assistant-drafts',
    async showState(app) {
      await requestDrafts(app, 'Buyers of tinctures must be 21. Everyone accepts our terms.');
      await app.pressButton('Accept');
      await app.waitForText('Save 1 check');
    },
  },
  {
    name: 'setup-assistant-no-drafts',
    async showState(app) {
      await requestDrafts(app, 'We close on Sundays.');
      await app.waitForText('found no rule');
    },
  },
  ...createQueryStateScenes({
    name: 'checks',
    buttonNames: [/^Checks/],
    request: /^GET \/checks$/,
  }),
];
