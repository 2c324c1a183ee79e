import type {
  AccountOutcome,
  RequestVerificationCodeInput,
  VerifyPhoneNumberInput,
} from '@shop/core/api/messenger';
import { JSONRPCErrorException } from 'json-rpc-2.0';
import { z } from 'zod';
import type {
  AssignedUsername,
  MessengerAccount,
  PublicProfile,
} from '../../messaging/MessengerAccount.ts';
import { formatDataUri } from './formatDataUri.ts';
import type { SignalCliSupervisor } from './SignalCliSupervisor.ts';
import { convertToAccountOutcome, ERROR_CODES, isSignalError } from './signalErrors.ts';

const usernameResultSchema = z.object({ username: z.string(), usernameLink: z.string() });

export class SignalAccount implements MessengerAccount {
  /** Signal's latest demand for a captcha, and the recipient whose message caused it. */
  challenge: { token: string; recipientId: string } | null = null;
  private readonly supervisor: SignalCliSupervisor;

  constructor(supervisor: SignalCliSupervisor) {
    this.supervisor = supervisor;
  }

  requestVerificationCode(input: RequestVerificationCodeInput): Promise<AccountOutcome> {
    return this.requestOutcome('register', {
      account: input.phoneNumber,
      captcha: input.captcha,
      voice: input.channel === 'voice',
      // signal-cli can still regard a signed-out account as registered.
      reregister: true,
    });
  }

  async verifyPhoneNumber({
    phoneNumber,
    code,
    pin,
  }: VerifyPhoneNumberInput): Promise<AccountOutcome> {
    const outcome = await this.requestOutcome('verify', {
      account: phoneNumber,
      verificationCode: code,
      pin,
    });
    if (outcome === 'accepted') await this.supervisor.refreshAccount();
    return outcome;
  }

  async submitRateLimitCaptcha(captcha: string): Promise<AccountOutcome> {
    if (!this.challenge) return 'accepted';
    const outcome = await this.requestOutcome('submitRateLimitChallenge', {
      account: this.supervisor.status.phoneNumber,
      challenge: this.challenge.token,
      captcha,
    });
    if (outcome === 'accepted') this.challenge = null;
    return outcome;
  }

  async updateProfile({ name, about, photo }: PublicProfile): Promise<void> {
    const avatarParams = photo ? { avatar: formatDataUri(photo) } : { removeAvatar: true };
    await this.supervisor.sendAccountRequest('updateProfile', {
      givenName: name,
      familyName: '',
      about,
      ...avatarParams,
    });
  }

  async setUsername(username: string): Promise<AssignedUsername | null> {
    try {
      const result = await this.supervisor.sendAccountRequest('updateAccount', { username });
      return usernameResultSchema.parse(result);
    } catch (error) {
      if (isSignalError(error, ERROR_CODES.user)) return null;
      throw error;
    }
  }

  async deleteUsername(): Promise<void> {
    await this.supervisor.sendAccountRequest('updateAccount', { deleteUsername: true });
  }

  private async requestOutcome(method: string, params: object): Promise<AccountOutcome> {
    try {
      await this.supervisor.sendRequest(method, params);
      return 'accepted';
    } catch (error) {
      if (!(error instanceof JSONRPCErrorException)) throw error;
      return convertToAccountOutcome(method, error);
    }
  }
}
