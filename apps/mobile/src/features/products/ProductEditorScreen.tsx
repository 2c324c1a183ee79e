import {
  MAX_PRODUCT_DESCRIPTION_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  type Product,
} from '@shop/core/api/products';
import { useContext, useEffect, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { combineQueries } from '../../connection/combineQueries.ts';
import { DeleteButton } from '../../forms/DeleteButton.tsx';
import { FormSwitchRow, FormTextField } from '../../forms/fields.tsx';
import { FormLoader } from '../../forms/FormLoader.tsx';
import { FormScreen } from '../../forms/FormScreen.tsx';
import { PhotoField } from '../../forms/PhotoField.tsx';
import { useEditedRecord } from '../../forms/useEditedRecord.ts';
import { useRecordId } from '../../forms/useRecordId.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Card } from '../../ui/Card.tsx';
import { IsPaneRootContext } from '../../ui/ScreenHeader.tsx';
import { useProfileQuery } from '../profile/queries.ts';
import { CategoryField } from './CategoryField.tsx';
import { ProductLinksCard } from './ProductLinksCard.tsx';
import { ProductPhoto } from './ProductPhoto.tsx';
import { useDeleteProduct, useProductListQuery } from './queries.ts';
import { useProductForm } from './useProductForm.ts';

interface ProductFormProps {
  title: string;
  productId: string;
  product: Product | null;
  currency: string;
}

function getStockHint(product: Product | null): string {
  return product?.reserved
    ? `Includes ${product.reserved} reserved for unpaid orders.`
    : 'Leave it empty if you don’t track stock.';
}

function ProductForm({ title, productId, product, currency }: ProductFormProps): ReactElement {
  const controller = useProductForm(productId, product, currency);
  const deletion = useDeleteProduct(productId, controller.finishEditing);
  const { control, setFocus, watch } = controller.form;
  const photo = useController({ control, name: 'photoId' }).field;

  return (
    <FormScreen title={title} controller={controller}>
      <Card isPadded>
        <PhotoField photoId={photo.value} onChange={photo.onChange}>
          <ProductPhoto name={watch('name')} photoId={photo.value} size={88} />
        </PhotoField>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoFocus={!product}
          lengthLimit={MAX_PRODUCT_NAME_LENGTH}
          onNext={() => setFocus('priceMinor')}
        />
        <FormTextField
          control={control}
          name="priceMinor"
          label={`Price (${currency})`}
          inputMode="decimal"
          onNext={() => setFocus('stock')}
        />
        <FormTextField
          control={control}
          name="stock"
          label="Stock"
          placeholder="Not tracked"
          hint={getStockHint(product)}
          inputMode="numeric"
          enterKeyHint="done"
        />
      </Card>
      <Card isPadded>
        <FormTextField
          control={control}
          name="description"
          label="Description"
          lengthLimit={MAX_PRODUCT_DESCRIPTION_LENGTH}
          multiline
        />
        <CategoryField control={control} />
      </Card>
      <ProductLinksCard control={control} />
      <Card>
        <FormSwitchRow
          control={control}
          name="isHidden"
          title="Hide from customers"
          subtitle="They can’t see or order it."
        />
      </Card>
      {product && (
        <DeleteButton
          recordType="product"
          recordName={product.name}
          consequence="Customers can no longer order it. Existing orders don’t change."
          deletion={deletion}
        />
      )}
    </FormScreen>
  );
}

export function ProductEditorScreen({
  route,
  navigation,
}: DetailScreenProps<'ProductEditor'>): ReactElement {
  const { productId } = route.params;
  const title = productId ? 'Edit product' : 'New product';
  const listQuery = useProductListQuery();
  const query = combineQueries(useEditedRecord(listQuery, productId), useProfileQuery());

  // A tablet's pane stays open after a save, so its route takes the new product's id.
  const newId = useRecordId(null);
  const isCreated = listQuery.data?.items.some(({ id }) => id === newId);
  const isPaneRoot = useContext(IsPaneRootContext);
  useEffect(() => {
    if (isCreated && isPaneRoot) navigation.setParams({ productId: newId });
  }, [isCreated, isPaneRoot, navigation, newId]);

  return (
    <FormLoader title={title} query={query}>
      {([product, profile]) => (
        <ProductForm
          title={title}
          productId={productId ?? newId}
          product={product}
          currency={profile.currency}
        />
      )}
    </FormLoader>
  );
}
