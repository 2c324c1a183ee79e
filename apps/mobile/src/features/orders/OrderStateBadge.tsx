import type { OrderSummary } from '@shop/core/api/orders';
import type { OrderState } from '@shop/core/orders/transitions';
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Shield from 'lucide-react-native/icons/shield';
import Undo2 from 'lucide-react-native/icons/undo-2';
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
  if (order.isFullyRefunded) return <Badge label="Refunded" tone="neutral" icon={Undo2} />;
  if (order.isTestPayment && order.state === 'paid') {
    return <Badge label="Test payment" tone="attention" icon={FlaskConical} />;
  }
  return <Badge {...BADGE_BY_STATE[order.state]} />;
}
