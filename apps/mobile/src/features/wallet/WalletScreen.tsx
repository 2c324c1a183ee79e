import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { lazy, Suspense, useCallback, type ReactElement } from 'react';
import type { RootStackParamList } from '../../navigation/routes.ts';
import { WalletSkeleton } from './WalletSkeleton.tsx';

// viem is large, so nothing that the app loads at start may import the navigator's modules.
const WalletNavigator = lazy(async () => ({
  default: (await import('./WalletNavigator.tsx')).WalletNavigator,
}));

/** As a modal it only sets a wallet up, and then returns to the editor that needs one. */
export function WalletScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Wallet'>): ReactElement {
  const closeScreen = useCallback(() => navigation.pop(), [navigation]);
  return (
    <Suspense fallback={<WalletSkeleton />}>
      <WalletNavigator onWalletReady={route.params?.isModal && closeScreen} />
    </Suspense>
  );
}
