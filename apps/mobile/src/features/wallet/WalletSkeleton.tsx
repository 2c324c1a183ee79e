import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen.tsx';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/Skeleton.tsx';
import { WalletHeader } from './WalletHeader.tsx';

export function WalletSkeleton(): ReactElement {
  return (
    <Screen>
      <WalletHeader />
      <Skeleton>
        <SkeletonBlock height={216} />
        <SkeletonRows rowCount={2} />
      </Skeleton>
    </Screen>
  );
}
