import { screen } from '@testing-library/react-native';
import { FakeLanguageModel } from '../../../dev/fakes/FakeLanguageModel.ts';
import { openChecks } from '../../../test/checks.ts';
import { createTestPlatformServices } from '../../../test/createTestPlatformServices.tsx';
import { fillField, openTab, pressButton, setSwitch } from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startOpenShop } from '../../../test/startTestShop.ts';

async function renderAppWithModel(languageModel) {
  const shop = await startOpenShop();
  await renderApp(shop, { services: { ...createTestPlatformServices(), languageModel } });
  return shop;
}

async function requestDrafts(rules) {
  await openChecks();
  await pressButton('Setup assistant');
  await fillField('Your rules', rules);
  await pressButton('Draft');
}

test('saves only the accepted drafts', async () => {
  const { client, product } = await renderAppWithModel(new FakeLanguageModel());
  await requestDrafts('Buyers of Test Oil must be 21. Everyone accepts our terms.');

  await pressButton('Reject');
  await pressButton('Accept');
  await pressButton('Save 1 check');
  await screen.findByText('Age · Test Oil');

  expect((await client.listChecks()).items).toMatchObject([
    { message: 'Are you 21 or older?', productIds: [product.id] },
  ]);
});

test('creates no check before Save', async () => {
  const { client } = await renderAppWithModel(new FakeLanguageModel());
  await requestDrafts('Everyone accepts our terms.');

  await pressButton('Accept');
  await screen.findByText(/Accepted, not saved yet/);

  expect((await client.listChecks()).items).toEqual([]);
});

test('keeps the edited message of a check that is drafted again', async () => {
  await renderAppWithModel(new FakeLanguageModel());
  await requestDrafts('Everyone accepts our terms.');
  await fillField('Message', 'Do you accept our house rules?');

  await fillField('Your rules', 'Everyone accepts our terms. Buyers of Test Oil must be 21.');
  await pressButton('Draft again');

  await screen.findByText('Age check');
  expect(screen.getByDisplayValue('Do you accept our house rules?')).toBeOnTheScreen();
});

test('does not draft an accepted check again', async () => {
  await renderAppWithModel(new FakeLanguageModel());
  await requestDrafts('Everyone accepts our terms.');
  await pressButton('Accept');
  await screen.findByText(/Accepted, not saved yet/);

  await fillField('Your rules', 'Everyone accepts our terms. Buyers of Test Oil must be 21.');
  await pressButton('Draft again');

  await screen.findByText('Age check');
  expect(screen.getAllByText('Agreement check')).toHaveLength(1);
});

test('keeps the rules when the model’s output is not JSON', async () => {
  await renderAppWithModel({ isAvailable: () => true, generateJson: async () => 'Sure!' });

  await requestDrafts('Adults only.');

  expect(await screen.findByText(/couldn’t draft that/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your rules')).toHaveDisplayValue('Adults only.');
});

test('is hidden when the model is unavailable', async () => {
  await renderAppWithModel({ isAvailable: () => false });

  await openChecks();

  await screen.findByText('Ask before you sell');
  expect(screen.queryAllByText('Setup assistant')).toHaveLength(0);
});

test('is hidden when on-device AI is turned off', async () => {
  await renderAppWithModel(new FakeLanguageModel());
  await openTab('Shop');
  await pressButton('Settings');

  await setSwitch('On-device AI', false);
  await pressButton('Back');
  await openChecks();

  await screen.findByText('Ask before you sell');
  expect(screen.queryAllByText('Setup assistant')).toHaveLength(0);
});
