import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useRefreshQueries, useSessionManager } from '../connection/sessionContext.ts';
import { useForegroundPolling } from '../connection/useForegroundPolling.ts';
import { HomeScreen } from '../features/home/HomeScreen.tsx';
import { InboxScreen } from '../features/inbox/InboxScreen.tsx';
import { OrdersScreen } from '../features/orders/OrdersScreen.tsx';
import { ProductsScreen } from '../features/products/ProductsScreen.tsx';
import { ShopScreen } from '../features/shop/ShopScreen.tsx';
import type { TabParamList } from '../navigation/routes.ts';
import { TabStack } from './TabStack.tsx';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useForegroundPolling(useRefreshQueries(), useSessionManager().config.pollIntervalMs);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      // `TabStack` draws the tab bar, so that on a phone a pushed screen slides over it.
      tabBar={() => null}
    >
      <Tab.Screen name="Home">{() => <TabStack tabName="Home" list={<HomeScreen />} />}</Tab.Screen>
      <Tab.Screen name="Orders">
        {(props) => <TabStack tabName="Orders" list={<OrdersScreen {...props} />} />}
      </Tab.Screen>
      <Tab.Screen name="Products">
        {() => <TabStack tabName="Products" list={<ProductsScreen />} />}
      </Tab.Screen>
      <Tab.Screen name="Inbox">
        {(props) => <TabStack tabName="Inbox" list={<InboxScreen {...props} />} />}
      </Tab.Screen>
      <Tab.Screen name="Shop">{() => <TabStack tabName="Shop" list={<ShopScreen />} />}</Tab.Screen>
    </Tab.Navigator>
  );
}
