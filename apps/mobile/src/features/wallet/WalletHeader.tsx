import type { ReactElement, ReactNode } from 'react';
import { LargeHeader, ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { useIsWalletOnly } from './useIsWalletOnly.ts';

/** Has no back arrow when the wallet is the app's first screen. */
export function WalletHeader({ children }: { children?: ReactNode }): ReactElement {
  const Header = useIsWalletOnly() ? LargeHeader : ScreenHeader;
  return <Header title="Wallet">{children}</Header>;
}
