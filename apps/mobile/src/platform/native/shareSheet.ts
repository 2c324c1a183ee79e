import Share from 'react-native-share';
import type { ShareSheet } from '../files.ts';
import { fileStore } from './fileStore.ts';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareFiles(paths, mimeType) {
    const urls = paths.map((path) => fileStore.getFileUri(path));
    // On Android `urls` means ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
    const content = urls.length === 1 ? { url: urls[0] } : { urls };
    await Share.open({ ...content, type: mimeType, failOnCancel: false });
  },
};
