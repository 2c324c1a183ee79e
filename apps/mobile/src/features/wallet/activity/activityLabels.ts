import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { BadgeProps } from '../../../ui/Badge.tsx';
import type { ActivityItem } from './listActivityItems.ts';

const TITLES_BY_KIND = {
  receive: { pending: 'Receiving', confirmed: 'Received', unsuccessful: 'Not received' },
  send: { pending: 'Sending', confirmed: 'Sent', unsuccessful: 'Not sent' },
  sweep: { pending: 'Collecting', confirmed: 'Collected', unsuccessful: 'Not collected' },
};

export const BADGE_BY_STATUS: Record<ActivityItem['status'], BadgeProps> = {
  pending: { label: 'Pending', tone: 'attention', icon: Clock },
  cancelling: { label: 'Cancelling', tone: 'attention', icon: Clock },
  confirmed: { label: 'Confirmed', tone: 'success', icon: Check },
  failed: { label: 'Failed', tone: 'critical', icon: CircleAlert },
  replaced: { label: 'Cancelled', tone: 'neutral', icon: Ban },
};

export function getActivityTitle({ kind, status }: ActivityItem): string {
  const titles = TITLES_BY_KIND[kind];
  if (status === 'confirmed') return titles.confirmed;
  return status === 'pending' || status === 'cancelling' ? titles.pending : titles.unsuccessful;
}

export function getCounterpartyLabel({ kind }: ActivityItem): string {
  return kind === 'send' ? 'To' : 'From';
}
