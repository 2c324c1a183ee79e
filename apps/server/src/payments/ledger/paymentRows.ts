import { eq } from 'drizzle-orm';
import { payments, type PaymentRow } from '../../db/schema/payments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { requireRecord } from '../../runtime/errors.ts';

export function getPaymentRow({ database }: ShopContext, paymentId: number): PaymentRow {
  const payment = database.select().from(payments).where(eq(payments.id, paymentId)).get();
  return requireRecord(payment, 'Payment', paymentId);
}

export function listPaymentRows({ database }: ShopContext, orderId: string): PaymentRow[] {
  return database
    .select()
    .from(payments)
    .where(eq(payments.orderId, orderId))
    .orderBy(payments.id)
    .all();
}
