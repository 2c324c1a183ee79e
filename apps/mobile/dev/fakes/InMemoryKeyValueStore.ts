import type { KeyValueStore } from '../../src/platform/storage.ts';

export class InMemoryKeyValueStore implements KeyValueStore {
  readonly valueByKey = new Map<string, string>();

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.valueByKey.get(key) ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    this.valueByKey.set(key, value);
    return Promise.resolve();
  }

  removeItem(key: string): Promise<void> {
    this.valueByKey.delete(key);
    return Promise.resolve();
  }
}
