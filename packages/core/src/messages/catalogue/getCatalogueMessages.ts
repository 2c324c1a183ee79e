import type { Language } from '../languages.ts';

/** The fixed words of a shared catalogue. */
export interface CatalogueMessages {
  catalogue: string;
  products: string;
  /** Heads the products without a category when others have one. */
  otherProducts: string;
  soldOut: string;
  delivery: string;
  free: string;
  orderOnSignal: string;
}

const MESSAGES_BY_LANGUAGE: Record<Language, CatalogueMessages> = {
  en: {
    catalogue: 'Catalogue',
    products: 'Products',
    otherProducts: 'More products',
    soldOut: 'Out of stock',
    delivery: 'Delivery',
    free: 'Free',
    orderOnSignal: 'Order on Signal',
  },
  es: {
    catalogue: 'Catálogo',
    products: 'Productos',
    otherProducts: 'Más productos',
    soldOut: 'Agotado',
    delivery: 'Entrega',
    free: 'Gratis',
    orderOnSignal: 'Pide por Signal',
  },
  fr: {
    catalogue: 'Catalogue',
    products: 'Produits',
    otherProducts: 'Autres produits',
    soldOut: 'Épuisé',
    delivery: 'Livraison',
    free: 'Gratuit',
    orderOnSignal: 'Commandez sur Signal',
  },
  de: {
    catalogue: 'Katalog',
    products: 'Produkte',
    otherProducts: 'Weitere Produkte',
    soldOut: 'Ausverkauft',
    delivery: 'Lieferung',
    free: 'Kostenlos',
    orderOnSignal: 'Über Signal bestellen',
  },
  it: {
    catalogue: 'Catalogo',
    products: 'Prodotti',
    otherProducts: 'Altri prodotti',
    soldOut: 'Esaurito',
    delivery: 'Consegna',
    free: 'Gratis',
    orderOnSignal: 'Ordina su Signal',
  },
  'pt-BR': {
    catalogue: 'Catálogo',
    products: 'Produtos',
    otherProducts: 'Outros produtos',
    soldOut: 'Esgotado',
    delivery: 'Entrega',
    free: 'Grátis',
    orderOnSignal: 'Peça pelo Signal',
  },
};

export function getCatalogueMessages(language: Language): CatalogueMessages {
  return MESSAGES_BY_LANGUAGE[language];
}
