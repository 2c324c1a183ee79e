import type { AgentChange } from '@shop/core/api/agentChanges';
import type { DetailRoute } from '../../navigation/useDetailNavigation.ts';

/** Returns the screen of an updated record. A created or deleted record may not exist. */
export function findRecordRoute({ subject, action, recordId }: AgentChange): DetailRoute | null {
  if (action !== 'update') return null;
  switch (subject) {
    case 'product':
      return { name: 'ProductEditor', params: { productId: recordId } };
    case 'delivery_option':
      return { name: 'DeliveryOptionEditor', params: { optionId: recordId } };
    case 'check':
      return { name: 'CheckEditor', params: { checkId: recordId } };
    case 'document':
      return { name: 'DocumentEditor', params: { documentId: recordId } };
    case 'profile':
      return { name: 'ShopProfile' };
    case 'payments':
    case 'receiving_key':
      return { name: 'Payments' };
    case 'invite':
    case 'import':
      return null;
  }
}
