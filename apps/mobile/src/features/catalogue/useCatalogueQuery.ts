import { buildCatalogue, type Catalogue } from '@shop/core/catalogue/buildCatalogue';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { combineQueries } from '../../connection/combineQueries.ts';
import type { QueryState } from '../../connection/SessionCache.ts';
import { useDeliveryOptionListQuery } from '../delivery/queries.ts';
import { useProductListQuery } from '../products/queries.ts';
import { useProfileQuery } from '../profile/queries.ts';
import { useShopChatLink } from '../profile/useShopChatLink.ts';

/** An equal catalogue keeps its identity, so a sale that changes only stock does not rebuild the PDF. */
export function useCatalogueQuery(): QueryState<Catalogue> {
  const listsQuery = combineQueries(useProductListQuery(), useDeliveryOptionListQuery());
  const { data, error } = combineQueries(useProfileQuery(), listsQuery);
  const link = useShopChatLink();
  const [catalogue, setCatalogue] = useState<Catalogue>();

  if (data) {
    const [profile, [products, deliveryOptions]] = data;
    const currentCatalogue = buildCatalogue({
      profile,
      products: products.items,
      deliveryOptions: deliveryOptions.items,
      link,
    });
    if (!isEqual(currentCatalogue, catalogue)) setCatalogue(currentCatalogue);
  }
  return { data: catalogue, error };
}
