import type { ReviewedRow } from '@shop/core/import/reviewRows';
import { formatMoney } from '@shop/core/money/formatMoney';
import { upperFirst } from 'es-toolkit/string';

/** `add a price; same name as row 7` */
export function describeRowErrors({ errors, duplicateOf, draft }: ReviewedRow): string {
  const messages = errors.map(({ message }) => message);
  if (duplicateOf !== undefined)
    messages.push(`same ${draft.productId ? 'product' : 'name'} as row ${duplicateOf}`);
  return messages.join('; ');
}

export function describeRowWarnings({ draft }: ReviewedRow): string {
  return upperFirst(draft.warnings.map(({ message }) => message).join('; '));
}

/** `$12.50 → $13.00 · stock 40` */
export function describeRowChanges(
  { status, product, changes, draft }: ReviewedRow,
  currency: string,
): string {
  const prices = [product?.priceMinor, changes.priceMinor].flatMap((priceMinor) =>
    priceMinor === undefined ? [] : formatMoney(priceMinor, currency),
  );
  const details = [
    prices.join(' → '),
    changes.stock === undefined
      ? status === 'new' && !changes.category && 'stock not tracked'
      : `stock ${changes.stock}`,
    product && changes.description !== undefined && 'new description',
    product && changes.category ? `moves to ${changes.category}` : changes.category,
    changes.isHidden === true && 'hidden',
    product && changes.isHidden === false && 'no longer hidden',
    product && draft.productId && `for ${product.name}`,
  ];
  return details.filter(Boolean).join(' · ');
}
