import type {
  AccountResult,
  RequestVerificationCodeInput,
  VerifyPhoneNumberInput,
} from '@shop/core/api/messenger';
import type { MessagingContext } from '../messaging/Messenger.ts';
import { resetSyncedProfile } from './syncedProfile.ts';

function isConnected({ messenger }: MessagingContext): boolean {
  return messenger.getStatus().state === 'connected';
}

export async function requestVerificationCode(
  context: MessagingContext,
  input: RequestVerificationCodeInput,
): Promise<AccountResult> {
  if (isConnected(context)) return { outcome: 'already_registered' };
  return { outcome: await context.messenger.account.requestVerificationCode(input) };
}

export async function verifyPhoneNumber(
  context: MessagingContext,
  input: VerifyPhoneNumberInput,
): Promise<AccountResult> {
  if (isConnected(context)) return { outcome: 'already_registered' };
  // A new registration has no profile or username. Resetting first also covers a lost response.
  resetSyncedProfile(context);
  return { outcome: await context.messenger.account.verifyPhoneNumber(input) };
}
