import {
  canApplyTransition,
  isUnpaidState,
  ORDER_TRANSITIONS,
  type OrderState,
  type OrderTransitionName,
} from '@shop/core/orders/transitions';
import { eq } from 'drizzle-orm';
import { decrementStock, releaseStock } from '../catalogue/stock.ts';
import { assertChecksPassed, closeOrderChecks } from '../checks/orderChecks.ts';
import { runInTransaction } from '../db/Database.ts';
import { orderLines, orders, type OrderRow } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { DomainError } from '../runtime/errors.ts';
import { getOrderRow, listOrderLines } from './orderRows.ts';
import { recordOrderEvent, type NoticeBuilder } from './recordOrderEvent.ts';

interface TransitionRequest {
  name: OrderTransitionName;
  changes?: Partial<
    Pick<
      OrderRow,
      'paymentMethod' | 'isTestPayment' | 'receivedMinor' | 'trackingText' | 'cancelReason'
    >
  >;
  buildNotice: NoticeBuilder;
}

function getStateEntryChanges(state: OrderState, timeMs: number): Partial<OrderRow> {
  return {
    state,
    stateChangedAt: timeMs,
    remindedAt: null,
    ...(state === 'confirmed' && { confirmedAt: timeMs }),
    ...(state === 'paid' && { paidAt: timeMs, cancelReason: null }),
    ...(state === 'fulfilled' && { fulfilledAt: timeMs }),
  };
}

function updateStock(context: ShopContext, order: OrderRow, nextState: OrderState): void {
  const isReservationEnding = isUnpaidState(order.state) && !isUnpaidState(nextState);
  for (const line of listOrderLines(context, order.number)) {
    if (isReservationEnding) releaseStock(context, line);
    const shortageQty = nextState === 'paid' ? decrementStock(context, line) : 0;
    if (shortageQty > 0) {
      context.database
        .update(orderLines)
        .set({ shortageQty })
        .where(eq(orderLines.id, line.id))
        .run();
    }
  }
}

/**
 * The only function that changes an order's state. The state, the stock, the timeline and the
 * customer's notice commit together, so none of them can be lost or repeated alone.
 */
export function applyOrderTransition(
  context: ShopContext,
  orderId: string,
  { name, changes, buildNotice }: TransitionRequest,
): void {
  runInTransaction(context.database, () => {
    const order = getOrderRow(context, orderId);
    const nextState = ORDER_TRANSITIONS[name].to;
    if (!canApplyTransition(order.state, name)) {
      throw new DomainError(
        'invalid_transition',
        `Invalid order transition: orderId=${orderId}, from=${order.state}, to=${nextState}`,
      );
    }
    if (nextState !== 'cancelled') assertChecksPassed(context, order);

    const values = {
      ...(nextState !== order.state && getStateEntryChanges(nextState, context.clock.getTime())),
      ...changes,
      version: order.version + 1,
    };
    context.database.update(orders).set(values).where(eq(orders.number, order.number)).run();
    updateStock(context, order, nextState);
    if (order.state === 'awaiting_checks') closeOrderChecks(context, order);
    recordOrderEvent(context, { ...order, ...values }, name, buildNotice);
  });
}
