import { createPinnedTransport } from '@shop/client/node';
import { useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';
import { FakeKeychain } from '../dev/fakes/FakeKeychain.ts';
import { InMemoryKeyValueStore } from '../dev/fakes/InMemoryKeyValueStore.ts';
import { createNodePdfRenderer } from '../dev/host/createNodePdfRenderer.ts';
import { NodeFileStore } from '../dev/host/NodeFileStore.ts';
import { nodeTextRecognizer } from '../dev/host/nodeTextRecognizer.ts';
import { addCleanup } from './cleanups.ts';
import { writeJpegFile } from './writeJpegFile.ts';

function createFakeCamera() {
  const capturePhoto = jest.fn();
  return {
    requestPermission: jest.fn(async () => 'granted'),
    checkPermission: jest.fn(async () => 'granted'),
    capturePhoto,
    QrScannerView: ({ onScan }) => <View testID="qr-scanner" onScan={onScan} />,
    CaptureView({ ref }) {
      useImperativeHandle(ref, () => ({ capturePhoto }));
      return null;
    },
  };
}

function FakeDatePicker({ label, isoDate, onChange }) {
  return <TextInput aria-label={label} value={isoDate} onChangeText={onChange} />;
}

/** Real pinned HTTPS and real files; every other device service is in memory or a `jest.fn`. */
export function createTestPlatformServices() {
  const keychain = new FakeKeychain(new InMemoryKeyValueStore());
  const fileStore = new NodeFileStore();
  addCleanup(() => fileStore.deleteDirectory());
  return {
    transport: { sendRequest: jest.fn(createPinnedTransport().sendRequest) },
    settingsStore: new InMemoryKeyValueStore(),
    tokenKeychain: keychain,
    phraseKeychain: keychain,
    fileStore,
    filePicker: { pickFile: jest.fn(async () => null), pickPhoto: jest.fn(async () => null) },
    imageResizer: { resizeImage: jest.fn(() => writeJpegFile(fileStore)) },
    shareSheet: { shareText: jest.fn(async () => {}), shareFiles: jest.fn(async () => {}) },
    camera: createFakeCamera(),
    DatePicker: FakeDatePicker,
    clipboard: { readText: jest.fn(async () => ''), writeText: jest.fn() },
    haptics: { playFeedback: jest.fn() },
    system: {
      openAppSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      requestLocalNetworkAccess: jest.fn(async () => true),
      setScreenCaptureBlocked: jest.fn(),
    },
    deviceInfo: { name: 'Test phone', currency: 'EUR', timeZone: 'Europe/Berlin' },
    pdfRenderer: createNodePdfRenderer(fileStore),
    textRecognizer: nodeTextRecognizer,
    languageModel: null,
  };
}

/** Writes a file into the app's cache and returns it as a picker would. */
export async function createPickedFile({ fileStore }, name: string, bytes: Uint8Array) {
  const path = fileStore.getCachePath(name);
  await fileStore.writeBytes(path, bytes);
  return { path, name, sizeBytes: bytes.length };
}
