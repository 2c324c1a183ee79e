import type { AlertSettings } from '@shop/core/api/alerts';
import type { Page } from '@shop/core/api/common';
import type { CreateInviteInput, Invite } from '@shop/core/api/invites';
import type {
  AccountResult,
  RequestVerificationCodeInput,
  SubmitCaptchaInput,
  UndeliveredMessage,
  UndeliveredMessagesQuery,
  VerifyPhoneNumberInput,
} from '@shop/core/api/messenger';
import type { HttpClient } from '../HttpClient.ts';

// Exceeds the server's own timeout for a request to Signal.
const SIGNAL_TIMEOUT_MS = 130_000;

export interface MessengerResource {
  requestVerificationCode(input: RequestVerificationCodeInput): Promise<AccountResult>;
  verifyPhoneNumber(input: VerifyPhoneNumberInput): Promise<AccountResult>;
  submitRateLimitCaptcha(input: SubmitCaptchaInput): Promise<AccountResult>;
  listUndeliveredMessages(
    query?: Partial<UndeliveredMessagesQuery>,
  ): Promise<Page<UndeliveredMessage>>;
  retryUndeliveredMessages(): Promise<void>;
  retryMessage(messageId: string): Promise<void>;
  discardMessage(messageId: string): Promise<void>;
  listInvites(): Promise<Page<Invite>>;
  createInvite(input: CreateInviteInput): Promise<Invite>;
  revokeInvite(inviteId: string): Promise<void>;
  getAlertSettings(): Promise<AlertSettings>;
  createAlertLinkCode(): Promise<AlertSettings>;
  unlinkAlertAccount(): Promise<AlertSettings>;
}

export function createMessengerResource(http: HttpClient): MessengerResource {
  return {
    requestVerificationCode: (input) => http.post('/messenger/register', input, SIGNAL_TIMEOUT_MS),
    verifyPhoneNumber: (input) => http.post('/messenger/verify', input, SIGNAL_TIMEOUT_MS),
    submitRateLimitCaptcha: (input) => http.post('/messenger/captcha', input, SIGNAL_TIMEOUT_MS),
    listUndeliveredMessages: (query) => http.get('/messages/undelivered', query),
    retryUndeliveredMessages: () => http.post('/messages/undelivered/retry'),
    retryMessage: (messageId) => http.post(`/messages/${messageId}/retry`),
    discardMessage: (messageId) => http.post(`/messages/${messageId}/discard`),
    listInvites: () => http.get('/invites'),
    createInvite: (input) => http.post('/invites', input),
    revokeInvite: (inviteId) => http.delete(`/invites/${inviteId}`),
    getAlertSettings: () => http.get('/alerts'),
    createAlertLinkCode: () => http.post('/alerts/link-code'),
    unlinkAlertAccount: () => http.delete('/alerts'),
  };
}
