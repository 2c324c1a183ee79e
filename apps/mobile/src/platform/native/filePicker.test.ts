import { NativeModules, TurboModuleRegistry } from 'react-native';
import { FileSystem } from 'react-native-file-access';

jest.mock('react-native-file-access', () =>
  jest.requireActual('react-native-file-access/jest/mock'),
);

const fakeDocumentPicker = { pick: jest.fn(), keepLocalCopy: jest.fn() };
const fakeImagePicker = { launchImageLibrary: jest.fn() };

// Both libraries look up their native modules while they are loaded.
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce(fakeDocumentPicker);
NativeModules.ImagePicker = fakeImagePicker;
const { filePicker } = jest.requireActual('./filePicker.ts');

function setDocumentCopyResult(result) {
  fakeDocumentPicker.pick.mockResolvedValue([{ uri: 'content://drive/1', name: 'Prices 1/2.csv' }]);
  fakeDocumentPicker.keepLocalCopy.mockResolvedValue([result]);
}

function setPhotoResponse(response) {
  fakeImagePicker.launchImageLibrary.mockImplementation((_options, callback) => callback(response));
}

test('returns a cached copy of the picked document under its display name', async () => {
  FileSystem.filesystem.set('file:///copy.csv', 'Oil,12.50');
  setDocumentCopyResult({ status: 'success', localUri: 'file:///copy.csv' });

  expect(await filePicker.pickFile(['csv'])).toEqual({
    path: expect.stringMatching(/^\/mock\/CacheDir\//),
    name: 'Prices 1/2.csv',
    sizeBytes: 9,
  });
});

test('rejects when the picked document cannot be copied', async () => {
  setDocumentCopyResult({ status: 'error', copyError: 'No space left' });

  await expect(filePicker.pickFile(['csv'])).rejects.toThrow('keepLocalCopy failed: No space left');
});

test('returns null when the document picker is cancelled', async () => {
  fakeDocumentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFile(['pdf'])).toBeNull();
});

test('returns null when the photo picker is cancelled', async () => {
  setPhotoResponse({ didCancel: true });

  expect(await filePicker.pickPhoto(1280)).toBeNull();
});

test('rejects when the photo picker reports an error', async () => {
  setPhotoResponse({ errorCode: 'others' });

  await expect(filePicker.pickPhoto(1280)).rejects.toThrow('errorCode=others');
});
