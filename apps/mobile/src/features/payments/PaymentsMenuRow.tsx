import type { PaymentSettings } from '@shop/core/api/payments';
import { compact } from 'es-toolkit/array';
import { capitalize } from 'es-toolkit/string';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { ShopMenuRow } from '../shop/ShopMenuRow.tsx';
import { usePaymentSettingsQuery } from './queries.ts';

function describeMethods({ manualEnabled, cardEnabled, cryptoEnabled }: PaymentSettings): string {
  const names = compact([
    manualEnabled && 'manual',
    cardEnabled && 'card',
    cryptoEnabled && 'crypto',
  ]);
  if (names.length > 2) return `${names.length} methods`;
  return names.length === 0 ? 'None yet' : capitalize(names.join(', '));
}

export function PaymentsMenuRow(): ReactElement {
  const settings = usePaymentSettingsQuery().data;
  return (
    <ShopMenuRow
      title="Payments"
      icon={CreditCard}
      tone="success"
      value={settings && describeMethods(settings)}
      route={{ name: 'Payments' }}
    />
  );
}
