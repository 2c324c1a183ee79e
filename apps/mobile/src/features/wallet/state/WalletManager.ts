import { proxy, ref } from 'valtio';
import type { AppConfig } from '../../../connection/AppConfig.ts';
import type { PlatformServices } from '../../../platform/PlatformServices.ts';
import { deriveWalletKeys, type WalletKeys } from '../keys/deriveWalletKeys.ts';
import { unlockWalletKeys } from '../keys/unlockWalletKeys.ts';
import { isWalletError, WalletError } from '../WalletError.ts';
import { Wallet } from './Wallet.ts';
import {
  createWalletRecord,
  deleteWalletRecord,
  loadWalletRecord,
  saveWalletRecord,
  type WalletRecord,
} from './WalletRecord.ts';

export type WalletPresence =
  | { status: 'ready'; wallet: Wallet }
  | { status: 'loading' | 'load_failed' | 'absent' }
  // The iOS keychain outlives a reinstall, and the record does not.
  | { status: 'record_missing' }
  // Removing the screen lock destroys the phrase.
  | { status: 'phrase_missing' };

type WalletServices = Pick<PlatformServices, 'phraseKeychain' | 'settingsStore'>;

/** Adds, opens and removes the device's one wallet. */
export class WalletManager {
  readonly state = proxy<{ presence: WalletPresence }>({ presence: { status: 'loading' } });
  private readonly services: WalletServices;
  private readonly config: AppConfig;

  constructor(services: WalletServices, config: AppConfig) {
    this.services = services;
    this.config = config;
  }

  /** Never prompts and never rejects. */
  async loadWallet(): Promise<void> {
    try {
      const hasPhrase = await this.services.phraseKeychain.hasPhrase();
      const record = await loadWalletRecord(this.services.settingsStore);
      if (!hasPhrase) this.setPresence({ status: record ? 'phrase_missing' : 'absent' });
      else if (!record) this.setPresence({ status: 'record_missing' });
      else if (this.state.presence.status !== 'ready') this.openWallet(record);
    } catch {
      this.setPresence({ status: 'load_failed' });
    }
  }

  async assertScreenLock(): Promise<void> {
    const hasScreenLock = await this.services.phraseKeychain.isProtectionAvailable();
    if (!hasScreenLock) throw new WalletError('no_screen_lock');
  }

  /** Resolves to false when the owner cancels the prompt. */
  async addWallet(phrase: string): Promise<boolean> {
    const { phraseKeychain, settingsStore } = this.services;
    await this.assertScreenLock();
    if (await phraseKeychain.hasPhrase()) throw new WalletError('phrase_exists');

    const keys = await deriveWalletKeys(phrase);
    const oldRecord = await loadWalletRecord(settingsStore);
    const isSameWallet = oldRecord?.address === keys.spendingAccount.address;
    // A crash must not leave another wallet's address beside this phrase.
    if (!isSameWallet) await deleteWalletRecord(settingsStore);

    const result = await phraseKeychain.savePhrase(phrase, 'Protect your wallet');
    if (result === 'exists') throw new WalletError('phrase_exists');
    if (result === 'cancelled') return false;

    this.openWallet(isSameWallet ? oldRecord : await this.saveNewRecord(keys));
    return true;
  }

  /** Rebuilds the record from the phrase in the keychain. */
  async rebuildRecord(): Promise<void> {
    const keys = await this.unlockKeys('Unlock your wallet');
    if (keys) this.openWallet(await this.saveNewRecord(keys));
  }

  /** Resolves to false when the owner cancels the prompt. */
  async removeWallet(): Promise<boolean> {
    const { phraseKeychain, settingsStore } = this.services;
    const { status } = await phraseKeychain.readPhrase('Remove this wallet');
    if (status === 'cancelled') return false;

    this.setPresence({ status: 'loading' });
    try {
      await deleteWalletRecord(settingsStore);
      await phraseKeychain.deletePhrase();
      return true;
    } finally {
      await this.loadWallet();
    }
  }

  /** Resolves to null when the owner cancels the prompt. */
  async unlockKeys(promptTitle: string): Promise<WalletKeys | null> {
    try {
      return await unlockWalletKeys(this.services.phraseKeychain, promptTitle);
    } catch (error) {
      if (isWalletError(error, 'phrase_missing')) this.setPresence({ status: 'phrase_missing' });
      throw error;
    }
  }

  private async saveNewRecord(keys: WalletKeys): Promise<WalletRecord> {
    const record = createWalletRecord(keys.spendingAccount.address, keys.receivingKey);
    await saveWalletRecord(this.services.settingsStore, record);
    return record;
  }

  private openWallet(record: WalletRecord): void {
    const wallet = new Wallet(record, this.services.settingsStore, this.config);
    this.setPresence({ status: 'ready', wallet });
  }

  private setPresence(presence: WalletPresence): void {
    if (this.state.presence.status === 'ready') this.state.presence.wallet.close();
    this.state.presence = ref(presence);
  }
}
