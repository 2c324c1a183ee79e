import type { Page } from '@shop/core/api/common';
import type { Device } from '@shop/core/api/pairing';
import type { QueryState } from '../../connection/SessionCache.ts';
import { useQuery } from '../../connection/useQuery.ts';

export function useDeviceListQuery(): QueryState<Page<Device>> {
  return useQuery({ key: 'devices', fetchData: (client) => client.listDevices() });
}
