import type { Transport } from '@shop/client';
import type { Camera } from './Camera.ts';
import type { DatePicker } from './DatePicker.ts';
import type { FilePicker, FileStore, ImageResizer, ShareSheet } from './files.ts';
import type { OnDeviceLanguageModel, PdfRenderer, TextRecognizer } from './onDeviceAi.ts';
import type { KeyValueStore, PhraseKeychain, TokenKeychain } from './storage.ts';
import type { Clipboard, DeviceInfo, Haptics, SystemServices } from './system.ts';

/** Everything the app needs from the device. An entry point builds it and hands it to `App`. */
export interface PlatformServices {
  transport: Transport;
  settingsStore: KeyValueStore;
  tokenKeychain: TokenKeychain;
  phraseKeychain: PhraseKeychain;
  fileStore: FileStore;
  filePicker: FilePicker;
  imageResizer: ImageResizer;
  shareSheet: ShareSheet;
  camera: Camera;
  DatePicker: DatePicker;
  clipboard: Clipboard;
  haptics: Haptics;
  system: SystemServices;
  deviceInfo: DeviceInfo;
  pdfRenderer: PdfRenderer | null;
  /** Null on a platform without on-device text recognition. */
  textRecognizer: TextRecognizer | null;
  /** Null on a platform without an on-device language model. */
  languageModel: OnDeviceLanguageModel | null;
}
