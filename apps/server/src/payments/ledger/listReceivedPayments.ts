import type { PaymentRow } from '../../db/schema/payments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { listExceptionRows } from './paymentExceptions.ts';
import { listPaymentRows } from './paymentRows.ts';

/** Lists an order's payments without withdrawn money, which is a whole payment or its excess. */
export function listReceivedPayments(context: ShopContext, orderId: string): PaymentRow[] {
  const withdrawals = listExceptionRows(context, orderId).filter(
    ({ state }) => state === 'withdrawn',
  );
  return listPaymentRows(context, orderId).flatMap((payment) => {
    const withdrawal = withdrawals.find(({ paymentId }) => paymentId === payment.id);
    if (!withdrawal) return payment;
    const amountMinor = payment.amountMinor - withdrawal.amountMinor;
    return amountMinor > 0 ? { ...payment, amountMinor } : [];
  });
}
