import { useHomeSummaryQuery } from '../home/queries.ts';
import { isMessengerSetUp } from '../server/messengerStatus.ts';
import { useServerStatusQuery } from '../server/queries.ts';

/** True when customers can reach the shop and order; undefined while that is loading. */
export function useCanCustomersOrder(): boolean | undefined {
  const readiness = useHomeSummaryQuery().data?.readiness;
  const messenger = useServerStatusQuery().data?.messenger;
  return readiness && messenger && readiness.isAcceptingOrders && isMessengerSetUp(messenger);
}
