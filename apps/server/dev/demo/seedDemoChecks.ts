import type { ApprovalDecision, CheckSubmission } from '@shop/core/api/approvals';
import type { Check } from '@shop/core/api/checks';
import { englishCheckMessages } from '@shop/core/messages/checks/en';
import { listApprovals } from '../../src/approvals/approvalQueries.ts';
import { decideApproval } from '../../src/approvals/decideApproval.ts';
import { listDeliveryOptions } from '../../src/catalogue/deliveryOptions.ts';
import { createCheckApproval } from '../../src/checks/checkApprovals.ts';
import { recordCheckPass } from '../../src/checks/checkPasses.ts';
import { upsertCustomer } from '../../src/customers/customers.ts';
import type { OrderRow } from '../../src/db/schema/orders.ts';
import type { ServerContext } from '../../src/http/ServerContext.ts';
import { createOrderQuote } from '../../src/orders/createOrderQuote.ts';
import { getOrderRow } from '../../src/orders/orderRows.ts';
import { MINUTE_MS } from '../../src/runtime/Clock.ts';
import { requireRecord } from '../../src/runtime/errors.ts';
import { advanceChecks } from '../../src/shop/advanceChecks.ts';
import { createCheck } from '../../src/shop/checkCommands.ts';
import { placeOrder } from '../../src/shop/placeOrder.ts';
import { createContextAt } from './createContextAt.ts';
import { findDemoProductIds } from './findDemoProductIds.ts';

const TINCTURE = 'Bitter orange tincture';
const CLINIC_OIL = 'Clinic massage oil';

function placePickupOrder(
  context: ServerContext,
  customerName: string,
  productName: string,
): OrderRow {
  const pickup = listDeliveryOptions(context).find((option) => option.isPickup);
  const items = findDemoProductIds(context, productName).map((productId) => ({
    productId,
    qty: 2,
  }));
  const orderId = placeOrder(context, {
    customerId: upsertCustomer(context, `simulator:${customerName}`, customerName).id,
    quote: createOrderQuote(context, items, requireRecord(pickup, 'Delivery option', 'pickup').id),
    address: null,
  });
  return getOrderRow(context, orderId);
}

function submitAnswer(
  context: ServerContext,
  order: OrderRow,
  check: Check,
  submission: CheckSubmission,
): void {
  createCheckApproval(context, order, check.id, submission);
  advanceChecks(context, order.customerId);
}

function seedLicenceOrder(
  context: ServerContext,
  check: Check,
  name: string,
  number: string,
): void {
  const order = placePickupOrder(context, name, CLINIC_OIL);
  const text = `${name}, ${number}`;
  submitAnswer(context, order, check, {
    type: 'licence',
    checkMessage: check.message,
    name,
    number,
    text,
  });
}

function seedIdLinkOrder(context: ServerContext, ageCheck: Check, idCheck: Check): void {
  const order = placePickupOrder(context, 'Ivo Marin', TINCTURE);
  recordCheckPass(context, order.customerId, ageCheck, context.clock.getTime());
  advanceChecks(context, order.customerId);
  const link = 'https://verify.example.com/results/7f3a91';
  submitAnswer(context, order, idCheck, {
    type: 'id_link',
    checkMessage: idCheck.message,
    link,
    text: link,
  });
}

function decidePendingApprovals(context: ServerContext, decision: ApprovalDecision): void {
  const { items } = listApprovals(context, { kind: 'customer_check', state: 'pending', limit: 50 });
  for (const approval of items) decideApproval(context, approval.id, decision);
}

/**
 * Puts checks on two products, with one declined and two pending approvals. Run it after every
 * other order is seeded, because an order with an unpassed check cannot be confirmed.
 */
export function seedDemoChecks(context: ServerContext): void {
  const { templates } = englishCheckMessages;
  const tinctureIds = findDemoProductIds(context, TINCTURE);
  const ageCheck = createCheck(context, {
    type: 'age',
    message: 'This product contains alcohol. Are you 21 or older?',
    productIds: tinctureIds,
  });
  const idCheck = createCheck(context, {
    type: 'id_link',
    message: 'We verify your ID before your first order of alcohol.',
    providerUrl: 'https://verify.example.com/fern-and-field',
    productIds: tinctureIds,
  });
  const licenceCheck = createCheck(context, {
    type: 'licence',
    message: templates.medicalLicence,
    productIds: findDemoProductIds(context, CLINIC_OIL),
  });
  createCheck(context, { type: 'agreement', message: templates.terms, enabled: false });

  const createPastContext = (ageMinutes: number): ServerContext =>
    createContextAt(context, context.clock.getTime() - ageMinutes * MINUTE_MS);
  seedLicenceOrder(createPastContext(8), licenceCheck, 'Sam Whitlock', 'OR 20417');
  decidePendingApprovals(createPastContext(6), {
    state: 'declined',
    reason: 'The state board lists this licence as expired.',
  });
  seedIdLinkOrder(createPastContext(5), ageCheck, idCheck);
  seedLicenceOrder(createPastContext(3), licenceCheck, 'Dana Reyes', '1234567893');
}
