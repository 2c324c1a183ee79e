import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useSnapshot } from 'valtio';
import type { ShopSession } from '../connection/createShopSession.ts';
import { SessionContext, useSessionManager } from '../connection/sessionContext.ts';
import { CertificateMismatchScreen } from '../features/pairing/CertificateMismatchScreen.tsx';
import { PairingScannerScreen } from '../features/pairing/PairingScannerScreen.tsx';
import { PairingScreen } from '../features/pairing/PairingScreen.tsx';
import { WalletScreen } from '../features/wallet/WalletScreen.tsx';
import type { RootStackParamList } from '../navigation/routes.ts';
import { Button } from '../ui/Button.tsx';
import { ScreenHeader } from '../ui/ScreenHeader.tsx';
import { useColors } from '../ui/theme.ts';
import { ScreenErrorBoundary } from './ScreenErrorBoundary.tsx';
import { TabNavigator } from './TabNavigator.tsx';
import { useFirstRoute } from './useFirstRoute.ts';

const Stack = createNativeStackNavigator<RootStackParamList>();

function useNavigationTheme(): Theme {
  const { background, surface, text, accent, separator } = useColors();
  return {
    ...DefaultTheme,
    dark: useColorScheme() === 'dark',
    colors: {
      ...DefaultTheme.colors,
      background,
      text,
      card: surface,
      primary: accent,
      border: separator,
    },
  };
}

export function RootNavigator(): ReactElement | null {
  const { isRestoring, session } = useSnapshot(useSessionManager().state);
  const navigation = useNavigationContainerRef();
  const firstRouteName = useFirstRoute(navigation);
  const theme = useNavigationTheme();
  if (isRestoring) return null;

  return (
    // The session is a valtio ref, which a snapshot returns unchanged.
    <SessionContext value={session as ShopSession | null}>
      <NavigationContainer ref={navigation} theme={theme}>
        <Stack.Navigator
          initialRouteName={firstRouteName}
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) => (
            <ScreenErrorBoundary
              fallbackHeader={route.name !== firstRouteName && <ScreenHeader title="" />}
              fallbackButton={
                route.name === 'Tabs' && (
                  <Button
                    label="Open wallet"
                    variant="secondary"
                    onPress={() => navigation.navigate('Wallet')}
                  />
                )
              }
            >
              {children}
            </ScreenErrorBoundary>
          )}
        >
          {firstRouteName === 'Tabs' && (
            <Stack.Screen
              name="Tabs"
              navigationKey={session?.link.pairedAt}
              component={TabNavigator}
            />
          )}
          {firstRouteName === 'CertificateMismatch' && (
            <Stack.Screen name="CertificateMismatch" component={CertificateMismatchScreen} />
          )}
          <Stack.Screen name="Pairing" component={PairingScreen} />
          <Stack.Screen name="PairingScanner" component={PairingScannerScreen} />
          <Stack.Screen
            name="Wallet"
            component={WalletScreen}
            options={({ route }) => ({
              presentation: route.params?.isModal ? 'fullScreenModal' : 'card',
            })}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </SessionContext>
  );
}
