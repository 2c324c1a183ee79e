import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `onPoll` after each `intervalMs` in the foreground, and on each return to it. */
export function useForegroundPolling(onPoll: () => Promise<void>, intervalMs: number): void {
  useEffect(() => {
    let isPolling = false;

    function startPoll(): void {
      isPolling = true;
      void onPoll().finally(() => {
        isPolling = false;
      });
    }

    const timer = setInterval(() => {
      if (!isPolling && AppState.currentState !== 'background') startPoll();
    }, intervalMs);
    const subscription = AppState.addEventListener('change', (state) => {
      // A poll that was suspended with the app will fail, so it must not suppress this one.
      if (state === 'active') startPoll();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [onPoll, intervalMs]);
}
