import type { Language } from '@shop/core/messages/languages';
import { PRODUCT_NAMES } from './chatCatalogues.ts';
import { createOpenShop, updateTestProfile } from './shop.ts';

/** Starts a shop that replies in `language` and sells `PRODUCT_NAMES` at 12.50 each. */
export async function createTranslatedShop(language: Language = 'en', profileChanges = {}) {
  const shop = await createOpenShop();
  await shop.client.deleteProduct(shop.product.id);
  for (const name of PRODUCT_NAMES[language])
    await shop.client.createProduct({ name, priceMinor: 1250 });
  await updateTestProfile(shop, { language, ...profileChanges });
  return shop;
}
