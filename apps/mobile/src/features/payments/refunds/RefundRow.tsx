import type { Refund } from '@shop/core/api/orderPayments';
import { formatReceivedMoney } from '@shop/core/payments/tokenCents';
import { compact } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { formatDayAndTime } from '../../../format/dates.ts';
import { IconTile } from '../../../ui/IconTile.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import type { Tone } from '../../../ui/theme.ts';

function describeRefund(refund: Refund): { title: string; subtitle: string; tone: Tone } {
  const amount = formatReceivedMoney(refund);
  switch (refund.state) {
    case 'pending':
      return {
        title: `Refunding ${amount}`,
        subtitle: 'Waiting for Stripe. The shop keeps trying.',
        tone: 'attention',
      };
    case 'failed':
      return {
        title: `${amount} not refunded`,
        subtitle: 'Stripe refused. Check the payment in your Stripe dashboard.',
        tone: 'critical',
      };
    case 'succeeded': {
      const restockedQty = sumBy(refund.restockItems, (item) => item.qty);
      const subtitleParts = [
        formatDayAndTime(refund.createdAt),
        restockedQty > 0 && `${restockedQty} back in stock`,
        refund.reason,
      ];
      return {
        title: `${amount} refunded`,
        subtitle: compact(subtitleParts).join(' · '),
        tone: 'neutral',
      };
    }
  }
}

export function RefundRow({ refund }: { refund: Refund }): ReactElement {
  const { tone, ...texts } = describeRefund(refund);
  return <ListRow leading={<IconTile icon={Undo2} tone={tone} />} {...texts} />;
}
