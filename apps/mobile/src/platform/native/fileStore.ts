import { fromByteArray, toByteArray } from 'base64-js';
import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as createUuid } from 'uuid';
import type { FileStore } from '../files.ts';

export const fileStore: FileStore = {
  getCachePath: (fileName) => `${Dirs.CacheDir}/${fileName}`,
  getFileUri: (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`,
  hasFile: (path) => FileSystem.exists(path),
  readBytes: async (path) => toByteArray(await FileSystem.readFile(path, 'base64')),
  writeBytes: (path, bytes) => FileSystem.writeFile(path, fromByteArray(bytes), 'base64'),
  async deleteFile(path) {
    if (await FileSystem.exists(path)) await FileSystem.unlink(path);
  },
  async clearCache() {
    const entries = await FileSystem.statDir(Dirs.CacheDir);
    // The subdirectories belong to the system and to libraries.
    const files = entries.filter((entry) => entry.type === 'file');
    await Promise.all(files.map((file) => fileStore.deleteFile(file.path)));
  },
};

/**
 * Moves a file from a library's own directory to where `clearCache` finds it, and returns its path.
 * The extension is kept, because `<Image>` on iOS appends `.png` to a path that has none.
 */
export async function moveFileToCache(fileUri: string): Promise<string> {
  const extension = /\.\w+$/.exec(fileUri)?.[0] ?? '';
  const path = fileStore.getCachePath(createUuid() + extension);
  await FileSystem.mv(fileUri, path);
  return path;
}
