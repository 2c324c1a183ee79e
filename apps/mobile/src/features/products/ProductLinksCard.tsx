import type { ProductFields } from '@shop/core/api/products';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { MultiSelectRow } from '../../forms/MultiSelectRow.tsx';
import { Card } from '../../ui/Card.tsx';
import { getCheckTitle } from '../checks/checkTypes.ts';
import { useCheckListQuery } from '../checks/queries.ts';
import { useDocumentListQuery } from '../documents/queries.ts';
import type { ProductFormValues } from './useProductForm.ts';

/** The checks and documents that are attached to a product. */
export function ProductLinksCard({
  control,
}: {
  control: Control<ProductFormValues, unknown, ProductFields>;
}): ReactElement {
  const checkIds = useController({ control, name: 'checkIds' }).field;
  const documentIds = useController({ control, name: 'documentIds' }).field;
  const checks = useCheckListQuery().data?.items.filter(
    (check) => check.scope === 'products' || checkIds.value.includes(check.id),
  );
  const documents = useDocumentListQuery().data?.items;
  return (
    <Card>
      <MultiSelectRow
        title="Checks"
        recordType="check"
        message="Customers pass these before they buy this product. Whole-shop checks always apply."
        emptyMessage="There’s no check for chosen products yet. Add one under Shop, then Checks."
        options={checks?.map((check) => ({
          id: check.id,
          label: `${getCheckTitle(check.type)}${check.enabled ? '' : ' (off)'}`,
          description: check.message,
        }))}
        selectedIds={checkIds.value}
        onChange={checkIds.onChange}
      />
      <MultiSelectRow
        title="Documents"
        recordType="document"
        message="Customers get these when they ask about this product in the chat."
        emptyMessage="There’s no document yet. Add one under Shop, then Documents."
        options={documents}
        selectedIds={documentIds.value}
        onChange={documentIds.onChange}
      />
    </Card>
  );
}
