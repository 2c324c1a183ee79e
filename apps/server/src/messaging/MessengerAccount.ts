import type {
  AccountOutcome,
  RequestVerificationCodeInput,
  VerifyPhoneNumberInput,
} from '@shop/core/api/messenger';
import type { Attachment } from './Attachment.ts';

/** What customers see of the shop in the messenger. */
export interface PublicProfile {
  name: string;
  about: string;
  photo: Attachment | null;
}

export interface AssignedUsername {
  /** Includes the number that the service appended. */
  username: string;
  usernameLink: string;
}

/** The shop's own account with the messenger service. */
export interface MessengerAccount {
  requestVerificationCode(input: RequestVerificationCodeInput): Promise<AccountOutcome>;
  verifyPhoneNumber(input: VerifyPhoneNumberInput): Promise<AccountOutcome>;
  submitRateLimitCaptcha(captcha: string): Promise<AccountOutcome>;
  updateProfile(profile: PublicProfile): Promise<void>;
  /** Resolves to null when the username is taken or refused. */
  setUsername(username: string): Promise<AssignedUsername | null>;
  deleteUsername(): Promise<void>;
}
