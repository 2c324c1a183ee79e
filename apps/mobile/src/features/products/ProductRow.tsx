import type { Check } from '@shop/core/api/checks';
import type { Product } from '@shop/core/api/products';
import { formatMoney } from '@shop/core/money/formatMoney';
import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactElement } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import { useIsNarrowWindow } from '../../ui/layout.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { getCheckTitle } from '../checks/checkTypes.ts';
import { ProductPhoto } from './ProductPhoto.tsx';
import { getStockBadge } from './stockLevel.ts';

interface ProductRowProps {
  product: Product;
  /** The enabled checks that are attached to the product. */
  checks: Check[];
  isSelected: boolean;
  onPress: (productId: string) => void;
}

/** Returns the most important fact besides the price, since only one fits on its line. */
function describeProduct(product: Product, checks: Check[]): string | undefined {
  if (product.isHidden) return 'Hidden';
  if (product.reserved > 0) return `${product.reserved} reserved`;
  if (checks.length > 1) return `${checks.length} checks`;
  return checks[0] && getCheckTitle(checks[0].type);
}

export const ProductRow = memo(function ProductRow({
  product,
  checks,
  isSelected,
  onPress,
}: ProductRowProps): ReactElement {
  const price = formatMoney(product.priceMinor, product.currency);
  const detail = describeProduct(product, checks);
  return (
    <ListRow
      leading={<ProductPhoto name={product.name} photoId={product.photoId} size={48} />}
      title={product.name}
      titleLineCount={2}
      subtitle={detail ? `${price} · ${detail}` : price}
      trailing={<Badge {...getStockBadge(product)} />}
      isStacked={useIsNarrowWindow()}
      isSelected={isSelected}
      onPress={() => onPress(product.id)}
    />
  );
}, isEqual);
