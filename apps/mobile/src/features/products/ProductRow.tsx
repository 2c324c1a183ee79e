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

function describeChecks(checks: Check[]): string | undefined {
  const [firstCheck] = checks;
  return checks.length > 1
    ? `${checks.length}\u00a0checks`
    : firstCheck && getCheckTitle(firstCheck.type);
}

export const ProductRow = memo(function ProductRow({
  product,
  checks,
  isSelected,
  onPress,
}: ProductRowProps): ReactElement {
  const details = [
    formatMoney(product.priceMinor, product.currency),
    product.reserved > 0 && `${product.reserved}\u00a0reserved`,
    describeChecks(checks),
    product.isHidden && 'Hidden',
  ];
  return (
    <ListRow
      leading={<ProductPhoto name={product.name} photoId={product.photoId} size={48} />}
      title={product.name}
      titleLineCount={2}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<Badge {...getStockBadge(product)} />}
      isStacked={useIsNarrowWindow()}
      isSelected={isSelected}
      onPress={() => onPress(product.id)}
    />
  );
}, isEqual);
