import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { proxy, useSnapshot } from 'valtio';
import type { ConnectionState } from '../connection/createShopSession.ts';
import { useSessionManager } from '../connection/sessionContext.ts';

type FirstRouteName = 'Tabs' | 'CertificateMismatch' | 'Pairing' | 'Wallet';

const UNPAIRED_CONNECTION = proxy<ConnectionState>({ status: 'offline', lastResponseAt: null });

/**
 * Returns the route that the pairing state puts at the bottom of the root stack, and resets the
 * stack when that changes. An open wallet stays mounted, since it may show a phrase or a send.
 */
export function useFirstRoute(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
): FirstRouteName {
  const { session, isWalletOnly } = useSnapshot(useSessionManager().state);
  const { status } = useSnapshot(session?.connection ?? UNPAIRED_CONNECTION);
  const pairedName = status === 'pin_mismatch' ? 'CertificateMismatch' : 'Tabs';
  const unpairedName = isWalletOnly ? 'Wallet' : 'Pairing';
  const name = session ? pairedName : unpairedName;

  useEffect(() => {
    const state = navigation.isReady() && navigation.getRootState();
    if (!state || state.routes[0]?.name === name) return;
    const openWalletRoutes = state.routes.slice(-1).filter((route) => route.name === 'Wallet');
    navigation.dispatch(
      CommonActions.reset({
        ...state,
        index: openWalletRoutes.length,
        routes: [{ name }, ...openWalletRoutes],
      }),
    );
  }, [navigation, name, session]);

  return name;
}
