import type { Restore } from '@shop/core/api/backup';
import type { OpenOrderCounts } from '@shop/core/api/home';
import type { Device } from '@shop/core/api/pairing';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { formatShortDate, formatTime } from '../../format/dates.ts';
import { Card } from '../../ui/Card.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { ScrollContent } from '../../ui/Screen.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { DeviceList } from '../devices/DeviceList.tsx';
import { OpenOrdersCard } from './OpenOrdersCard.tsx';
import { PaymentScanRow } from './PaymentScanRow.tsx';
import { RevertedChangesCard } from './RevertedChangesCard.tsx';

interface RestoreChecklistProps {
  restore: Restore;
  unmatchedPaymentCount: number;
  openOrderCounts: OpenOrderCounts;
  devices: Device[];
}

/** The records that the owner checks before a restored shop resumes. */
export function RestoreChecklist(props: RestoreChecklistProps): ReactElement {
  const { restore, unmatchedPaymentCount, openOrderCounts, devices } = props;
  const refreshQueries = useRefreshQueries();
  return (
    <ScrollContent onRefresh={refreshQueries}>
      <Notice
        tone="attention"
        icon={CirclePause}
        title={`Restored to ${formatShortDate(restore.backupCreatedAt)}, ${formatTime(restore.backupCreatedAt)}`}
        message="Later orders and changes are missing. Your shop stays paused while you check it."
      />
      <Section title="Payments">
        <Card>
          <PaymentScanRow scanState={restore.scanState} paymentCount={unmatchedPaymentCount} />
        </Card>
      </Section>
      <Section title="Devices">
        <DeviceList devices={devices} />
      </Section>
      <Footnote>Devices that you removed after the backup have access again.</Footnote>
      <Section title="Open orders">
        <OpenOrdersCard counts={openOrderCounts} />
      </Section>
      <Footnote>Update any that were paid, sent or cancelled since.</Footnote>
      <Section title="Also check">
        <RevertedChangesCard />
      </Section>
    </ScrollContent>
  );
}
