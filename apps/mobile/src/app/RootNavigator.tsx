import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useSnapshot } from 'valtio';
import type { ShopSession } from '../connection/createShopSession.ts';
import { SessionContext, useSessionManager } from '../connection/sessionContext.ts';
import { CertificateMismatchScreen } from '../features/pairing/CertificateMismatchScreen.tsx';
import { PairingScannerScreen } from '../features/pairing/PairingScannerScreen.tsx';
import { PairingScreen } from '../features/pairing/PairingScreen.tsx';
import type { RootStackParamList } from '../navigation/routes.ts';
import { useColors } from '../ui/theme.ts';
import { TabNavigator } from './TabNavigator.tsx';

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

/** The first screen that is listed is the one that the app opens on. */
function RootStack({
  shopAccess,
}: {
  shopAccess: 'unpaired' | 'paired' | 'pin_mismatch';
}): ReactElement {
  return (
    <NavigationContainer key={shopAccess} theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {shopAccess === 'paired' && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {shopAccess === 'pin_mismatch' && (
          <Stack.Screen name="CertificateMismatch" component={CertificateMismatchScreen} />
        )}
        <Stack.Screen name="Pairing" component={PairingScreen} />
        <Stack.Screen name="PairingScanner" component={PairingScannerScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function PairedRootStack({ session }: { session: ShopSession }): ReactElement {
  const { status } = useSnapshot(session.connection);
  return (
    <SessionContext value={session}>
      <RootStack shopAccess={status === 'pin_mismatch' ? status : 'paired'} />
    </SessionContext>
  );
}

export function RootNavigator(): ReactElement | null {
  const { isRestoring, session } = useSnapshot(useSessionManager().state);
  if (isRestoring) return null;
  if (!session) return <RootStack shopAccess="unpaired" />;
  // The session is a valtio ref, which a snapshot returns unchanged.
  return <PairedRootStack key={session.link.pairedAt} session={session as ShopSession} />;
}
