import type { Language } from '@shop/core/messages/languages';
import { memoize } from 'es-toolkit/function';
import { createCatalogueIndex } from '../src/chat/parsing/CatalogueIndex.ts';
import { parseMessage, type ParseOptions } from '../src/chat/parsing/parseMessage.ts';

export const PRODUCT_IDS = [
  'lavender10',
  'lavender30',
  'rosehip',
  'teatree',
  'soap',
  'candle',
  'tea',
  'balm',
  'omega',
  'vitamin',
];

/** The same ten products in each language, in the order of `PRODUCT_IDS`. */
export const PRODUCT_NAMES: Record<Language, string[]> = {
  en: [
    'Lavender Oil 10ml',
    'Lavender Oil 30ml',
    'Rosehip Face Oil',
    'Tea Tree Oil',
    'Olive Soap',
    'Beeswax Candle',
    'Ginger and Lemon Tea',
    'Sleep Balm',
    'Omega 3 Capsules',
    'Vitamin E Cream',
  ],
  es: [
    'Aceite de lavanda 10 ml',
    'Aceite de lavanda 30 ml',
    'Aceite de rosa mosqueta',
    'Aceite de árbol de té',
    'Jabón de oliva',
    'Vela de cera de abeja',
    'Té de jengibre y limón',
    'Bálsamo para dormir',
    'Cápsulas Omega 3',
    'Crema de vitamina E',
  ],
  fr: [
    'Huile de lavande 10 ml',
    'Huile de lavande 30 ml',
    'Huile de rose musquée',
    'Huile d’arbre à thé',
    'Savon à l’olive',
    'Bougie en cire d’abeille',
    'Thé gingembre et citron',
    'Baume de nuit',
    'Capsules Oméga 3',
    'Crème à la vitamine E',
  ],
  de: [
    'Lavendelöl 10 ml',
    'Lavendelöl 30 ml',
    'Hagebuttenöl',
    'Teebaumöl',
    'Olivenseife',
    'Bienenwachskerze',
    'Ingwer und Zitrone Tee',
    'Schlafbalsam',
    'Omega-3-Kapseln',
    'Vitamin-E-Creme',
  ],
  it: [
    'Olio di lavanda 10 ml',
    'Olio di lavanda 30 ml',
    'Olio di rosa canina',
    'Olio di tea tree',
    'Sapone all’oliva',
    'Candela in cera d’api',
    'Tè zenzero e limone',
    'Balsamo notte',
    'Capsule Omega 3',
    'Crema alla vitamina E',
  ],
  'pt-BR': [
    'Óleo de lavanda 10 ml',
    'Óleo de lavanda 30 ml',
    'Óleo de rosa mosqueta',
    'Óleo de melaleuca',
    'Sabonete de oliva',
    'Vela de cera de abelha',
    'Chá de gengibre e limão',
    'Bálsamo para dormir',
    'Cápsulas de Ômega 3',
    'Creme de vitamina E',
  ],
};

const getTestCatalogue = memoize((language: Language) =>
  createCatalogueIndex(
    PRODUCT_IDS.map((id, index) => ({
      id,
      name: PRODUCT_NAMES[language][index],
      category: ['soap', 'balm', 'vitamin'].includes(id) ? 'Skin care' : null,
    })),
  ),
);

/** Returns a catalogue in which each product's id is its name. */
export function createNamedCatalogue(names: string[]) {
  return createCatalogueIndex(names.map((name) => ({ id: name, name, category: null })));
}

export function parseTestMessage(
  text: string,
  language: Language = 'en',
  options: Partial<ParseOptions> = {},
) {
  return parseMessage(text, {
    catalogue: getTestCatalogue(language),
    replyLanguage: language,
    currentProduct: null,
    productList: null,
    ...options,
  });
}

/** Formats the changes as `add 2 soap`. A `?` marks what the customer would be asked. */
export function formatChanges(...parameters: Parameters<typeof parseTestMessage>) {
  return parseTestMessage(...parameters)
    .changes.map(({ operation, qty, candidateProductIds, isUncertain }) => {
      const product =
        candidateProductIds.length > 1 ? '?' : `${candidateProductIds[0]}${isUncertain ? '?' : ''}`;
      return `${operation} ${qty ?? (operation === 'remove' ? 'all' : '?')} ${product}`;
    })
    .join(', ');
}

export function formatChangesInShop(text: string, language: Language, ...names: string[]) {
  return formatChanges(text, language, { catalogue: createNamedCatalogue(names) });
}
