import { memoize } from 'es-toolkit/function';
import { proxy, useSnapshot } from 'valtio';
import type { OnDeviceLanguageModel, TextRecognizer } from '../../platform/onDeviceAi.ts';
import type { KeyValueStore } from '../../platform/storage.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';

const SETTING_KEY = 'onDeviceAi';

export interface OnDeviceAi {
  /** False when the device has neither capability. */
  isSupported: boolean;
  /** The Settings toggle. It is on by default, and reads as off until it has loaded. */
  isEnabled: boolean;
  setIsEnabled: (isEnabled: boolean) => Promise<void>;
  /** Null when the device lacks it or the toggle is off. */
  textRecognizer: TextRecognizer | null;
  /** Null when the device lacks it or the toggle is off. */
  languageModel: OnDeviceLanguageModel | null;
}

/** Every screen that uses the same `settingsStore` shares one state, which is loaded once. */
const getToggleState = memoize((settingsStore: KeyValueStore) => {
  const state = proxy({ isEnabled: false });
  void settingsStore.getItem(SETTING_KEY).then((value) => {
    state.isEnabled = value !== 'false';
  });
  return state;
});

export function useOnDeviceAi(): OnDeviceAi {
  const { settingsStore, textRecognizer, languageModel } = usePlatformServices();
  const toggleState = getToggleState(settingsStore);
  const { isEnabled } = useSnapshot(toggleState);
  const availableModel = languageModel?.isAvailable() ? languageModel : null;
  return {
    isSupported: textRecognizer !== null || availableModel !== null,
    isEnabled,
    async setIsEnabled(value) {
      await settingsStore.setItem(SETTING_KEY, String(value));
      toggleState.isEnabled = value;
    },
    textRecognizer: isEnabled ? textRecognizer : null,
    languageModel: isEnabled ? availableModel : null,
  };
}
