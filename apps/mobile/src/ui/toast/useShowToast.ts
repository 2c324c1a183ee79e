import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { useToastStore, type Toast } from './toastStore.ts';

/** Returns a function that reports an outcome with a toast, a haptic and an announcement. */
export function useShowToast(): (kind: Toast['kind'], message: string) => void {
  const store = useToastStore();
  const { haptics } = usePlatformServices();
  return useCallback(
    (kind, message) => {
      store.toast = { kind, message };
      haptics.playFeedback(kind);
      AccessibilityInfo.announceForAccessibility(message);
    },
    [store, haptics],
  );
}
