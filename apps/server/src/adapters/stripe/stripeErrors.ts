import { z } from 'zod';
import { CardProcessorError, type CardErrorCode } from '../../payments/card/CardProcessor.ts';

// Any other failure, including an answer that cannot be parsed, leaves the outcome unknown.
const ERROR_CODE_BY_STRIPE_TYPE: Record<string, CardErrorCode> = {
  StripeAuthenticationError: 'key_rejected',
  StripePermissionError: 'key_rejected',
  StripeInvalidRequestError: 'request_rejected',
  StripeCardError: 'request_rejected',
};

const stripeErrorSchema = z.object({ type: z.string(), code: z.string().optional() });

export function getStripeErrorType(error: unknown): string | undefined {
  return stripeErrorSchema.safeParse(error).data?.type;
}

/** Drops Stripe's message, which can quote a part of the key. */
export function convertStripeError(error: unknown): CardProcessorError {
  if (error instanceof CardProcessorError) return error;
  const { type = 'InvalidResponse', code = 'none' } = stripeErrorSchema.safeParse(error).data ?? {};
  return new CardProcessorError(
    ERROR_CODE_BY_STRIPE_TYPE[type] ?? 'unreachable',
    `Stripe request failed: type=${type}, code=${code}`,
  );
}
