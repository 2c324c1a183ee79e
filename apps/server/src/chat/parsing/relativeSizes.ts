import { hasTag, type Element } from './elements.ts';
import type { NameEntry } from './NameIndex.ts';

export const SIZE_PATTERN = /^([\d.]+)([^\d.]+)$/;

function findSize({ terms }: NameEntry): { amount: number; unit: string } | null {
  const [, amount, unit] = terms.map((term) => SIZE_PATTERN.exec(term)).find(Boolean) ?? [];
  return unit === undefined ? null : { amount: Number(amount), unit };
}

function getNameWithoutSize({ terms }: NameEntry): string {
  return terms.filter((term) => !SIZE_PATTERN.test(term)).join(' ');
}

export function isRelativeSize(element: Element | undefined): boolean {
  return hasTag(element, 'small', 'large');
}

/** Resolves `the small one`, which is unambiguous only between two sizes of the same product. */
export function selectByRelativeSize(entries: NameEntry[], sizeWord: Element): NameEntry | null {
  const [first, second] = entries;
  if (
    !first ||
    !second ||
    entries.length > 2 ||
    getNameWithoutSize(first) !== getNameWithoutSize(second)
  )
    return null;
  const [firstSize, secondSize] = [findSize(first), findSize(second)];
  if (!firstSize || firstSize.unit !== secondSize?.unit) return null;
  const [smaller, larger] =
    firstSize.amount < secondSize.amount ? [first, second] : [second, first];
  return sizeWord.tag === 'small' ? smaller : larger;
}
