import Share, { type ShareOptions } from 'react-native-share';
import type { ShareSheet } from '../files.ts';
import { fileStore } from './fileStore.ts';
import { waitForModalDismissal } from './waitForModalDismissal.ts';

async function openShareSheet(options: ShareOptions): Promise<void> {
  await waitForModalDismissal();
  await Share.open({ ...options, failOnCancel: false });
}

export const shareSheet: ShareSheet = {
  shareText: (text) => openShareSheet({ message: text }),
  shareFiles(paths, mimeType) {
    const urls = paths.map((path) => fileStore.getFileUri(path));
    // On Android `urls` means ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
    const content = urls.length === 1 ? { url: urls[0] } : { urls };
    return openShareSheet({ ...content, type: mimeType });
  },
};
