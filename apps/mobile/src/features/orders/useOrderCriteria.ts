import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import type { OrderFilter, TabParamList } from '../../navigation/routes.ts';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { useTabState } from '../../navigation/useTabState.ts';

export type OrdersScreenProps = BottomTabScreenProps<TabParamList, 'Orders'>;

export interface OrderCriteria {
  filter: OrderFilter;
  searchText: string;
}

/** The filter and search of the Orders tab. Home replaces them through the route's `filter`. */
export function useOrderCriteria({
  route,
  navigation,
}: OrdersScreenProps): [OrderCriteria, (criteria: OrderCriteria) => void] {
  const { closeDetail } = useDetailNavigation();
  const requestedFilter = route.params?.filter;
  const [criteria, setCriteria] = useTabState<OrderCriteria>('criteria', {
    filter: requestedFilter ?? 'all',
    searchText: '',
  });

  useEffect(() => {
    if (!requestedFilter) return;
    setCriteria({ filter: requestedFilter, searchText: '' });
    // An order that was left open may not match the filter.
    closeDetail();
    // Without the parameter, a later mount does not apply the request again.
    navigation.setParams({ filter: undefined });
  }, [requestedFilter, setCriteria, closeDetail, navigation]);

  return [criteria, setCriteria];
}
