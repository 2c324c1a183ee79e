import { lazy, Suspense, type ReactElement } from 'react';
import { ToastHost } from '../../ui/toast/ToastHost.tsx';
import { WalletSkeleton } from './WalletSkeleton.tsx';

// viem is large, so nothing that the app loads at start may import the navigator's modules.
const WalletNavigator = lazy(async () => ({
  default: (await import('./WalletNavigator.tsx')).WalletNavigator,
}));

export function WalletScreen(): ReactElement {
  return (
    <Suspense fallback={<WalletSkeleton />}>
      <WalletNavigator />
      <ToastHost />
    </Suspense>
  );
}
