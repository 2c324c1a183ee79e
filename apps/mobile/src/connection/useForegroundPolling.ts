import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `onPoll` after each `intervalMs` in the foreground, and on each return to it. */
export function useForegroundPolling(onPoll: () => Promise<void>, intervalMs: number): void {
  useEffect(() => {
    let isPolling = false;

    function pollIfIdle(): void {
      if (isPolling || AppState.currentState === 'background') return;
      isPolling = true;
      void onPoll().finally(() => {
        isPolling = false;
      });
    }

    const timer = setInterval(pollIfIdle, intervalMs);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') pollIfIdle();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [onPoll, intervalMs]);
}
