import { CHAINS } from '@shop/core/chains/chains';
import { Mutex } from 'es-toolkit/promise';
import { proxy, ref } from 'valtio';
import type { Address } from 'viem';
import type { AppConfig } from '../../../connection/AppConfig.ts';
import type { KeyValueStore } from '../../../platform/storage.ts';
import { createBaseClient, rethrowRpcError, type BaseClient } from '../chain/baseClient.ts';
import { WalletError } from '../WalletError.ts';
import { saveWalletRecord, type WalletRecord } from './WalletRecord.ts';

export interface WalletState {
  record: WalletRecord;
  /** True when the latest refresh failed. */
  isStale: boolean;
}

/** One wallet's public data and its connection to Base. It holds no key. */
export class Wallet {
  readonly address: Address;
  readonly state: WalletState;
  client: BaseClient;
  private readonly store: KeyValueStore;
  private readonly config: AppConfig;
  private readonly updateMutex = new Mutex();
  private isClosed = false;

  constructor(record: WalletRecord, store: KeyValueStore, config: AppConfig) {
    this.address = record.address;
    this.state = proxy({ record: ref(record), isStale: false });
    this.store = store;
    this.config = config;
    this.client = this.createClient(record.customRpcUrl);
  }

  /** Applies updates one at a time, and publishes each only after it has been stored. */
  async updateRecord(getChanges: (record: WalletRecord) => Partial<WalletRecord>): Promise<void> {
    await this.updateMutex.acquire();
    try {
      if (this.isClosed) throw new Error('Cannot update a closed wallet');
      const record = { ...this.state.record, ...getChanges(this.state.record) };
      await saveWalletRecord(this.store, record);
      this.state.record = ref(record);
    } finally {
      this.updateMutex.release();
    }
  }

  /** Replaces the default endpoints with `customRpcUrl`, or returns to them when it is null. */
  async setCustomRpcUrl(customRpcUrl: string | null): Promise<void> {
    const client = this.createClient(customRpcUrl);
    if (customRpcUrl !== null) {
      const chainId = await client.getChainId().catch(rethrowRpcError);
      if (chainId !== CHAINS.base.chainId) throw new WalletError('wrong_chain');
    }
    await this.updateRecord(() => ({ customRpcUrl }));
    this.client = client;
  }

  /** Stops responses that are still in flight from storing the record again. */
  close(): void {
    this.isClosed = true;
  }

  private createClient(customRpcUrl: string | null): BaseClient {
    const { baseRpcUrls, requestTimeoutMs } = this.config;
    return createBaseClient(customRpcUrl === null ? baseRpcUrls : [customRpcUrl], requestTimeoutMs);
  }
}
