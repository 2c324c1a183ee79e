import type { Order, OrderEvent } from '@shop/core/api/orders';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PackageCheck from 'lucide-react-native/icons/package-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { Tone } from '../../ui/theme.ts';
import { CANCEL_REASON_LABELS, PAYMENT_METHOD_LABELS } from './orderLabels.ts';

export function describeOrderEvent(
  event: OrderEvent,
  order: Order,
): { title: string; icon: LucideIcon; tone: Tone } {
  const payment = event.paymentMethod && PAYMENT_METHOD_LABELS[event.paymentMethod];
  switch (event.type) {
    case 'create':
      return { title: 'Ordered in the chat', icon: MessageCircle, tone: 'neutral' };
    case 'confirm':
      return { title: 'Order confirmed', icon: CircleDot, tone: 'info' };
    case 'select_payment_method':
      return { title: `${payment} chosen`, icon: Clock, tone: 'attention' };
    case 'remind':
      return { title: 'Reminder', icon: Bell, tone: 'attention' };
    case 'pay':
      return {
        title: payment ? `${payment} received` : 'Nothing to pay',
        icon: Check,
        tone: 'success',
      };
    case 'accept_late_payment':
      return { title: 'Late payment accepted', icon: Check, tone: 'success' };
    case 'detect_transfer':
      return { title: 'Crypto transfer seen', icon: Eye, tone: 'info' };
    case 'drop_transfer':
      return { title: 'Transfer dropped by the network', icon: X, tone: 'attention' };
    case 'raise_payment_exception':
      return { title: 'Payment didn’t match the order', icon: TriangleAlert, tone: 'critical' };
    case 'refund':
      return { title: 'Refund made', icon: Undo2, tone: 'neutral' };
    case 'withdraw_payment':
      return { title: 'Payment record withdrawn', icon: X, tone: 'neutral' };
    case 'fulfil':
      return { title: 'Order fulfilled', icon: PackageCheck, tone: 'success' };
    case 'cancel':
      return {
        title: order.cancelReason ? CANCEL_REASON_LABELS[order.cancelReason] : 'Cancelled',
        icon: X,
        tone: 'critical',
      };
  }
}
