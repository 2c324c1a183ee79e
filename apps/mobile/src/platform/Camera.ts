import type { ComponentType, Ref } from 'react';

export type CameraPermission = 'granted' | 'denied' | 'unavailable';

export interface QrScannerViewProps {
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
}

export interface CaptureHandle {
  /** Resolves to the cache path of an upright JPEG, and rejects when the camera does not respond. */
  capturePhoto(): Promise<string>;
}

export interface CaptureViewProps {
  ref: Ref<CaptureHandle>;
}

/** Both views fill their parent. */
export interface Camera {
  /** Prompts if the system still allows it. */
  requestPermission(): Promise<CameraPermission>;
  /** Never prompts. */
  checkPermission(): Promise<CameraPermission>;
  QrScannerView: ComponentType<QrScannerViewProps>;
  CaptureView: ComponentType<CaptureViewProps>;
}
