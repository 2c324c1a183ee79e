import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

export function WalletMenuRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Wallet"
      leading={<IconTile icon={Wallet} />}
      hasChevron
      onPress={() => navigation.navigate('Wallet')}
    />
  );
}
