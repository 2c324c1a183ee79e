import type { ReactElement } from 'react';
import { Card } from '../../../ui/Card.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Text } from '../../../ui/Text.tsx';
import { AssetIcon } from '../AssetIcon.tsx';
import { useWalletState } from '../state/walletContext.ts';
import { formatBalance } from './formatBalance.ts';

const ROWS = [
  { asset: 'USDC', title: 'USD Coin', subtitle: 'USDC' },
  { asset: 'ETH', title: 'Ether', subtitle: 'Pays network fees' },
] as const;

export function AssetBalances(): ReactElement {
  const { record } = useWalletState();
  return (
    <Card>
      {ROWS.map(({ asset, ...texts }) => (
        <ListRow
          key={asset}
          {...texts}
          leading={<AssetIcon asset={asset} />}
          trailing={
            <Text variant="button" isTabular>
              {formatBalance(record, asset)}
            </Text>
          }
        />
      ))}
    </Card>
  );
}
