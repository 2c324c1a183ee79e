import type { ApprovalDecision, CustomerApproval } from '@shop/core/api/approvals';
import { getCheckMessages } from '@shop/core/messages/checks/getCheckMessages';
import { recordCheckPass } from '../checks/checkPasses.ts';
import { getCheckRow } from '../checks/checkQueries.ts';
import { listOrdersRequiringCheck } from '../checks/orderChecks.ts';
import { getCustomer } from '../customers/customers.ts';
import { getCustomerLanguage } from '../customers/getCustomerLanguage.ts';
import { predatesIdentityChange } from '../customers/predatesIdentityChange.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { enqueueMessage } from '../messaging/outbox.ts';
import { cancelOrder } from '../orders/cancelOrder.ts';
import { restartExpiryPeriod } from '../orders/restartExpiryPeriod.ts';
import { advanceChecks } from '../shop/advanceChecks.ts';

/** One decision covers every order of the customer that waits for the check. */
export function applyCheckDecision(
  context: ShopContext,
  { customerId, checkId, payload, createdAt }: CustomerApproval,
  decision: ApprovalDecision,
): void {
  const customer = getCustomer(context, customerId);
  const messages = getCheckMessages(getCustomerLanguage(context, customer));
  const orders = listOrdersRequiringCheck(context, customerId, checkId);
  if (decision.state === 'declined') {
    const note = messages.formatDeclineReason(decision.reason);
    for (const order of orders) cancelOrder(context, order.id, 'check_failed', note);
    return;
  }

  const answeredAt = Date.parse(createdAt);
  recordCheckPass(context, customerId, getCheckRow(context, checkId), answeredAt);
  enqueueMessage(context, customer.messengerHandle, {
    text: messages.approved[payload.type],
    isWithheld: predatesIdentityChange(customer, answeredAt),
  });
  for (const order of orders) restartExpiryPeriod(context, order.id);
  advanceChecks(context, customerId);
}
