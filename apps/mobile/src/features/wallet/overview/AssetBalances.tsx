import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactElement } from 'react';
import { Card } from '../../../ui/Card.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useWalletState } from '../state/walletContext.ts';
import { formatBalance } from './formatBalance.ts';

const ROWS = [
  { asset: 'USDC', title: 'USD Coin', subtitle: 'USDC', icon: CircleDollarSign, tone: 'info' },
  { asset: 'ETH', title: 'Ether', subtitle: 'Pays network fees', icon: Gem, tone: 'review' },
] as const;

export function AssetBalances(): ReactElement {
  const { record } = useWalletState();
  return (
    <Card>
      {ROWS.map(({ asset, icon, tone, ...texts }) => (
        <ListRow
          key={asset}
          {...texts}
          leading={<IconTile icon={icon} tone={tone} />}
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
