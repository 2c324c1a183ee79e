import { withTimeout } from 'es-toolkit';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Camera as CameraKitView, CameraType, type CameraApi } from 'react-native-camera-kit';
import { check, PERMISSIONS, request, type PermissionStatus } from 'react-native-permissions';
import type { Camera, CameraPermission, CaptureViewProps, QrScannerViewProps } from '../Camera.ts';
import { fileStore, moveFileToCache } from './fileStore.ts';
import { imageResizer } from './imageResizer.ts';

const CAPTURE_TIMEOUT_MS = 10_000;
const SCAN_INTERVAL_MS = 250;
// About 220 dpi on A4. At the camera's full size, a few pages exceed a document's 20 MB limit.
const MAX_PHOTO_SIZE_PIXELS = 2560;

const PERMISSION_NAME = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'unavailable',
};

function QrScannerView({ onScan }: QrScannerViewProps): ReactElement {
  return (
    <CameraKitView
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanBarcode
      allowedBarcodeTypes={['qr']}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      onReadCode={(event) => onScan(event.nativeEvent.codeStringValue)}
    />
  );
}

function CaptureView({ ref }: CaptureViewProps): ReactElement {
  const cameraRef = useRef<CameraApi>(null);
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const cameraApi = cameraRef.current;
      if (!cameraApi) throw new Error('capturePhoto was called while CaptureView is unmounted');
      // `capture` never settles when the camera is not ready.
      const photo = await withTimeout(() => cameraApi.capture(), CAPTURE_TIMEOUT_MS);
      const originalPath = await moveFileToCache(photo.uri);
      return imageResizer
        .resizeImage(originalPath, MAX_PHOTO_SIZE_PIXELS)
        .finally(() => fileStore.deleteFile(originalPath));
    },
  }));
  return (
    <CameraKitView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode="contain"
    />
  );
}

export const camera: Camera = {
  requestPermission: async () => PERMISSION_BY_STATUS[await request(PERMISSION_NAME)],
  checkPermission: async () => PERMISSION_BY_STATUS[await check(PERMISSION_NAME)],
  QrScannerView,
  CaptureView,
};
