import type { OrderSummary } from '@shop/core/api/orders';
import type { OrderState } from '@shop/core/orders/transitions';
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Shield from 'lucide-react-native/icons/shield';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '../../ui/Badge.tsx';

const BADGE_BY_STATE: Record<OrderState, BadgeProps> = {
  awaiting_checks: { label: 'Awaiting checks', tone: 'review', icon: Shield },
  confirmed: { label: 'Confirmed', tone: 'info', icon: CircleDot },
  awaiting_payment: { label: 'Awaiting payment', tone: 'attention', icon: Clock },
  paid: { label: 'Paid', tone: 'success', icon: Check },
  fulfilled: { label: 'Fulfilled', tone: 'neutral', icon: PackageCheck },
  cancelled: { label: 'Cancelled', tone: 'critical', icon: X },
};

export function OrderStateBadge({ order }: { order: OrderSummary }): ReactElement {
  if (order.isOverdue) return <Badge label="Overdue" tone="critical" icon={ClockAlert} />;
  return <Badge {...BADGE_BY_STATE[order.state]} />;
}
