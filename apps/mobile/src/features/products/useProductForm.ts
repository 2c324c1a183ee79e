import { productFieldsSchema, type Product, type ProductFields } from '@shop/core/api/products';
import { formatDecimal } from '@shop/core/money/formatMoney';
import { z } from 'zod';
import { createPriceInputSchema } from '../../forms/createPriceInputSchema.ts';
import { useRecordForm, type RecordForm } from '../../forms/useRecordForm.ts';

export interface ProductFormValues extends Omit<
  ProductFields,
  'priceMinor' | 'stock' | 'category'
> {
  /** The price as typed, in major units. */
  priceMinor: string;
  stock: string;
  category: string;
}

export const stockInputSchema = z
  .string()
  .trim()
  .regex(/^\d{0,15}$/, 'Enter a whole number.')
  .transform((text) => (text === '' ? null : Number(text)))
  .pipe(productFieldsSchema.shape.stock);

export const categoryInputSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(productFieldsSchema.shape.category);

function getFormValues(product: Product | null): ProductFormValues {
  return {
    name: product?.name ?? '',
    description: product?.description ?? '',
    priceMinor: product ? formatDecimal(product.priceMinor, product.currency) : '',
    stock: product?.stock?.toString() ?? '',
    category: product?.category ?? '',
    photoId: product?.photoId ?? null,
    isHidden: product?.isHidden ?? false,
    checkIds: product?.checkIds ?? [],
    documentIds: product?.documentIds ?? [],
  };
}

export function useProductForm(
  productId: string,
  product: Product | null,
  currency: string,
): RecordForm<ProductFormValues, ProductFields> {
  return useRecordForm<ProductFormValues, ProductFields, Product>({
    record: product,
    schema: productFieldsSchema.extend({
      priceMinor: createPriceInputSchema(currency),
      stock: stockInputSchema,
      category: categoryInputSchema,
    }),
    getValues: getFormValues,
    createRecord: (client, fields) => client.createProduct({ ...fields, id: productId, currency }),
    fetchRecord: (client) => client.getProduct(productId),
    updateRecord: (client, update) => client.updateProduct(productId, update),
    successMessage: product ? 'Product saved' : 'Product added',
  });
}
