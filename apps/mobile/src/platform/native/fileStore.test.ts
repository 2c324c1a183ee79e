import { FileSystem } from 'react-native-file-access';
import { fileStore, moveFileToCache } from './fileStore.ts';

jest.mock('react-native-file-access', () =>
  jest.requireActual('react-native-file-access/jest/mock'),
);

beforeEach(() => {
  FileSystem.filesystem.clear();
  jest.clearAllMocks();
});

test('reads back every byte value', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  const path = fileStore.getCachePath('bytes.bin');

  await fileStore.writeBytes(path, bytes);

  expect(await fileStore.readBytes(path)).toEqual(bytes);
});

test('escapes reserved characters in a file URI', () => {
  expect(fileStore.getFileUri('/cache/Café #1 50%?.pdf')).toBe(
    'file:///cache/Caf%C3%A9%20%231%2050%25%3F.pdf',
  );
});

test('does not unlink a missing file', async () => {
  await fileStore.deleteFile('/cache/missing.pdf');

  expect(FileSystem.unlink).not.toHaveBeenCalled();
});

test('clears the files of the cache and keeps its directories', async () => {
  // The library's mock lacks this method.
  FileSystem.statDir = async () => [
    { path: '/cache/photo.jpg', type: 'file' },
    { path: '/cache/http-cache', type: 'directory' },
  ];
  FileSystem.filesystem.set('/cache/photo.jpg', '').set('/cache/http-cache', '');

  await fileStore.clearCache();

  expect([...FileSystem.filesystem.keys()]).toEqual(['/cache/http-cache']);
});

test('keeps the extension of a file that it moves to the cache', async () => {
  FileSystem.filesystem.set('file:///tmp/com.camera/capture.jpg', '');

  const path = await moveFileToCache('file:///tmp/com.camera/capture.jpg');

  expect(path).toMatch(/^\/mock\/CacheDir\/[\w-]+\.jpg$/);
});
