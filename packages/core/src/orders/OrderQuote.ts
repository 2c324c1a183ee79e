import type { OrderLine } from '../api/orders.ts';

export interface CartItem {
  productId: string;
  qty: number;
}

/** A cart and a delivery option at one moment's prices. A placed order stores these values. */
export interface OrderQuote {
  currency: string;
  lines: Omit<OrderLine, 'shortageQty'>[];
  deliveryOptionId: string;
  deliveryName: string;
  deliveryPriceMinor: number;
  isPickup: boolean;
  totalMinor: number;
}
