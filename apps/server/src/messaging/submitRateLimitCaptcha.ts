import type { AccountResult } from '@shop/core/api/messenger';
import type { MessagingContext } from './Messenger.ts';
import { retryUndeliveredMessages } from './undeliveredMessages.ts';

/** Lifts Signal's sending limit, and attempts the waiting messages without their retry delay. */
export async function submitRateLimitCaptcha(
  context: MessagingContext,
  captcha: string,
): Promise<AccountResult> {
  const outcome = await context.messenger.account.submitRateLimitCaptcha(captcha);
  if (outcome === 'accepted') retryUndeliveredMessages(context);
  return { outcome };
}
