import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile.tsx';
import type { Asset } from './chain/assets.ts';

const TILE_BY_ASSET = {
  USDC: { icon: CircleDollarSign, tone: 'info' },
  ETH: { icon: Gem, tone: 'review' },
} as const;

export function AssetIcon({ asset }: { asset: Asset }): ReactElement {
  return <IconTile {...TILE_BY_ASSET[asset]} />;
}
