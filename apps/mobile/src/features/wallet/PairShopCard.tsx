import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useIsWalletOnly } from './useIsWalletOnly.ts';

/** The way back to pairing for an owner who chose "Wallet only". */
export function PairShopCard(): ReactElement | null {
  const navigation = useNavigation();
  if (!useIsWalletOnly()) return null;
  return (
    <Card>
      <ListRow
        title="Pair with your shop"
        leading={<IconTile icon={Store} tone="success" />}
        hasChevron
        onPress={() => navigation.navigate('Pairing')}
      />
    </Card>
  );
}
