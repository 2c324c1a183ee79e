import type { Language } from '@shop/core/messages/languages';
import type { CustomerRow } from '../db/schema/customers.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProfile } from '../profile/profile.ts';

export function getCustomerLanguage(context: ShopContext, customer: CustomerRow): Language {
  return customer.language ?? getProfile(context).language;
}
