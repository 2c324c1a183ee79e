import type { FileKind, FilePicker, PickedFile, ShareSheet } from '../../src/platform/files.ts';
import { bridgeFileStore } from './bridgeClient.ts';

const EXTENSIONS_BY_KIND: Record<FileKind, string> = {
  csv: '.csv,.tsv,.txt',
  json: '.json',
  pdf: '.pdf',
  image: '.png,.jpg,.jpeg',
};

async function pickFile(kinds: FileKind[]): Promise<PickedFile | null> {
  const accept = kinds.map((kind) => EXTENSIONS_BY_KIND[kind]).join(',');
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  const path = bridgeFileStore.getCachePath(crypto.randomUUID());
  await bridgeFileStore.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
  return { path, name: file.name, sizeBytes: file.size };
}

function downloadBlob(blob: Blob, fileName: string): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
}

export const browserFilePicker: FilePicker = { pickFile, pickPhoto: () => pickFile(['image']) };

/** Downloads what the phone would share. */
export const browserShareSheet: ShareSheet = {
  shareText(text) {
    downloadBlob(new Blob([text]), 'shared.txt');
    return Promise.resolve();
  },
  async shareFiles(paths) {
    for (const path of paths) {
      downloadBlob(await (await fetch(bridgeFileStore.getFileUri(path))).blob(), path);
    }
  },
};
