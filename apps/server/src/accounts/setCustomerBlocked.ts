import type { Customer } from '@shop/core/api/customers';
import { getUnerasedCustomer, updateCustomer } from '../customers/customers.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getCustomerDetail } from './customerQueries.ts';

export function setCustomerBlocked(
  context: ShopContext,
  customerId: string,
  isBlocked: boolean,
): Customer {
  const customer = getUnerasedCustomer(context, customerId);
  updateCustomer(context, customer.id, { isBlocked });
  return getCustomerDetail(context, customerId);
}
