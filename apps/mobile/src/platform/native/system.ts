import NativeClipboard from '@react-native-clipboard/clipboard';
import NativeScreenCapture from '@shop/native/NativeScreenCapture';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { trigger as triggerHapticFeedback } from 'react-native-haptic-feedback';
import { getCurrencies, getTimeZone } from 'react-native-localize';
import type { Clipboard, DeviceInfo, Haptics, SystemServices } from '../system.ts';

const LOCAL_NETWORK_PERMISSION_API_LEVEL = 37;

const FEEDBACK_TYPE_BY_KIND = {
  success: 'notificationSuccess',
  error: 'notificationError',
  selection: 'selection',
} as const;

export const clipboard: Clipboard = {
  readText: () => NativeClipboard.getString(),
  writeText: (text) => NativeClipboard.setString(text),
};

export const haptics: Haptics = {
  playFeedback: (kind) => triggerHapticFeedback(FEEDBACK_TYPE_BY_KIND[kind]),
};

export const system: SystemServices = {
  openAppSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  async requestLocalNetworkAccess() {
    // iOS prompts on the first connection, and has no API that reports the answer.
    if (Platform.OS !== 'android') return true;
    if (Platform.Version < LOCAL_NETWORK_PERMISSION_API_LEVEL) return true;
    const { PERMISSIONS, RESULTS } = PermissionsAndroid;
    return (await PermissionsAndroid.request(PERMISSIONS.ACCESS_LOCAL_NETWORK)) === RESULTS.GRANTED;
  },
  setScreenCaptureBlocked: (isBlocked) => NativeScreenCapture.setCaptureBlocked(isBlocked),
};

function getDeviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function getDeviceInfo(): DeviceInfo {
  return { name: getDeviceName(), currency: getCurrencies()[0] ?? null, timeZone: getTimeZone() };
}
