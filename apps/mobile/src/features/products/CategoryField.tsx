import { MAX_CATEGORY_LENGTH, type ProductFields } from '@shop/core/api/products';
import { filterByWords } from '@shop/core/text/filterByWords';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { spacing } from '../../ui/theme.ts';
import { useProductListQuery } from './queries.ts';
import type { ProductFormValues } from './useProductForm.ts';

const MAX_SUGGESTION_COUNT = 6;

/** Free text that suggests the shop's existing categories, so that one is not spelled two ways. */
export function CategoryField({
  control,
}: {
  control: Control<ProductFormValues, unknown, ProductFields>;
}): ReactElement {
  const { field, fieldState } = useController({ control, name: 'category' });
  const products = useProductListQuery().data?.items ?? [];
  const categories = [...new Set(products.flatMap((product) => product.category ?? []))].sort();
  const suggestions = categories.includes(field.value)
    ? []
    : filterByWords(categories, field.value, String).slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View>
      <TextField
        label="Category"
        placeholder="Optional"
        hint="Groups your menu in the chat."
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        lengthLimit={MAX_CATEGORY_LENGTH}
        enterKeyHint="done"
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map((category) => (
            <Chip
              key={category}
              label={category}
              variant="muted"
              onPress={() => field.onChange(category)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
  },
});
