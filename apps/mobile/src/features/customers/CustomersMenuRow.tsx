import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { ShopMenuRow } from '../shop/ShopMenuRow.tsx';
import { useCustomerCountQuery } from './queries.ts';

export function CustomersMenuRow(): ReactElement {
  const customerCount = useCustomerCountQuery().data?.customerCount;
  return (
    <ShopMenuRow
      title="Customers"
      icon={Users}
      value={customerCount === 0 ? 'None yet' : customerCount?.toLocaleString('en')}
      route={{ name: 'Customers' }}
    />
  );
}
