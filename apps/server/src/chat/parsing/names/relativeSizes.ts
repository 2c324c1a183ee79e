import { sortBy, uniq } from 'es-toolkit/array';
import type { ElementTag } from '../elements.ts';
import { listEqualMeasures, SIZE_PATTERN } from '../words/measures.ts';
import type { NameEntry } from './NameEntry.ts';

function describeEntry(entry: NameEntry): { entry: NameEntry; amount: number; product: string } {
  const size = entry.terms.find((term) => /^\d/.test(term)) ?? '';
  const [baseSize = size] = listEqualMeasures(size);
  const unit = SIZE_PATTERN.exec(baseSize)?.[2];
  const otherTerms = entry.terms.filter((term) => term !== size);
  return { entry, amount: parseFloat(baseSize), product: [...otherTerms, unit].join(' ') };
}

/**
 * Returns the entry that `sizeTag` means among the measures of one product. `small` and `large`
 * need two or three measures, and `medium` needs three.
 */
export function findEntryBySize(entries: NameEntry[], sizeTag: ElementTag): NameEntry | undefined {
  if (entries.length < 2 || entries.length > 3) return undefined;
  const sizes = sortBy(entries.map(describeEntry), ['amount']);
  const isOneProduct = uniq(sizes.map((size) => size.product)).length === 1;
  if (!isOneProduct || sizes.some((size) => Number.isNaN(size.amount))) return undefined;
  const tags: ElementTag[] = sizes.length === 2 ? ['small', 'large'] : ['small', 'medium', 'large'];
  return sizes[tags.indexOf(sizeTag)]?.entry;
}
