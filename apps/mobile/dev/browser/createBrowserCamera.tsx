import type { PairingPayload } from '@shop/core/api/pairing';
import { useImperativeHandle, type ReactElement } from 'react';
import type {
  Camera,
  CameraPermission,
  CaptureViewProps,
  QrScannerViewProps,
} from '../../src/platform/Camera.ts';
import { TextButton } from '../../src/ui/TextButton.tsx';
import { fetchBridgeJson } from './bridgeClient.ts';
import { browserFilePicker } from './browserFiles.ts';

function QrScannerView({ onScan }: QrScannerViewProps): ReactElement {
  async function simulateScan(): Promise<void> {
    const payload = await fetchBridgeJson<PairingPayload>('/pairing-payloads', {});
    const text = prompt('Text of the scanned QR', JSON.stringify(payload));
    if (text !== null) onScan(text);
  }
  return (
    <TextButton label="Simulate a scan" color="heroHighlight" onPress={() => void simulateScan()} />
  );
}

/** Asks for an image file in place of taking a photo. */
function CaptureView({ ref }: CaptureViewProps): null {
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const file = await browserFilePicker.pickFile(['image']);
      if (!file) throw new Error('No file was chosen for the simulated photo');
      return file.path;
    },
  }));
  return null;
}

export function createBrowserCamera(permission: CameraPermission): Camera {
  const getPermission = (): Promise<CameraPermission> => Promise.resolve(permission);
  return {
    requestPermission: getPermission,
    checkPermission: getPermission,
    QrScannerView,
    CaptureView,
  };
}
