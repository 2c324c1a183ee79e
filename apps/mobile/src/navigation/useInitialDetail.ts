import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useWindowLayout } from '../ui/layout.ts';
import { useDetailNavigation, type DetailRoute } from './useDetailNavigation.ts';

/**
 * Opens `route` in a tablet's empty detail pane, once. Pass undefined until the list has a row.
 * A pane that the owner closes afterwards stays empty.
 */
export function useInitialDetail(route: DetailRoute | undefined): void {
  const { openDetail, hasOpenDetail } = useDetailNavigation();
  const isFocused = useIsFocused();
  const { isSplit } = useWindowLayout();
  const isApplied = useRef(false);
  useEffect(() => {
    if (isApplied.current || !isFocused || !isSplit || !route) return;
    isApplied.current = true;
    if (!hasOpenDetail()) openDetail(route);
  }, [isFocused, isSplit, route, hasOpenDetail, openDetail]);
}
