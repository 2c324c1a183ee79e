import type { Product } from '@shop/core/api/products';
import { filterByWords } from '@shop/core/text/filterByWords';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { useInitialDetail } from '../../navigation/useInitialDetail.ts';
import { useTabState } from '../../navigation/useTabState.ts';
import { CardList } from '../../ui/CardList.tsx';
import { FilterChips, type Choice } from '../../ui/FilterChips.tsx';
import { NoMatches } from '../../ui/NoMatches.tsx';
import { ContentColumn } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { useDebouncedValue } from '../../ui/useDebouncedValue.ts';
import { useCheckListQuery } from '../checks/queries.ts';
import { ProductRow } from './ProductRow.tsx';
import { isLowOnStock, isOutOfStock } from './stockLevel.ts';

const FILTERS = {
  all: { label: 'All', isMatch: () => true },
  lowStock: { label: 'Low stock', isMatch: isLowOnStock },
  outOfStock: { label: 'Out of stock', isMatch: isOutOfStock },
  hidden: { label: 'Hidden', isMatch: (product: Product) => product.isHidden },
};
type ProductFilter = keyof typeof FILTERS;

function listFilterChoices(products: Product[]): Choice<ProductFilter>[] {
  return (Object.keys(FILTERS) as ProductFilter[]).map((value) => ({
    value,
    label: FILTERS[value].label,
    count: products.filter(FILTERS[value].isMatch).length,
  }));
}

function getSearchableText(product: Product): string {
  return `${product.name} ${product.category ?? ''}`;
}

/** The catalogue with its search and filters. */
export function ProductBrowser({ products }: { products: Product[] }): ReactElement {
  const refreshQueries = useRefreshQueries();
  const [filter, setFilter] = useTabState<ProductFilter>('filter', 'all');
  const [searchText, setSearchText] = useTabState('searchText', '');
  const query = useDebouncedValue(searchText);
  const choices = useMemo(() => listFilterChoices(products), [products]);
  const matches = useMemo(
    () => filterByWords(products.filter(FILTERS[filter].isMatch), query, getSearchableText),
    [products, filter, query],
  );

  const { openDetail, selectedRoute } = useDetailNavigation();
  useInitialDetail(matches[0] && { name: 'ProductEditor', params: { productId: matches[0].id } });
  const selectedId =
    selectedRoute?.name === 'ProductEditor' ? selectedRoute.params.productId : null;
  const handleOpenProduct = useCallback(
    (productId: string) => openDetail({ name: 'ProductEditor', params: { productId } }),
    [openDetail],
  );
  const checks = useCheckListQuery().data?.items;
  const renderRow = useCallback(
    (product: Product) => (
      <ProductRow
        product={product}
        checks={checks?.filter(({ id, enabled }) => enabled && product.checkIds.includes(id)) ?? []}
        isSelected={product.id === selectedId}
        onPress={handleOpenProduct}
      />
    ),
    [checks, selectedId, handleOpenProduct],
  );

  function handleShowAll(): void {
    setFilter('all');
    setSearchText('');
  }

  return (
    <>
      <ContentColumn>
        <SearchField placeholder="Search products" value={searchText} onChange={setSearchText} />
      </ContentColumn>
      <FilterChips choices={choices} value={filter} onChange={setFilter} />
      {matches.length === 0 ? (
        <NoMatches
          pluralName="products"
          message="Try another name or filter."
          onShowAll={handleShowAll}
        />
      ) : (
        <CardList
          items={matches}
          renderRow={renderRow}
          scrollResetKey={`${filter}/${query}`}
          onRefresh={refreshQueries}
        />
      )}
    </>
  );
}
