import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` when it appears or changes. iOS ignores `aria-live`, which does so on Android. */
export function useVoiceOverAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
