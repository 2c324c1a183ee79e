import { createPickedFile } from './createTestPlatformServices.tsx';
import { openTab, pressButton, pressSheetButton } from './owner.ts';

export async function openImportMenu() {
  await openTab('Products');
  await pressButton('Import a price list');
}

/** Presses the import menu's entry `sourceName`, and picks a file with these bytes. */
export async function importFile(services, sourceName: RegExp, bytes: Uint8Array) {
  const file = await createPickedFile(services, 'prices', bytes);
  services.filePicker.pickFile.mockResolvedValue(file);
  services.filePicker.pickPhoto.mockResolvedValue(file);
  await openImportMenu();
  await pressSheetButton(sourceName);
}

export function importCsv(services, text: string) {
  return importFile(services, /CSV or JSON file/, new TextEncoder().encode(text));
}
