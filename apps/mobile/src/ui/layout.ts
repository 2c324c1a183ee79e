import { createContext, useEffect, useSyncExternalStore } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';
import { proxy, subscribe } from 'valtio';

export const MAX_CONTENT_WIDTH = { form: 600, page: 720, dashboard: 1080 } as const;
export type ContentWidth = keyof typeof MAX_CONTENT_WIDTH;

interface WindowLayout {
  /** List and detail are side by side. */
  isSplit: boolean;
  hasSidebar: boolean;
}

export function getWindowLayout(width: number): WindowLayout {
  return { isSplit: width >= 768, hasSidebar: width >= 1024 };
}

/** True in a tablet's detail pane, where the tab's list is visible too. */
export const IsInDetailPaneContext = createContext(false);

/** The window width at which each active `useWindowLayoutLock` was mounted. */
const lockedWidths = proxy<number[]>([]);

function subscribeToLocks(onChange: () => void): () => void {
  return subscribe(lockedWidths, onChange);
}

export function useWindowLayout(): WindowLayout {
  const { width } = useWindowDimensions();
  const lockedWidth = useSyncExternalStore(subscribeToLocks, () => lockedWidths[0] ?? width);
  const { isSplit } = getWindowLayout(lockedWidth);
  return { isSplit, hasSidebar: isSplit && getWindowLayout(width).hasSidebar };
}

/**
 * Keeps `isSplit` unchanged until the caller unmounts. A rotation that changes it remounts lists
 * and header buttons, which would close a sheet of theirs and lose its typed text.
 */
export function useWindowLayoutLock(): void {
  useEffect(() => {
    lockedWidths.push(Dimensions.get('window').width);
    return () => void lockedWidths.pop();
  }, []);
}

/** True at text sizes where a row's trailing content no longer fits beside its title. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.4;
}

/** True on the smallest phones, where a row has no room for both a picture and a badge. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < 360;
}

/** True when few lines of text fit, so that an illustration would push the content out of view. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < 600;
}
