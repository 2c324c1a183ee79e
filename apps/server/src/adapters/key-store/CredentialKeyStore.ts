import { AsyncEntry } from '@napi-rs/keyring';
import type { KeyStore } from '../../db/KeyStore.ts';

const SERVICE_NAME = 'private-shop';
const ACCOUNT_NAME = 'database-key';

/** The macOS Keychain or the Windows Credential Manager. */
export class CredentialKeyStore implements KeyStore {
  readonly location = `the system credential store (item "${SERVICE_NAME}")`;
  private readonly entry = new AsyncEntry(SERVICE_NAME, ACCOUNT_NAME);

  async readKey(): Promise<string | null> {
    return (await this.entry.getPassword()) ?? null;
  }

  writeKey(key: string): Promise<void> {
    return this.entry.setPassword(key);
  }

  async archiveKey(suffix: string): Promise<void> {
    const key = await this.readKey();
    if (key === null) return;
    await new AsyncEntry(SERVICE_NAME, `${ACCOUNT_NAME}.${suffix}`).setPassword(key);
    await this.entry.deleteCredential();
  }
}
