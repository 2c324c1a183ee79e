import type {
  KeyValueStore,
  PhraseKeychain,
  PhraseReadResult,
  TokenKeychain,
} from '../../src/platform/storage.ts';

const TOKEN_KEY = 'keychain.deviceToken';
const PHRASE_KEY = 'keychain.recoveryPhrase';

/** Both keychain items, kept unprotected in `store`. */
export class FakeKeychain implements TokenKeychain, PhraseKeychain {
  hasScreenLock = true;
  isPhraseLookupFailing = false;
  /** Set to false to make the owner cancel each authentication prompt. */
  isAuthenticationAccepted = true;
  private readonly store: KeyValueStore;

  constructor(store: KeyValueStore) {
    this.store = store;
  }

  readToken(): Promise<string | null> {
    return this.store.getItem(TOKEN_KEY);
  }

  saveToken(token: string): Promise<void> {
    return this.store.setItem(TOKEN_KEY, token);
  }

  deleteToken(): Promise<void> {
    return this.store.removeItem(TOKEN_KEY);
  }

  isProtectionAvailable(): Promise<boolean> {
    return Promise.resolve(this.hasScreenLock);
  }

  async hasPhrase(): Promise<boolean> {
    if (this.isPhraseLookupFailing) throw new Error(`Keychain lookup failed: key=${PHRASE_KEY}`);
    return (await this.store.getItem(PHRASE_KEY)) !== null;
  }

  async savePhrase(phrase: string): Promise<'saved' | 'exists' | 'cancelled'> {
    if (await this.hasPhrase()) return 'exists';
    if (!this.isAuthenticationAccepted) return 'cancelled';
    await this.store.setItem(PHRASE_KEY, phrase);
    return 'saved';
  }

  async readPhrase(): Promise<PhraseReadResult> {
    const phrase = await this.store.getItem(PHRASE_KEY);
    if (phrase === null) return { status: 'missing' };
    return this.isAuthenticationAccepted ? { status: 'read', phrase } : { status: 'cancelled' };
  }

  deletePhrase(): Promise<void> {
    return this.store.removeItem(PHRASE_KEY);
  }
}
