import { existsSync, mkdtempSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileStore } from '../../src/platform/files.ts';

/** The app's cache in a temporary directory of this computer. */
export class NodeFileStore implements FileStore {
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'shop-app-cache-'));

  getCachePath(fileName: string): string {
    return path.join(this.directory, encodeURIComponent(fileName));
  }

  getFileUri(filePath: string): string {
    return pathToFileURL(filePath).href;
  }

  hasFile(filePath: string): Promise<boolean> {
    return Promise.resolve(existsSync(filePath));
  }

  async readBytes(filePath: string): Promise<Uint8Array> {
    return new Uint8Array(await readFile(filePath));
  }

  writeBytes(filePath: string, bytes: Uint8Array): Promise<void> {
    return writeFile(filePath, bytes);
  }

  deleteFile(filePath: string): Promise<void> {
    return rm(filePath, { force: true });
  }

  async clearCache(): Promise<void> {
    const fileNames = await readdir(this.directory);
    await Promise.all(
      fileNames.map((fileName) => this.deleteFile(path.join(this.directory, fileName))),
    );
  }

  deleteDirectory(): Promise<void> {
    return rm(this.directory, { recursive: true, force: true, maxRetries: 3 });
  }
}
