import type { ShopContext } from '../db/ShopContext.ts';
import { applyOrderTransition } from '../orders/applyOrderTransition.ts';
import { getPaymentSettings } from './paymentSettings.ts';

/** Records the customer's choice of manual payment and sends the owner's instructions. */
export function selectManualPayment(context: ShopContext, orderId: string): void {
  const { manualText } = getPaymentSettings(context);
  applyOrderTransition(context, orderId, {
    name: 'select_payment_method',
    changes: { paymentMethod: 'manual', isTestPayment: false },
    buildNotice: (messages, reference) => ({
      text: messages.formatManualInstructions(reference, manualText),
    }),
  });
}
