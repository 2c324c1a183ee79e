import type { CartItem } from '@shop/core/orders/OrderQuote';
import { sumBy } from 'es-toolkit/math';
import type { OrderRow } from '../../db/schema/orders.ts';
import type { RefundRow } from '../../db/schema/refunds.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { listOrderLines } from '../../orders/orderRows.ts';
import { DomainError } from '../../runtime/errors.ts';

function sumProductQty(items: CartItem[], productId: string): number {
  return sumBy(items, (item) => (item.productId === productId ? item.qty : 0));
}

export function listRestockableItems(
  context: ShopContext,
  order: OrderRow,
  refunds: RefundRow[],
): CartItem[] {
  if (order.paidAt === null) return [];
  const restockedItems = refunds.flatMap((refund) => refund.restockItems);
  return listOrderLines(context, order.number)
    .map(({ productId, qty, shortageQty }) => ({
      productId,
      qty: qty - shortageQty - sumProductQty(restockedItems, productId),
    }))
    .filter((item) => item.qty > 0);
}

export function assertRestockable(items: CartItem[], restockableItems: CartItem[]): void {
  for (const { productId } of items) {
    const qty = sumProductQty(items, productId);
    const restockableQty = sumProductQty(restockableItems, productId);
    if (qty > restockableQty) {
      throw new DomainError(
        'validation_failed',
        `Restock exceeds the order: productId=${productId}, qty=${qty}, restockableQty=${restockableQty}`,
        { restockItems: 'Some of these items are already back in stock.' },
      );
    }
  }
}

export function limitRestockItems(items: CartItem[], restockableItems: CartItem[]): CartItem[] {
  return restockableItems
    .map(({ productId, qty }) => ({
      productId,
      qty: Math.min(qty, sumProductQty(items, productId)),
    }))
    .filter((item) => item.qty > 0);
}
