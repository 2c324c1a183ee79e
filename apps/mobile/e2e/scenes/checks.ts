import { startTestShop } from '../../test/startTestShop.ts';
import type { Scene } from '../Scene.ts';

async function openChecks(app, expectedText = 'isn’t asked again') {
  await app.openTab('Shop');
  await app.pressButton(/^Checks/);
  await app.waitForText(expectedText);
}

async function openCheckEditor(app, rowName) {
  await openChecks(app);
  await app.pressButton(rowName);
  await app.waitForText('What your customer sees');
}

async function openAssistant(app, rules) {
  await openChecks(app);
  await app.pressButton(/^Setup assistant/);
  await app.waitForText('Your rules');
  if (!rules) return;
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
      await app.scrollToText('Unclear');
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
  {
    name: 'checks-of-customer',
    async showState(app) {
      await app.openTab('Shop');
      await app.pressButton(/^Customers/);
      await app.fillField(/^Search/, 'Ivo');
      await app.pressButton(/Ivo Marin/);
      await app.scrollToText('Passed checks');
    },
  },
  { name: 'setup-assistant', showState: (app) => openAssistant(app, '') },
  {
    name: 'setup-assistant-drafts',
    async showState(app) {
      await openAssistant(app, 'Buyers of tinctures must be 21. Everyone accepts our terms.');
      await app.pressButton('Accept');
      await app.waitForText('Save 1 check');
    },
  },
  {
    name: 'setup-assistant-no-drafts',
    async showState(app) {
      await openAssistant(app, 'We close on Sundays.');
      await app.waitForText('found no rule');
    },
  },
];
