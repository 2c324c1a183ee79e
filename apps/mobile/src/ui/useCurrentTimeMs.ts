import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Renders the caller again each minute, so that a label such as "Today" follows the date. */
export function useCurrentTimeMs(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
