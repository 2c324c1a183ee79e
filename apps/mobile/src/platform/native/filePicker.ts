import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import { launchImageLibrary } from 'react-native-image-picker';
import type { FileKind, FilePicker, PickedFile } from '../files.ts';
import { moveFileToCache } from './fileStore.ts';
import { hasErrorCode } from './hasErrorCode.ts';
import { waitForModalDismissal } from './waitForModalDismissal.ts';

const FILE_TYPES_BY_KIND: Record<FileKind, string[]> = {
  // Some document providers report a CSV file as plain text.
  csv: [types.csv, types.plainText].flat(),
  json: [types.json],
  pdf: [types.pdf],
  image: [types.images],
};

async function createPickedFile(fileUri: string, name: string): Promise<PickedFile> {
  const path = await moveFileToCache(fileUri);
  const { size } = await FileSystem.stat(path);
  return { path, name, sizeBytes: size };
}

/** Returns the `file://` URI of a copy, since only the picker can read a provider's URI. */
async function copyDocument(uri: string, fileName: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    // A cloud provider's display name can contain a path separator.
    files: [{ uri, fileName: fileName.replaceAll('/', '-') }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  return copy.localUri;
}

export const filePicker: FilePicker = {
  async pickFile(kinds) {
    await waitForModalDismissal();
    try {
      const [{ uri, name }] = await pick({
        type: kinds.flatMap((kind) => FILE_TYPES_BY_KIND[kind]),
      });
      const fileName = name ?? 'Document';
      return await createPickedFile(await copyDocument(uri, fileName), fileName);
    } catch (error) {
      if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) return null;
      throw error;
    }
  },

  async pickPhoto(maxSizePixels) {
    await waitForModalDismissal();
    const response = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: maxSizePixels,
      maxHeight: maxSizePixels,
      // Without these two options, the library can return HEIC bytes labelled as JPEG.
      quality: 0.8,
      assetRepresentationMode: 'compatible',
      // Android returns other formats unconverted.
      restrictMimeTypes: ['image/jpeg', 'image/png', 'image/heic', 'image/heif'],
    });
    if (response.didCancel) return null;
    const asset = response.assets?.[0];
    if (asset?.uri === undefined) {
      throw new Error(`launchImageLibrary returned no photo: errorCode=${response.errorCode}`);
    }
    return createPickedFile(asset.uri, asset.fileName ?? 'Photo');
  },
};
