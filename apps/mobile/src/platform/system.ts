export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): void;
}

export interface Haptics {
  playFeedback(kind: 'success' | 'error' | 'selection'): void;
}

export interface SystemServices {
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Resolves to false when the owner has refused access to the local network. */
  requestLocalNetworkAccess(): Promise<boolean>;
  /** Blocks screenshots and the app switcher's preview where the platform can. */
  setScreenCaptureBlocked(isBlocked: boolean): void;
}

export interface DeviceInfo {
  /** Names this device in the shop's list of paired devices. */
  name: string;
  /** The ISO 4217 code of the device's region, if it has one. */
  currency: string | null;
  /** An IANA time zone name. */
  timeZone: string;
}
