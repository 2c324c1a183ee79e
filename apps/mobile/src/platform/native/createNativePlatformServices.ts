import AsyncStorage from '@react-native-async-storage/async-storage';
import NativePinnedHttps from '@shop/native/NativePinnedHttps';
import NativeTextRecognizer from '@shop/native/NativeTextRecognizer';
import { TurboModuleRegistry } from 'react-native';
import type { PlatformServices } from '../PlatformServices.ts';
import { camera } from './camera.tsx';
import { createAppleLanguageModel, type AppleLlmModule } from './createAppleLanguageModel.ts';
import { createNativeTransport } from './createNativeTransport.ts';
import { filePicker } from './filePicker.ts';
import { fileStore } from './fileStore.ts';
import { imageResizer } from './imageResizer.ts';
import { NativePhraseKeychain, tokenKeychain } from './keychains.ts';
import { NativeDatePicker } from './NativeDatePicker.tsx';
import { pdfRenderer } from './pdfRenderer.ts';
import { shareSheet } from './shareSheet.ts';
import { clipboard, getDeviceInfo, haptics, system } from './system.ts';

export function createNativePlatformServices(): PlatformServices {
  // The index of @react-native-ai/apple throws on Android, where this lookup returns null.
  const appleLlm = TurboModuleRegistry.get<AppleLlmModule>('NativeAppleLLM');
  return {
    transport: createNativeTransport(NativePinnedHttps),
    settingsStore: AsyncStorage,
    tokenKeychain,
    phraseKeychain: new NativePhraseKeychain(),
    fileStore,
    filePicker,
    imageResizer,
    shareSheet,
    camera,
    DatePicker: NativeDatePicker,
    clipboard,
    haptics,
    system,
    deviceInfo: getDeviceInfo(),
    pdfRenderer,
    textRecognizer: NativeTextRecognizer ?? null,
    languageModel: appleLlm ? createAppleLanguageModel(appleLlm) : null,
  };
}
