import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { formatDayAndTime } from '../../../format/dates.ts';
import { Button } from '../../../ui/Button.tsx';
import { CardBlock } from '../../../ui/Card.tsx';
import { LabelledValue } from '../../../ui/LabelledValue.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { useOpenUrl } from '../../../ui/useOpenUrl.ts';
import { AmountCard } from '../AmountCard.tsx';
import { formatFee } from '../chain/assets.ts';
import { formatLocalTimestamp } from '../formatLocalTimestamp.ts';
import { LabelledAddress } from '../LabelledAddress.tsx';
import { useWalletNavigation } from '../routes.ts';
import { BADGE_BY_STATUS, getActivityTitle, getCounterpartyLabel } from './activityLabels.ts';
import type { ActivityItem } from './listActivityItems.ts';

const EXPLORER_URL = 'https://basescan.org';

const MESSAGE_BY_STATUS: Partial<Record<ActivityItem['status'], string>> = {
  pending: 'We keep trying while the wallet is open. It can’t be sent twice.',
  cancelling: 'It may still go through if Base takes it before your cancellation.',
  failed: 'Base refused this transfer. Only the network fee was charged.',
  replaced: 'Another transaction replaced this one, so it was never sent.',
};

interface ActivitySheetProps {
  item: ActivityItem;
  onClose: () => void;
}

function ActivityButtons({ item, onClose }: ActivitySheetProps): ReactElement {
  const navigation = useWalletNavigation();
  const openUrl = useOpenUrl();

  function handleCancel(): void {
    onClose();
    navigation.navigate('CancelTransaction');
  }

  return (
    <>
      {item.hash !== null && (
        <Button
          label="View on Basescan"
          icon={ExternalLink}
          variant="secondary"
          onPress={() => openUrl(`${EXPLORER_URL}/tx/${item.hash}`)}
        />
      )}
      {(item.status === 'pending' || item.status === 'cancelling') && (
        <Button label="Cancel transfer" variant="destructiveSecondary" onPress={handleCancel} />
      )}
    </>
  );
}

export function ActivitySheet({ item, onClose }: ActivitySheetProps): ReactElement {
  const { status, counterparty, timestampMs, feeWei } = item;
  return (
    <Sheet
      title={getActivityTitle(item)}
      message={MESSAGE_BY_STATUS[status]}
      onClose={onClose}
      footer={<ActivityButtons item={item} onClose={onClose} />}
    >
      <AmountCard label="On Base" summary={item} badge={BADGE_BY_STATUS[status]}>
        {counterparty !== null && (
          <LabelledAddress label={getCounterpartyLabel(item)} address={counterparty} />
        )}
        <CardBlock>
          <LabelledValue label="Time" value={formatDayAndTime(formatLocalTimestamp(timestampMs))} />
          {feeWei !== undefined && <LabelledValue label="Network fee" value={formatFee(feeWei)} />}
        </CardBlock>
      </AmountCard>
    </Sheet>
  );
}
