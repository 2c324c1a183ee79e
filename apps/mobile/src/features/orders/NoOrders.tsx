import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { useProfileQuery } from '../profile/queries.ts';
import { useCanCustomersOrder } from '../profile/useCanCustomersOrder.ts';

function NextStepButton(): ReactElement {
  const navigation = useNavigation();
  const { openDetail } = useDetailNavigation();
  const canCustomersOrder = useCanCustomersOrder();
  const isClosed = useProfileQuery().data?.isOpen === false;
  if (isClosed)
    return <Button label="Open your shop" onPress={() => navigation.navigate('Shop')} />;
  return canCustomersOrder ? (
    <Button label="Share your shop" onPress={() => openDetail({ name: 'ShopQrCode' })} />
  ) : (
    <Button label="Get ready to open" onPress={() => navigation.navigate('Home')} />
  );
}

export function NoOrders(): ReactElement {
  return (
    <EmptyState
      icon={ReceiptText}
      title="No orders yet"
      message="When a customer confirms an order in the chat, it appears here."
    >
      <NextStepButton />
    </EmptyState>
  );
}
