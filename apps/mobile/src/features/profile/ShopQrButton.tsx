import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { IconButton } from '../../ui/IconButton.tsx';

export function ShopQrButton(): ReactElement {
  const { openDetail } = useDetailNavigation();
  return (
    <IconButton
      icon={QrCode}
      label="Share your shop"
      onPress={() => openDetail({ name: 'ShopQrCode' })}
    />
  );
}
