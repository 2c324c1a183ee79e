/** Unencrypted storage for settings. Reinstalling the app clears it. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The keychain item that holds the device token. */
export interface TokenKeychain {
  readToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export type PhraseReadResult =
  { status: 'read'; phrase: string } | { status: 'missing' | 'cancelled' };

/** The keychain item that holds the wallet's recovery phrase, behind biometrics or the passcode. */
export interface PhraseKeychain {
  /** False when the device has no screen lock that can protect the phrase. */
  isProtectionAvailable(): Promise<boolean>;
  /** Does not prompt. */
  hasPhrase(): Promise<boolean>;
  /** Never overwrites a stored phrase. */
  savePhrase(phrase: string, promptTitle: string): Promise<'saved' | 'exists' | 'cancelled'>;
  readPhrase(promptTitle: string): Promise<PhraseReadResult>;
  deletePhrase(): Promise<void>;
}
