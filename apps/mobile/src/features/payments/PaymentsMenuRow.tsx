import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { ShopMenuRow } from '../shop/ShopMenuRow.tsx';
import { usePaymentSettingsQuery } from './queries.ts';

export function PaymentsMenuRow(): ReactElement {
  const settings = usePaymentSettingsQuery().data;
  return (
    <ShopMenuRow
      title="Payments"
      icon={CreditCard}
      tone="success"
      value={settings && (settings.manualEnabled ? 'Manual' : 'None yet')}
      route={{ name: 'Payments' }}
    />
  );
}
