import type { Check } from '@shop/core/api/checks';
import { describeSelection } from '../../forms/MultiSelectRow.tsx';
import type { SelectOption } from '../../ui/MultiSelectSheet.tsx';

export function describeCheckScope(
  { scope, productIds }: Pick<Check, 'scope' | 'productIds'>,
  productOptions: SelectOption[] | undefined,
): string {
  if (scope === 'shop') return 'Whole shop';
  if (productIds.length === 0) return 'No products';
  return describeSelection({
    recordType: 'product',
    options: productOptions,
    selectedIds: productIds,
  });
}
