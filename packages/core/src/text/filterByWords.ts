import { normalizeText, splitWords } from './normalizeText.ts';

/** Keeps the items whose text contains every word of `searchText`, ignoring case and accents. */
export function filterByWords<Item>(
  items: readonly Item[],
  searchText: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const words = splitWords(searchText);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
