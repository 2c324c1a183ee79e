import { zodResolver } from '@hookform/resolvers/zod';
import { productFieldsSchema, type Product } from '@shop/core/api/products';
import type { RowEdit } from '@shop/core/import/applyRowEdit';
import type { ImportValues } from '@shop/core/import/ImportRow';
import { createProductMatcher, type ReviewedRow } from '@shop/core/import/reviewRows';
import { formatDecimal } from '@shop/core/money/formatMoney';
import { pickBy } from 'es-toolkit/object';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { createPriceInputSchema } from '../../forms/createPriceInputSchema.ts';
import { categoryInputSchema, stockInputSchema } from '../products/useProductForm.ts';

interface RowFields extends ImportValues {
  isHidden: boolean;
  /** Empty to match by name. */
  productId: string;
}
type RowFormValues = Record<Exclude<keyof RowFields, 'isHidden'>, string> & { isHidden: boolean };

export interface RowForm {
  form: UseFormReturn<RowFormValues, unknown, RowFields>;
  /** The existing products that the form's current values stand for. */
  matches: Product[];
}

function createRowSchema(
  currency: string,
  isPriceOmitted: boolean,
): z.ZodType<RowFields, RowFormValues> {
  return z.object({
    name: productFieldsSchema.shape.name,
    description: productFieldsSchema.shape.description,
    priceMinor: isPriceOmitted
      ? z.string().transform(() => null)
      : createPriceInputSchema(currency),
    stock: stockInputSchema,
    category: categoryInputSchema,
    isHidden: z.boolean(),
    productId: z.string(),
  });
}

function isSavedAsHidden({ draft, product }: ReviewedRow): boolean {
  return draft.isHidden ?? product?.isHidden ?? false;
}

/** Keeps the fields that changed or had an error, so that the others follow a new column mapping. */
export function createRowEdit(row: ReviewedRow, { productId, ...values }: RowFields): RowEdit {
  const draft = { ...row.draft, isHidden: isSavedAsHidden(row) };
  const editedValues = pickBy(
    values,
    (value, field) => value !== draft[field] || draft.errors.some((error) => error.field === field),
  );
  return { ...editedValues, productId: productId || undefined, isExcluded: false };
}

export function useRowForm(row: ReviewedRow, products: Product[], currency: string): RowForm {
  const { draft } = row;
  const matchProducts = useMemo(() => createProductMatcher(products), [products]);
  const form = useForm<RowFormValues, unknown, RowFields>({
    defaultValues: {
      name: draft.name,
      description: draft.description,
      priceMinor: draft.priceMinor === null ? '' : formatDecimal(draft.priceMinor, currency),
      stock: draft.stock?.toString() ?? '',
      category: draft.category ?? '',
      isHidden: isSavedAsHidden(row),
      productId: draft.productId ?? '',
    },
    resolver(values, context, options) {
      // Only an existing product can do without a price: it keeps its own.
      const isMatched =
        matchProducts({ name: values.name, productId: values.productId }).length > 0;
      const isPriceOmitted = isMatched && values.priceMinor.trim() === '';
      return zodResolver(createRowSchema(currency, isPriceOmitted))(values, context, options);
    },
  });
  const [name, productId] = form.watch(['name', 'productId']);
  return { form, matches: matchProducts({ name, productId }) };
}
