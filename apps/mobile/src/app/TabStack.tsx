import { useNavigationState, type NavigationState } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { pickBy, takeWhile } from 'es-toolkit';
import { useContext, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { IsInDetailPaneContext, useWindowLayout } from '../ui/layout.ts';
import { IsPaneRootContext, LargeHeader, ScreenHeader } from '../ui/ScreenHeader.tsx';
import { DETAIL_SCREENS } from './detailScreens.ts';
import { EmptyDetailPane } from './EmptyDetailPane.tsx';
import { ScreenErrorBoundary } from './ScreenErrorBoundary.tsx';
import { TabBarLayout } from './TabBarLayout.tsx';
import { TABS, type TabName } from './tabs.ts';
import { TabStackLayout } from './TabStackLayout.tsx';

const MIN_TABLET_SIDE = 600;
const EDITOR_SCREENS = pickBy(DETAIL_SCREENS, (screen) => screen.isEditor === true);

const Stack = createNativeStackNavigator();

// Chosen by device instead of by window, because a presentation cannot change while it is shown.
function getEditorOptions(): NativeStackNavigationOptions {
  const { width, height } = Dimensions.get('screen');
  const isPhone = Math.min(width, height) < MIN_TABLET_SIDE;
  return isPhone ? { presentation: 'fullScreenModal', animation: 'slide_from_bottom' } : {};
}

/**
 * iOS shows a screen that is pushed above a modal as a page sheet, where the safe area and keyboard
 * offsets of `Screen` are wrong. Such a screen therefore takes the editor's presentation.
 */
function isAboveEditor({ routes }: NavigationState, routeKey: string): boolean {
  return takeWhile(routes, (route) => route.key !== routeKey).some(
    (route) => route.name in EDITOR_SCREENS,
  );
}

interface DetailScreenLayoutProps {
  routeKey: string;
  children: ReactNode;
}

function DetailScreenLayout({ routeKey, children }: DetailScreenLayoutProps): ReactElement {
  const isInDetailPane = useContext(IsInDetailPaneContext);
  const isFirstDetail = useNavigationState((state) => state.routes[1]?.key === routeKey);
  return (
    <IsPaneRootContext value={isInDetailPane && isFirstDetail}>
      <ScreenErrorBoundary fallbackHeader={<ScreenHeader title="" />}>
        {children}
      </ScreenErrorBoundary>
    </IsPaneRootContext>
  );
}

/**
 * A tab's list and its stack of detail screens. The stack is the same in every layout, so an open
 * editor keeps its text when a tablet rotates.
 */
export function TabStack({
  tabName,
  list,
}: {
  tabName: TabName;
  list: ReactElement;
}): ReactElement {
  const isWide = useWindowLayout().isSplit;
  const isSplit = isWide && TABS[tabName].emptyPaneText !== undefined;
  const editorOptions = getEditorOptions();
  const listScreen = (
    <ScreenErrorBoundary fallbackHeader={<LargeHeader title={tabName} />}>
      {list}
    </ScreenErrorBoundary>
  );

  function renderFirstScreen(): ReactElement {
    if (isSplit) return <EmptyDetailPane tabName={tabName} />;
    return (
      <TabBarLayout tabName={tabName} isTabBarVisible={!isWide}>
        {listScreen}
      </TabBarLayout>
    );
  }

  return (
    <Stack.Navigator
      screenOptions={({ navigation, route }) => ({
        headerShown: false,
        animation: isSplit ? 'fade' : 'default',
        animationDuration: isSplit ? 120 : undefined,
        ...(isAboveEditor(navigation.getState(), route.key) && editorOptions),
      })}
      layout={({ state, navigation, children }) => (
        <TabStackLayout
          tabName={tabName}
          list={isSplit ? listScreen : null}
          stackState={state}
          stackNavigation={navigation}
        >
          {children}
        </TabStackLayout>
      )}
    >
      <Stack.Screen name="TabRoot">{renderFirstScreen}</Stack.Screen>
      {Object.entries(DETAIL_SCREENS).map(([name, { component, isEditor }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={isEditor ? editorOptions : undefined}
          layout={({ route, children }) => (
            <DetailScreenLayout routeKey={route.key}>{children}</DetailScreenLayout>
          )}
        />
      ))}
    </Stack.Navigator>
  );
}
