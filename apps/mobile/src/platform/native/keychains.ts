import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  hasGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type SetOptions,
} from 'react-native-keychain';
import type { PhraseKeychain, PhraseReadResult, TokenKeychain } from '../storage.ts';
import { hasErrorCode } from './hasErrorCode.ts';

const ACCOUNT_NAME = 'owner';

const TOKEN_OPTIONS = {
  service: 'com.privateshop.owner.device-token',
  accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

const PHRASE_OPTIONS = {
  service: 'com.privateshop.owner.recovery-phrase',
  accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  // Without `storage`, an Android device with no screen lock stores the item unauthenticated.
  storage: STORAGE_TYPE.AES_GCM,
};

async function saveSecret(secret: string, options: SetOptions): Promise<void> {
  const result = await setGenericPassword(ACCOUNT_NAME, secret, options);
  if (!result) throw new Error(`Keychain write failed: service=${options.service}`);
}

export const tokenKeychain: TokenKeychain = {
  async readToken() {
    const credentials = await getGenericPassword(TOKEN_OPTIONS);
    return credentials ? credentials.password : null;
  },
  saveToken: (token) => saveSecret(token, TOKEN_OPTIONS),
  async deleteToken() {
    await resetGenericPassword(TOKEN_OPTIONS);
  },
};

/**
 * Android destroys the phrase's key with the screen lock, but keeps the ciphertext. The library then
 * finds the key invalidated, or generates a new one and fails with no distinct error code.
 */
function isKeyLossError(error: unknown): boolean {
  return (
    hasErrorCode(error, ERROR_CODE.AUTH_INVALIDATED) ||
    (error instanceof Error && error.message.includes('Authentication tag verification failed'))
  );
}

export class NativePhraseKeychain implements PhraseKeychain {
  /** An undecryptable item counts as missing, but is deleted only when a new phrase replaces it. */
  private isKeyLost = false;

  isProtectionAvailable(): Promise<boolean> {
    return isPasscodeAuthAvailable();
  }

  async hasPhrase(): Promise<boolean> {
    return !this.isKeyLost && (await hasGenericPassword(PHRASE_OPTIONS));
  }

  async savePhrase(phrase: string, title: string): Promise<'saved' | 'exists' | 'cancelled'> {
    if (await this.hasPhrase()) return 'exists';
    // An invalidated key cannot encrypt either.
    if (this.isKeyLost) await this.deletePhrase();
    try {
      await saveSecret(phrase, { ...PHRASE_OPTIONS, authenticationPrompt: { title } });
      return 'saved';
    } catch (error) {
      if (hasErrorCode(error, ERROR_CODE.AUTH_CANCELED)) return 'cancelled';
      throw error;
    }
  }

  async readPhrase(title: string): Promise<PhraseReadResult> {
    try {
      const item = await getGenericPassword({ ...PHRASE_OPTIONS, authenticationPrompt: { title } });
      this.isKeyLost = false;
      return item ? { status: 'read', phrase: item.password } : { status: 'missing' };
    } catch (error) {
      if (hasErrorCode(error, ERROR_CODE.AUTH_CANCELED)) return { status: 'cancelled' };
      if (!isKeyLossError(error)) throw error;
      this.isKeyLost = true;
      return { status: 'missing' };
    }
  }

  async deletePhrase(): Promise<void> {
    await resetGenericPassword(PHRASE_OPTIONS);
    this.isKeyLost = false;
  }
}
