import {
  MAX_PRODUCT_DESCRIPTION_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  type Product,
} from '@shop/core/api/products';
import type { RowEdit } from '@shop/core/import/applyRowEdit';
import type { ReviewedRow } from '@shop/core/import/reviewRows';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormSwitchRow } from '../../forms/fields.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { ProductMatchField } from './ProductMatchField.tsx';
import { RowTextField } from './RowTextField.tsx';
import { createRowEdit, useRowForm } from './useRowForm.ts';

interface RowEditorSheetProps {
  row: ReviewedRow;
  products: Product[];
  currency: string;
  onEdit: (edit: RowEdit) => void;
  onClose: () => void;
}

export function RowEditorSheet({
  row,
  products,
  currency,
  onEdit,
  onClose,
}: RowEditorSheetProps): ReactElement {
  const { form, matches } = useRowForm(row, products, currency);
  const { control, setFocus, formState } = form;
  const productIdField = useController({ control, name: 'productId' }).field;
  const hasVisibleErrors = Object.keys(formState.errors).length > 0;
  const matchPlaceholder = matches.length > 0 ? 'No change' : undefined;

  function finishEditing(edit: RowEdit): void {
    onEdit(edit);
    onClose();
  }
  const handleSubmit = (): void =>
    void form.handleSubmit((fields) => finishEditing(createRowEdit(row, fields)))();

  return (
    <Sheet
      title={`Row ${row.draft.rowNumber}`}
      // Dismissing the sheet keeps what was typed, unless its errors have already been shown.
      onClose={formState.isDirty && !hasVisibleErrors ? handleSubmit : onClose}
      footer={
        <ButtonRow>
          <Button
            label="Leave out"
            variant="secondary"
            onPress={() => finishEditing({ isExcluded: true })}
          />
          <Button label="Use this row" onPress={handleSubmit} />
        </ButtonRow>
      }
    >
      {row.duplicateOf !== undefined && (
        <Notice
          tone="critical"
          icon={CircleAlert}
          title={`Row ${row.duplicateOf} is the same product`}
          message="Use this row in its place, rename it or leave it out."
        />
      )}
      <RowTextField
        row={row}
        control={control}
        name="name"
        label="Name"
        lengthLimit={MAX_PRODUCT_NAME_LENGTH}
        onNext={() => setFocus('priceMinor')}
      />
      <ProductMatchField
        rowName={form.watch('name')}
        products={products}
        matches={matches}
        productId={productIdField.value}
        onChange={productIdField.onChange}
      />
      <RowTextField
        row={row}
        control={control}
        name="priceMinor"
        label={`Price (${currency})`}
        autoFocus={row.errors[0]?.field === 'priceMinor'}
        placeholder={matchPlaceholder}
        inputMode="decimal"
        enterKeyHint="done"
      />
      <RowTextField
        row={row}
        control={control}
        name="stock"
        label="Stock"
        placeholder={matchPlaceholder ?? 'Not tracked'}
        inputMode="numeric"
        enterKeyHint="done"
      />
      <RowTextField
        row={row}
        control={control}
        name="category"
        label="Category"
        placeholder={matchPlaceholder}
        enterKeyHint="done"
      />
      <RowTextField
        row={row}
        control={control}
        name="description"
        label="Description"
        placeholder={matchPlaceholder}
        lengthLimit={MAX_PRODUCT_DESCRIPTION_LENGTH}
        multiline
      />
      <Card>
        <FormSwitchRow control={control} name="isHidden" title="Hide from customers" />
      </Card>
    </Sheet>
  );
}
