import type { ServerStatus } from '@shop/core/api/status';
import { hasPaymentServiceProblem } from '../payments/hasPaymentServiceProblem.ts';
import { isMessengerSetUp } from './messengerStatus.ts';
import { PROBLEM_BY_STORAGE_STATE } from './storageStatus.ts';

interface UrgentProblem {
  message: string;
  /** The screen that shows the remedy. */
  screenName: 'ShopServer' | 'RateLimitCaptcha' | 'UndeliveredMessages';
}

function findMessengerProblem(status: ServerStatus): UrgentProblem | null {
  const { messenger, undeliveredMessageCount } = status;
  // The set-up checklist covers a shop that was never connected.
  if (!isMessengerSetUp(messenger) || messenger.state === 'connecting') return null;
  if (messenger.state !== 'connected') {
    return { message: 'Customers can’t reach your shop on Signal.', screenName: 'ShopServer' };
  }
  if (messenger.isCaptchaRequired) {
    return {
      message: 'Signal is holding back your shop’s messages.',
      screenName: 'RateLimitCaptcha',
    };
  }
  if (undeliveredMessageCount > 0) {
    return {
      message: 'Some messages aren’t reaching your customers.',
      screenName: 'UndeliveredMessages',
    };
  }
  if (messenger.isOutdated) {
    return { message: 'Your Signal connection needs an update.', screenName: 'ShopServer' };
  }
  return null;
}

function findStorageProblem({ storage }: ServerStatus): UrgentProblem | null {
  const problem = PROBLEM_BY_STORAGE_STATE[storage];
  return problem && { message: problem.summary, screenName: 'ShopServer' };
}

function findPaymentProblem(status: ServerStatus): UrgentProblem | null {
  if (!hasPaymentServiceProblem(status)) return null;
  return { message: 'The shop can’t check some payments right now.', screenName: 'ShopServer' };
}

/** Returns the most severe problem that affects orders. The language model is optional, so it has none. */
export function findUrgentProblem(status: ServerStatus): UrgentProblem | null {
  return findStorageProblem(status) ?? findMessengerProblem(status) ?? findPaymentProblem(status);
}
