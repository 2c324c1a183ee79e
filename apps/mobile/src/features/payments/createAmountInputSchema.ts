import { refundOrderSchema } from '@shop/core/api/orderPayments';
import { z } from 'zod';
import { createPriceInputSchema } from '../../forms/createPriceInputSchema.ts';

/** Turns the typed amount of a payment or a refund into minor units above zero. */
export function createAmountInputSchema(currency: string): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1, 'Enter an amount.')
    .pipe(createPriceInputSchema(currency))
    .pipe(refundOrderSchema.shape.amountMinor);
}
