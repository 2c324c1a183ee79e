import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ref } from 'valtio';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { useToastStore, type Toast } from './toastStore.ts';

/** Returns a function that reports an outcome with a toast, a haptic and an announcement. */
export function useShowToast(): (kind: Toast['kind'], message: string) => void {
  const store = useToastStore();
  const { haptics } = usePlatformServices();
  return useCallback(
    (kind, message) => {
      // As a ref, a repeated toast is a new value and restarts the timer.
      store.toast = ref({ kind, message });
      haptics.playFeedback(kind);
      AccessibilityInfo.announceForAccessibility(message);
    },
    [store, haptics],
  );
}
