import type { PlatformServices } from '../../src/platform/PlatformServices.ts';
import type { KeyValueStore } from '../../src/platform/storage.ts';
import { FakeKeychain } from '../fakes/FakeKeychain.ts';
import { FakeLanguageModel } from '../fakes/FakeLanguageModel.ts';
import { bridgeFileStore, bridgeTransport } from './bridgeClient.ts';
import { bridgePdfRenderer, bridgeTextRecognizer } from './bridgeRecognition.ts';
import { BrowserDatePicker } from './BrowserDatePicker.tsx';
import { browserFilePicker, browserShareSheet } from './browserFiles.ts';
import { browserImageResizer } from './browserImageResizer.ts';
import { createBrowserCamera } from './createBrowserCamera.tsx';

const localStore: KeyValueStore = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
};

/** `?camera-denied`, `?no-screen-lock` or `?keychain-failure` in the page's address simulates that state. */
export function createBrowserPlatformServices(searchParameters: URLSearchParams): PlatformServices {
  const keychain = new FakeKeychain(localStore);
  keychain.hasScreenLock = !searchParameters.has('no-screen-lock');
  keychain.isPhraseLookupFailing = searchParameters.has('keychain-failure');
  return {
    transport: bridgeTransport,
    settingsStore: localStore,
    tokenKeychain: keychain,
    phraseKeychain: keychain,
    fileStore: bridgeFileStore,
    filePicker: browserFilePicker,
    imageResizer: browserImageResizer,
    shareSheet: browserShareSheet,
    camera: createBrowserCamera(searchParameters.has('camera-denied') ? 'denied' : 'granted'),
    DatePicker: BrowserDatePicker,
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: (text) => void navigator.clipboard.writeText(text),
    },
    haptics: { playFeedback: () => undefined },
    system: {
      openAppSettings: () =>
        Promise.resolve(alert('On a phone, this opens the app’s page in Settings.')),
      openUrl: (url) => Promise.resolve(void open(url, '_blank', 'noopener')),
      requestLocalNetworkAccess: () => Promise.resolve(true),
      setScreenCaptureBlocked: () => undefined,
    },
    deviceInfo: {
      name: 'Browser preview',
      currency: null,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    pdfRenderer: bridgePdfRenderer,
    textRecognizer: bridgeTextRecognizer,
    languageModel: new FakeLanguageModel(),
  };
}
