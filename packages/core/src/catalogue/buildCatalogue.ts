import type { DeliveryOption } from '../api/delivery.ts';
import type { Product } from '../api/products.ts';
import type { ShopProfile } from '../api/profile.ts';
import { getCatalogueMessages } from '../messages/catalogue/getCatalogueMessages.ts';
import { getAvailableQty } from './getAvailableQty.ts';

export interface CatalogueItem extends Pick<
  Product,
  'name' | 'description' | 'priceMinor' | 'photoId'
> {
  isSoldOut: boolean;
}

export interface CatalogueSection {
  title: string;
  items: CatalogueItem[];
}

/** What customers may see of the shop. Every shared format is rendered from it. */
export interface Catalogue extends Pick<
  ShopProfile,
  'about' | 'photoId' | 'currency' | 'language'
> {
  title: string;
  /** Opens a chat with the shop. Null until the shop is on Signal. */
  link: string | null;
  username: string | null;
  sections: CatalogueSection[];
  deliveryOptions: Pick<DeliveryOption, 'name' | 'priceMinor'>[];
}

interface CatalogueSource {
  profile: ShopProfile;
  products: Product[];
  deliveryOptions: DeliveryOption[];
  link: string | null;
}

function listSections(products: Product[], { language }: ShopProfile): CatalogueSection[] {
  const itemsByCategory = new Map<string | null, CatalogueItem[]>();
  for (const product of products.filter(({ isHidden }) => !isHidden)) {
    const { name, description, priceMinor, photoId, category } = product;
    const items = itemsByCategory.get(category) ?? [];
    items.push({
      name,
      description,
      priceMinor,
      photoId,
      isSoldOut: getAvailableQty(product) === 0,
    });
    itemsByCategory.set(category, items);
  }
  const sections = [...itemsByCategory]
    .flatMap(([title, items]) => (title === null ? [] : { title, items }))
    .sort((first, second) => first.title.localeCompare(second.title, language));
  const uncategorizedItems = itemsByCategory.get(null);
  if (!uncategorizedItems) return sections;
  const messages = getCatalogueMessages(language);
  return [
    ...sections,
    {
      title: sections.length > 0 ? messages.otherProducts : messages.products,
      items: uncategorizedItems,
    },
  ];
}

export function buildCatalogue({
  profile,
  products,
  deliveryOptions,
  link,
}: CatalogueSource): Catalogue {
  const { name, about, photoId, currency, language, messengerProfile } = profile;
  return {
    title: name || getCatalogueMessages(language).catalogue,
    about,
    photoId,
    currency,
    language,
    link,
    username: messengerProfile.username,
    sections: listSections(products, profile),
    deliveryOptions,
  };
}
