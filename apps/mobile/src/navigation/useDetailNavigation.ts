import { createContext } from 'react';
import { useRequiredContext } from '../ui/useRequiredContext.ts';
import type { DetailParamList, TabParamList } from './routes.ts';

export type DetailRoute = {
  [Name in keyof DetailParamList]: undefined extends DetailParamList[Name]
    ? { name: Name; params?: DetailParamList[Name] }
    : { name: Name; params: DetailParamList[Name] };
}[keyof DetailParamList];

interface DetailNavigation {
  tabName: keyof TabParamList;
  /** Pushes the screen on a phone, and replaces the detail pane on a tablet. */
  openDetail: (route: DetailRoute) => void;
  /** Closes every detail screen of the tab. */
  closeDetail: () => void;
  /** Reads the stack's current state, which can be ahead of the last render. */
  hasOpenDetail: () => boolean;
  /** The route in the detail pane; always undefined on a phone. */
  selectedRoute: DetailRoute | undefined;
}

export const DetailNavigationContext = createContext<DetailNavigation | null>(null);

/** Opens the first detail screen of a tab. Further screens are pushed with `useNavigation`. */
export function useDetailNavigation(): DetailNavigation {
  return useRequiredContext(DetailNavigationContext, 'DetailNavigationContext');
}
