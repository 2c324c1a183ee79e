import type { CheckScope } from '@shop/core/api/checks';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { RowError } from '../../forms/fields.tsx';
import type { Choice } from '../../ui/FilterChips.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { MultiSelectSheet } from '../../ui/MultiSelectSheet.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { useProductOptions } from '../products/useProductOptions.ts';
import { describeCheckScope } from './describeCheckScope.ts';
import type { CheckFormControl } from './useCheckForm.ts';

const SCOPE_CHOICES: Choice<CheckScope>[] = [
  { value: 'shop', label: 'Whole shop' },
  { value: 'products', label: 'Chosen products' },
];

function getScopeHint(scope: CheckScope, productCount: number | undefined): string {
  if (scope === 'shop') return 'Every order needs this check.';
  return productCount === 0
    ? 'Your shop has no products yet.'
    : 'Orders with any of these need this check.';
}

export function CheckScopeRow({ control }: { control: CheckFormControl }): ReactElement {
  const { field: scope, fieldState } = useController({ control, name: 'scope' });
  const productIds = useController({ control, name: 'productIds', rules: { deps: 'scope' } }).field;
  const productOptions = useProductOptions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Applies to"
        subtitle={describeCheckScope(
          { scope: scope.value, productIds: productIds.value },
          productOptions,
        )}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <RowError message={fieldState.error?.message} />
      {isOpen && (
        <MultiSelectSheet
          title="Applies to"
          options={scope.value === 'products' ? (productOptions ?? []) : []}
          selectedIds={productIds.value}
          onChange={productIds.onChange}
          onClose={() => setIsOpen(false)}
        >
          <SegmentedControl choices={SCOPE_CHOICES} value={scope.value} onChange={scope.onChange} />
          <Footnote>{getScopeHint(scope.value, productOptions?.length)}</Footnote>
        </MultiSelectSheet>
      )}
    </>
  );
}
