import { MAX_DOCUMENT_LABEL_LENGTH } from '@shop/core/api/documents';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '../../forms/fields.tsx';
import { MultiSelectRow } from '../../forms/MultiSelectRow.tsx';
import { Card, CardBlock } from '../../ui/Card.tsx';
import { useProductOptions } from '../products/useProductOptions.ts';
import type { DocumentFormController } from './useDocumentForm.ts';

export function DocumentFieldsCard({ form }: Pick<DocumentFormController, 'form'>): ReactElement {
  const { control } = form;
  const productIds = useController({ control, name: 'productIds' }).field;
  return (
    <Card>
      <CardBlock>
        <FormTextField
          control={control}
          name="label"
          label="Label"
          placeholder="For example, Certificate of analysis"
          hint="Say what it is, such as a lab report, product sheet or source note. The chat finds it by these words."
          lengthLimit={MAX_DOCUMENT_LABEL_LENGTH}
          enterKeyHint="done"
        />
      </CardBlock>
      <MultiSelectRow
        title="Linked products"
        recordType="product"
        message="Customers get this document when they ask about these products."
        emptyMessage="Your shop has no products yet."
        options={useProductOptions()}
        selectedIds={productIds.value}
        onChange={productIds.onChange}
      />
    </Card>
  );
}
