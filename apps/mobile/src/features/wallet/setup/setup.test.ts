import { screen, waitFor } from '@testing-library/react-native';
import { createTestPlatformServices } from '../../../../test/createTestPlatformServices.tsx';
import { fillField, pressButton, setSwitch } from '../../../../test/owner.ts';
import { renderApp } from '../../../../test/renderApp.tsx';
import {
  answerPhraseQuestions,
  createServicesWithWallet,
  createWallet,
  readShownWords,
} from '../../../../test/wallet.ts';
import { TEST_PHRASE } from '../../../../test/walletFixtures.ts';

const SHORT_TEST_ADDRESS = '0x9858…da94';

async function openWalletOnly(services = createTestPlatformServices()) {
  await renderApp(null, { services });
  await pressButton('Wallet only');
  return services;
}

async function restoreWallet(phrase) {
  await pressButton('Restore a wallet');
  await fillField('Recovery phrase', phrase);
  await pressButton('Restore wallet');
}

async function removeWallet() {
  await pressButton('Wallet settings');
  await pressButton('Remove wallet from this device');
  await setSwitch('I have my recovery phrase', true);
  await pressButton('Remove wallet');
}

test('saves no phrase when a confirmation word is wrong', async () => {
  const { phraseKeychain } = await openWalletOnly();
  await pressButton('Create a wallet');
  const words = await readShownWords();
  await pressButton('I’ve written them down');

  await answerPhraseQuestions((word, index) => word !== words[index]);

  expect(await screen.findByText(/A word didn’t match/)).toBeOnTheScreen();
  expect(await phraseKeychain.hasPhrase()).toBe(false);
});

test('shows the same words after going back from the confirmation', async () => {
  await openWalletOnly();
  await pressButton('Create a wallet');
  const words = await readShownWords();
  await pressButton('I’ve written them down');

  await pressButton('Back');

  expect(await readShownWords()).toEqual(words);
});

test('blocks screen capture only while the phrase is on screen', async () => {
  const { system } = await openWalletOnly();

  await createWallet();

  await waitFor(() => expect(system.setScreenCaptureBlocked.mock.calls).toEqual([[true], [false]]));
});

test('requires a screen lock before it shows a phrase', async () => {
  const { phraseKeychain } = await openWalletOnly();
  phraseKeychain.hasScreenLock = false;

  await pressButton('Create a wallet');

  expect(await screen.findByText(/needs a screen lock/)).toBeOnTheScreen();
});

test('restores a phrase that a suggestion completes', async () => {
  await openWalletOnly();
  await pressButton('Restore a wallet');
  await fillField('Recovery phrase', TEST_PHRASE.slice(0, -2));

  await pressButton('Suggestion: about');
  await pressButton('Restore wallet');

  expect(await screen.findByText(SHORT_TEST_ADDRESS)).toBeOnTheScreen();
});

test('clears the clipboard after a phrase is pasted', async () => {
  const { clipboard } = await openWalletOnly();
  await pressButton('Restore a wallet');

  await fillField('Recovery phrase', TEST_PHRASE);

  expect(clipboard.writeText).toHaveBeenCalledWith('');
});

test('does not overwrite a phrase that is already in the keychain', async () => {
  const { phraseKeychain } = await openWalletOnly();
  await screen.findByText('Your own wallet');
  await phraseKeychain.savePhrase(TEST_PHRASE);

  await restoreWallet(`${'abandon '.repeat(23)}art`);

  expect(await screen.findByText(/already has a wallet/)).toBeOnTheScreen();
  expect((await phraseKeychain.readPhrase()).phrase).toBe(TEST_PHRASE);
});

test('unlocks a phrase that survived a reinstall', async () => {
  const services = createTestPlatformServices();
  await services.phraseKeychain.savePhrase(TEST_PHRASE);
  await openWalletOnly(services);

  await pressButton('Unlock wallet');

  expect(await screen.findByText(SHORT_TEST_ADDRESS)).toBeOnTheScreen();
});

test('asks for a restore when the keychain has lost the phrase', async () => {
  const services = await createServicesWithWallet();
  await services.phraseKeychain.deletePhrase();

  await openWalletOnly(services);

  expect(await screen.findByText('Restore your wallet')).toBeOnTheScreen();
});

test('removes the phrase and the record', async () => {
  const { phraseKeychain, settingsStore } = await openWalletOnly(await createServicesWithWallet());

  await removeWallet();

  await screen.findByText('Your own wallet');
  expect(await phraseKeychain.hasPhrase()).toBe(false);
  expect(await settingsStore.getItem('wallet')).toBeNull();
});

test('keeps the wallet when authentication for its removal is cancelled', async () => {
  const { phraseKeychain } = await openWalletOnly(await createServicesWithWallet());
  phraseKeychain.isAuthenticationAccepted = false;

  await removeWallet();

  await screen.findByRole('button', { name: 'Remove wallet', busy: false });
  expect(await phraseKeychain.hasPhrase()).toBe(true);
});
