import { useWindowDimensions } from 'react-native';

export const MAX_CONTENT_WIDTH = { form: 600, page: 720, dashboard: 1080 } as const;
export type ContentWidth = keyof typeof MAX_CONTENT_WIDTH;

export interface WindowLayout {
  /** List and detail are side by side. */
  isSplit: boolean;
  hasSidebar: boolean;
}

export function getWindowLayout(width: number): WindowLayout {
  return { isSplit: width >= 768, hasSidebar: width >= 1024 };
}

export function useWindowLayout(): WindowLayout {
  return getWindowLayout(useWindowDimensions().width);
}

/** True at text sizes where a row's trailing content no longer fits beside its title. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.4;
}
