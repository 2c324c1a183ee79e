import { and, eq, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../db/Database.ts';
import { productChecks, type CheckRow } from '../db/schema/checks.ts';
import { orderLines, orders, type OrderRow } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { DomainError } from '../runtime/errors.ts';
import { listPendingCheckIds, markApprovalsObsolete } from './checkApprovals.ts';
import { listPassedCheckIds } from './checkPasses.ts';
import { listCheckRows } from './checkQueries.ts';
import { deleteOrderQuestion } from './checkQuestions.ts';

const getLineChecksQuery = cachePreparedQuery((database) =>
  database
    .select({ checkId: productChecks.targetId })
    .from(orderLines)
    .innerJoin(productChecks, eq(productChecks.productId, orderLines.productId))
    .where(eq(orderLines.orderNumber, sql.placeholder('orderNumber')))
    .prepare(),
);

/** Returns the checks that apply to the order and that its customer has not passed, in asking order. */
export function listUnpassedChecks(context: ShopContext, order: OrderRow): CheckRow[] {
  const passedCheckIds = listPassedCheckIds(context, order.customerId);
  const lineCheckIds = getLineChecksQuery(context.database)
    .all({ orderNumber: order.number })
    .map((line) => line.checkId);
  return listCheckRows(context)
    .filter((check) => check.enabled && (check.scope === 'shop' || lineCheckIds.includes(check.id)))
    .filter((check) => !passedCheckIds.includes(check.id));
}

/** Returns the orders in `awaiting_checks`, oldest first: one customer's, or everyone's. */
export function listOrdersAwaitingChecks(
  { database }: ShopContext,
  customerId?: string,
): OrderRow[] {
  const isForCustomer = customerId === undefined ? undefined : eq(orders.customerId, customerId);
  return database
    .select()
    .from(orders)
    .where(and(eq(orders.state, 'awaiting_checks'), isForCustomer))
    .orderBy(orders.number)
    .all();
}

export function listOrdersRequiringCheck(
  context: ShopContext,
  customerId: string,
  checkId: string,
): OrderRow[] {
  return listOrdersAwaitingChecks(context, customerId).filter((order) =>
    listUnpassedChecks(context, order).some((check) => check.id === checkId),
  );
}

/** True while the owner has yet to decide one of the order's checks. */
export function isAwaitingApproval(context: ShopContext, order: OrderRow): boolean {
  if (order.state !== 'awaiting_checks') return false;
  const pendingCheckIds = listPendingCheckIds(context, order.customerId);
  return listUnpassedChecks(context, order).some((check) => pendingCheckIds.includes(check.id));
}

/** An order's checks are settled at confirmation, so a check added later does not hold it up. */
export function assertChecksPassed(context: ShopContext, order: OrderRow): void {
  const [check] = order.confirmedAt === null ? listUnpassedChecks(context, order) : [];
  if (check) {
    throw new DomainError(
      'invalid_transition',
      `Order has an unpassed check: orderId=${order.id}, checkId=${check.id}`,
    );
  }
}

/** Closes the customer's pending approvals that none of their orders waits for. */
export function closeObsoleteApprovals(context: ShopContext, customerId: string): void {
  for (const checkId of listPendingCheckIds(context, customerId)) {
    const isRequired = listOrdersRequiringCheck(context, customerId, checkId).length > 0;
    if (!isRequired) markApprovalsObsolete(context, checkId, customerId);
  }
}

/** Closes the question and the approvals of an order that has left `awaiting_checks`. */
export function closeOrderChecks(context: ShopContext, order: OrderRow): void {
  deleteOrderQuestion(context, order.id);
  closeObsoleteApprovals(context, order.customerId);
}
