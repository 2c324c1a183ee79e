import { profileFieldsSchema } from '@shop/core/api/profile';
import { deburr } from 'es-toolkit/string';

/** Derives a username from `shopName`. Returns an empty string if Signal would reject the result. */
export function suggestUsername(shopName: string): string {
  const username = deburr(shopName).toLowerCase().replace(/\W/g, '');
  return profileFieldsSchema.shape.username.safeParse(username).data ?? '';
}
