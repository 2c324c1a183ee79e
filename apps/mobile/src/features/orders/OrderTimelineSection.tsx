import type { MessageStatus, Order } from '@shop/core/api/orders';
import type { ReactElement } from 'react';
import { formatDayAndTime } from '../../format/dates.ts';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { describeOrderEvent } from './describeOrderEvent.ts';
import { getCustomerFirstName } from './orderLabels.ts';

function describeNotice(status: MessageStatus, firstName: string): string {
  const descriptions: Record<MessageStatus, string> = {
    sent: `${firstName} was told`,
    queued: 'Message waiting to be sent',
    undelivered: 'Message not delivered. The shop keeps trying.',
  };
  return descriptions[status];
}

export function OrderTimelineSection({ order }: { order: Order }): ReactElement {
  return (
    <Section title="Timeline">
      <Card>
        {[...order.timeline].reverse().map((event) => {
          const { title, icon, tone } = describeOrderEvent(event, order);
          const time = formatDayAndTime(event.createdAt);
          return (
            <ListRow
              key={event.id}
              leading={<IconTile icon={icon} tone={tone} />}
              title={title}
              subtitle={
                event.noticeStatus
                  ? `${time} · ${describeNotice(event.noticeStatus, getCustomerFirstName(order))}`
                  : time
              }
              subtitleColor={event.noticeStatus === 'undelivered' ? 'critical' : 'textSecondary'}
            />
          );
        })}
      </Card>
    </Section>
  );
}
