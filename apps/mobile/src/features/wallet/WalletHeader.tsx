import type { ReactElement, ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { useSessionManager } from '../../connection/sessionContext.ts';
import { LargeHeader, ScreenHeader } from '../../ui/ScreenHeader.tsx';

/** Has no back arrow when the wallet is the app's first screen. */
export function WalletHeader({ children }: { children?: ReactNode }): ReactElement {
  const { isWalletOnly } = useSnapshot(useSessionManager().state);
  const Header = isWalletOnly ? LargeHeader : ScreenHeader;
  return <Header title="Wallet">{children}</Header>;
}
