import type { MessengerStatus, ServerStatus } from '@shop/core/api/status';
import type { BadgeProps } from '../../ui/Badge.tsx';

export const MESSENGER_STATE_DESCRIPTIONS: Record<
  MessengerStatus['state'],
  { badge: BadgeProps; advice: string }
> = {
  connected: {
    badge: { label: 'Connected', tone: 'success' },
    advice: 'Customers can chat with your shop.',
  },
  connecting: { badge: { label: 'Connecting', tone: 'info' }, advice: 'This takes a moment.' },
  not_installed: {
    badge: { label: 'Not connected', tone: 'attention' },
    advice: 'Install signal-cli on your computer.',
  },
  not_registered: {
    badge: { label: 'Not connected', tone: 'attention' },
    advice: 'Register your shop’s phone number with signal-cli.',
  },
  disconnected: {
    badge: { label: 'Not connected', tone: 'critical' },
    advice: 'Check your computer’s internet connection, and update signal-cli.',
  },
};

export function isMessengerSetUp({ state }: MessengerStatus): boolean {
  return state !== 'not_installed' && state !== 'not_registered';
}

export function hasMessengerProblem({ messenger, undeliveredMessageCount }: ServerStatus): boolean {
  return messenger.state !== 'connected' || undeliveredMessageCount > 0;
}
