import {
  CommonActions,
  StackActions,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { DetailNavigationContext, type DetailRoute } from '../navigation/useDetailNavigation.ts';
import { TabStateContext } from '../navigation/useTabState.ts';
import { IsInDetailPaneContext, useWindowLayout } from '../ui/layout.ts';
import { createThemedStyles } from '../ui/theme.ts';
import { Sidebar } from './Sidebar.tsx';
import { TabBarLayout } from './TabBarLayout.tsx';
import type { TabName } from './tabs.ts';

interface TabStackLayoutProps {
  tabName: TabName;
  /** The list pane, or null when the tab is not split. */
  list: ReactElement | null;
  stackState: NavigationState;
  stackNavigation: NavigationHelpers<ParamListBase>;
  children: ReactNode;
}

/** Makes `route` the only detail screen. A screen that already shows it stays mounted. */
function createOpenDetailAction(state: NavigationState, route: DetailRoute): CommonActions.Action {
  const [rootRoute, detailRoute] = state.routes;
  const isOpen = detailRoute?.name === route.name && isEqual(detailRoute.params, route.params);
  return CommonActions.reset({
    index: 1,
    routes: [
      { name: 'TabRoot', key: rootRoute?.key },
      isOpen ? { ...route, key: detailRoute.key } : route,
    ],
  });
}

/** Places the sidebar or tab bar and the list pane around a tab's stack on a wide window. */
export function TabStackLayout({
  tabName,
  list,
  stackState,
  stackNavigation,
  children,
}: TabStackLayoutProps): ReactElement {
  const styles = useStyles();
  const { isSplit, hasSidebar } = useWindowLayout();
  const [tabState] = useState(() => new Map<string, unknown>());
  const selectedRoute = list ? (stackState.routes[1] as DetailRoute | undefined) : undefined;
  const openDetail = useCallback(
    (route: DetailRoute) =>
      stackNavigation.dispatch((state) => createOpenDetailAction(state, route)),
    [stackNavigation],
  );
  const hasOpenDetail = useCallback(() => stackNavigation.getState().index > 0, [stackNavigation]);
  const closeDetail = useCallback(() => {
    if (hasOpenDetail()) stackNavigation.dispatch(StackActions.popToTop());
  }, [hasOpenDetail, stackNavigation]);
  const detailNavigation = useMemo(
    () => ({ tabName, openDetail, closeDetail, hasOpenDetail, selectedRoute }),
    [tabName, openDetail, closeDetail, hasOpenDetail, selectedRoute],
  );

  return (
    <DetailNavigationContext value={detailNavigation}>
      <TabStateContext value={tabState}>
        <TabBarLayout tabName={tabName} isTabBarVisible={isSplit && !hasSidebar}>
          <View style={styles.panes}>
            {hasSidebar && <Sidebar tabName={tabName} />}
            {list && <View style={styles.listPane}>{list}</View>}
            <View style={styles.detailPane}>
              <IsInDetailPaneContext value={list !== null}>{children}</IsInDetailPaneContext>
            </View>
          </View>
        </TabBarLayout>
      </TabStateContext>
    </DetailNavigationContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: 376, borderRightWidth: 1, borderRightColor: colors.separator },
  detailPane: { flex: 1 },
}));
