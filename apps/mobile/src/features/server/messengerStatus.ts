import { MIN_SIGNAL_CLI_VERSION, type MessengerStatus } from '@shop/core/api/messenger';
import type { ServerStatus } from '@shop/core/api/status';
import type { BadgeProps } from '../../ui/Badge.tsx';

export interface MessengerDescription {
  badge: BadgeProps;
  advice: string;
  /** The screen on which the owner can fix the problem. */
  remedy?: { label: string; screenName: 'ConnectSignal' | 'RateLimitCaptcha' };
}

const DESCRIPTION_BY_STATE: Record<MessengerStatus['state'], MessengerDescription> = {
  connected: {
    badge: { label: 'Connected', tone: 'success' },
    advice: 'Customers can chat with your shop.',
  },
  connecting: {
    badge: { label: 'Connecting', tone: 'info' },
    advice:
      'This takes a moment. If it takes minutes, close any other signal-cli on your computer.',
  },
  not_installed: {
    badge: { label: 'Not installed', tone: 'attention' },
    advice: `Install signal-cli ${MIN_SIGNAL_CLI_VERSION} or later on your computer. The shop finds it within a minute.`,
  },
  not_registered: {
    badge: { label: 'Not connected', tone: 'attention' },
    advice: 'Your shop needs its own phone number on Signal.',
    remedy: { label: 'Connect Signal', screenName: 'ConnectSignal' },
  },
  signed_out: {
    badge: { label: 'Signed out', tone: 'critical' },
    advice:
      'Signal signed your shop out, so customers can’t reach it. Update signal-cli, then connect the same number again.',
    remedy: { label: 'Connect again', screenName: 'ConnectSignal' },
  },
  disconnected: {
    badge: { label: 'Not connected', tone: 'critical' },
    advice:
      'The shop keeps trying. Check your computer’s internet connection, and that signal-cli and Java are up to date.',
  },
};

const OUTDATED_DESCRIPTION: MessengerDescription = {
  badge: { label: 'Update needed', tone: 'attention' },
  advice:
    'Signal stops working with old versions. Update signal-cli on your computer, then restart the shop server.',
};

const CAPTCHA_DESCRIPTION: MessengerDescription = {
  badge: { label: 'Limited', tone: 'critical' },
  advice: 'Signal is holding back your shop’s messages until you solve a captcha.',
  remedy: { label: 'Solve captcha', screenName: 'RateLimitCaptcha' },
};

export function describeMessengerStatus(status: MessengerStatus): MessengerDescription {
  const description = DESCRIPTION_BY_STATE[status.state];
  if (status.state === 'connected' && status.isCaptchaRequired) return CAPTCHA_DESCRIPTION;
  return status.isOutdated ? { ...description, ...OUTDATED_DESCRIPTION } : description;
}

export function isMessengerSetUp({ phoneNumber }: MessengerStatus): boolean {
  return phoneNumber !== null;
}

export function hasMessengerProblem({ messenger, undeliveredMessageCount }: ServerStatus): boolean {
  const { state, isOutdated, isCaptchaRequired } = messenger;
  return state !== 'connected' || isOutdated || isCaptchaRequired || undeliveredMessageCount > 0;
}
