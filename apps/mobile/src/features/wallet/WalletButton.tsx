import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton.tsx';

export function WalletButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon={Wallet} label="Wallet" onPress={() => navigation.navigate('Wallet')} />;
}
