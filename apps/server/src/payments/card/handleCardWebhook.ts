import { DomainError } from '../../runtime/errors.ts';
import { listCardAccounts } from './cardAccounts.ts';
import type { CardContext } from './CardProcessor.ts';
import { recordCardCheckout } from './recordCardCheckout.ts';

export async function handleCardWebhook(
  context: CardContext,
  body: Buffer,
  signature: string,
): Promise<void> {
  for (const { webhookSecret } of listCardAccounts(context)) {
    if (webhookSecret === null) continue;
    const verification = await context.cardProcessor.verifyWebhook(body, signature, webhookSecret);
    if (!verification.isAuthentic) continue;
    if (verification.checkout) recordCardCheckout(context, verification.checkout);
    return;
  }
  throw new DomainError('validation_failed', 'Stripe-Signature matches no stored signing secret');
}
