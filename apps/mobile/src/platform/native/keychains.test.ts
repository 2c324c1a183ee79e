import { TurboModuleRegistry } from 'react-native';

const PHRASE = 'first phrase';
const PROMPT_TITLE = 'Unlock your wallet';

const itemByService = new Map();

/** Takes the place of the native module below react-native-keychain's own JavaScript. */
const fakeKeychainManager = {
  async setGenericPasswordForOptions(options, _username, password) {
    itemByService.set(options.service, { options, password });
    return { service: options.service };
  },
  getGenericPasswordForOptions: async ({ service }) => itemByService.get(service) ?? false,
  hasGenericPasswordForOptions: async ({ service }) => itemByService.has(service),
  resetGenericPasswordForOptions: async ({ service }) => itemByService.delete(service),
};

// The library looks up its native module while it is loaded.
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce(fakeKeychainManager);
const { NativePhraseKeychain, tokenKeychain } = jest.requireActual('./keychains.ts');

function rejectNextCall(methodName, code, message = '') {
  const error = Object.assign(new Error(message), { code });
  jest.spyOn(fakeKeychainManager, methodName).mockRejectedValueOnce(error);
}

async function createKeychainWithPhrase() {
  const keychain = new NativePhraseKeychain();
  await keychain.savePhrase(PHRASE, PROMPT_TITLE);
  return keychain;
}

beforeEach(() => itemByService.clear());

test('stores the phrase on this device only, behind biometrics or the passcode', async () => {
  await createKeychainWithPhrase();

  expect([...itemByService.values()][0].options).toMatchObject({
    accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
    accessControl: 'BiometryAnyOrDevicePasscode',
    storage: 'KeystoreAESGCM',
  });
});

test('does not overwrite a stored phrase', async () => {
  const keychain = await createKeychainWithPhrase();

  expect(await keychain.savePhrase('second phrase', PROMPT_TITLE)).toBe('exists');
  expect(await keychain.readPhrase(PROMPT_TITLE)).toEqual({ status: 'read', phrase: PHRASE });
});

test('keeps the phrase when the device token is deleted', async () => {
  const keychain = await createKeychainWithPhrase();

  await tokenKeychain.deleteToken();

  expect(await keychain.hasPhrase()).toBe(true);
});

test('reports a cancelled prompt when saving', async () => {
  rejectNextCall('setGenericPasswordForOptions', 'E_AUTH_CANCELED');

  expect(await new NativePhraseKeychain().savePhrase(PHRASE, PROMPT_TITLE)).toBe('cancelled');
});

test('reports a cancelled prompt when reading', async () => {
  const keychain = await createKeychainWithPhrase();
  rejectNextCall('getGenericPasswordForOptions', 'E_AUTH_CANCELED');

  expect(await keychain.readPhrase(PROMPT_TITLE)).toEqual({ status: 'cancelled' });
});

test('does not report a biometric lockout as a missing phrase', async () => {
  const keychain = await createKeychainWithPhrase();
  rejectNextCall('getGenericPasswordForOptions', 'E_BIOMETRIC_LOCKOUT');

  await expect(keychain.readPhrase(PROMPT_TITLE)).rejects.toMatchObject({
    code: 'E_BIOMETRIC_LOCKOUT',
  });
});

describe.each([
  ['E_AUTH_INVALIDATED', 'Key permanently invalidated'],
  ['E_INTERNAL_ERROR', 'Decryption failed: Authentication tag verification failed.'],
])('after a read fails with %s: %s', (code, message) => {
  let keychain;
  let readResult;

  beforeEach(async () => {
    keychain = await createKeychainWithPhrase();
    rejectNextCall('getGenericPasswordForOptions', code, message);
    readResult = await keychain.readPhrase(PROMPT_TITLE);
  });

  test('reports the phrase as missing', () => {
    expect(readResult).toEqual({ status: 'missing' });
  });

  test('accepts a restored phrase', async () => {
    expect(await keychain.savePhrase(PHRASE, PROMPT_TITLE)).toBe('saved');
  });

  test('keeps the item until a phrase replaces it', async () => {
    expect(await keychain.readPhrase(PROMPT_TITLE)).toEqual({ status: 'read', phrase: PHRASE });
  });
});
