import { useMemo } from 'react';
import type { SelectOption } from '../../ui/MultiSelectSheet.tsx';
import { useProductListQuery } from './queries.ts';

/** Returns the catalogue as options to select from, or undefined while it loads. */
export function useProductOptions(): SelectOption[] | undefined {
  const products = useProductListQuery().data?.items;
  return useMemo(() => products?.map(({ id, name }) => ({ id, label: name })), [products]);
}
