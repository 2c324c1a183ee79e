import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { KeyStore } from '../../db/KeyStore.ts';

export class FileKeyStore implements KeyStore {
  readonly location: string;

  constructor(keyFile: string) {
    this.location = keyFile;
  }

  async readKey(): Promise<string | null> {
    if (!existsSync(this.location)) return null;
    return (await readFile(this.location, 'utf8')).trim();
  }

  async writeKey(key: string): Promise<void> {
    await mkdir(path.dirname(this.location), { recursive: true, mode: 0o700 });
    await writeFile(this.location, `${key}\n`, { mode: 0o600, flag: 'wx', flush: true });
  }

  archiveKey(suffix: string): Promise<void> {
    return rename(this.location, `${this.location}.${suffix}`);
  }
}
