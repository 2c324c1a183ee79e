import { randomUUID } from 'node:crypto';
import type { PaymentException } from '@shop/core/api/orderPayments';
import { and, count, eq, ne, type SQL } from 'drizzle-orm';
import { cachePreparedQuery } from '../../db/Database.ts';
import { customers } from '../../db/schema/customers.ts';
import { orders } from '../../db/schema/orders.ts';
import { paymentExceptions, payments, type PaymentExceptionRow } from '../../db/schema/payments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { getProfile } from '../../profile/profile.ts';
import { DomainError, requireRecord } from '../../runtime/errors.ts';
import { formatTimestamp } from '../../runtime/formatTimestamp.ts';
import { canAddToOrder } from './canAddToOrder.ts';

const isOpen = eq(paymentExceptions.state, 'open');

const getOpenCountQuery = cachePreparedQuery((database) =>
  database.select({ exceptionCount: count() }).from(paymentExceptions).where(isOpen).prepare(),
);

export function countOpenExceptions({ database }: ShopContext): number {
  return getOpenCountQuery(database).get()?.exceptionCount ?? 0;
}

export function listExceptionRows(
  { database }: ShopContext,
  orderId: string,
): PaymentExceptionRow[] {
  return database
    .select()
    .from(paymentExceptions)
    .where(eq(paymentExceptions.orderId, orderId))
    .all();
}

export function listOpenExceptionRows(
  context: ShopContext,
  orderId: string,
): PaymentExceptionRow[] {
  return listExceptionRows(context, orderId).filter(({ state }) => state === 'open');
}

export function insertException(
  { database, clock }: ShopContext,
  values: Omit<typeof paymentExceptions.$inferInsert, 'id' | 'state' | 'createdAt'>,
): void {
  database
    .insert(paymentExceptions)
    .values({ ...values, id: randomUUID(), state: 'open', createdAt: clock.getTime() })
    .run();
}

export function setExceptionState(
  { database }: ShopContext,
  exceptionId: string,
  state: PaymentExceptionRow['state'],
): void {
  database
    .update(paymentExceptions)
    .set({ state })
    .where(eq(paymentExceptions.id, exceptionId))
    .run();
}

/** Closes an open exception and returns it. Any other is refused, so money is decided on once. */
export function resolveException(
  context: ShopContext,
  exceptionId: string,
  state: 'accepted' | 'refunded' | 'withdrawn',
): PaymentExceptionRow {
  const exception = requireRecord(
    context.database
      .select()
      .from(paymentExceptions)
      .where(eq(paymentExceptions.id, exceptionId))
      .get(),
    'Payment exception',
    exceptionId,
  );
  if (exception.state !== 'open') {
    throw new DomainError(
      'invalid_transition',
      `Payment exception is not open: exceptionId=${exceptionId}, state=${exception.state}`,
    );
  }
  setExceptionState(context, exceptionId, state);
  return exception;
}

function listExceptions(context: ShopContext, condition: SQL | undefined): PaymentException[] {
  const { timeZone } = getProfile(context);
  return context.database
    .select({
      exception: paymentExceptions,
      payment: payments,
      order: orders,
      customerName: customers.displayName,
    })
    .from(paymentExceptions)
    .innerJoin(payments, eq(payments.id, paymentExceptions.paymentId))
    .innerJoin(orders, eq(orders.id, paymentExceptions.orderId))
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(condition)
    .orderBy(paymentExceptions.paymentId, paymentExceptions.createdAt)
    .all()
    .map(({ exception, payment, order, customerName }) => ({
      ...exception,
      method: payment.method,
      canAddToTotals: !order.isTestPayment && canAddToOrder(exception, payment, order),
      orderNumber: String(order.number),
      customerName,
      createdAt: formatTimestamp(exception.createdAt, timeZone),
    }));
}

/** Returns the exceptions that wait for the owner, oldest first. */
export function listOpenExceptions(context: ShopContext): PaymentException[] {
  return listExceptions(context, isOpen);
}

export function listOrderExceptions(context: ShopContext, orderId: string): PaymentException[] {
  return listExceptions(
    context,
    and(eq(paymentExceptions.orderId, orderId), ne(paymentExceptions.state, 'superseded')),
  );
}
