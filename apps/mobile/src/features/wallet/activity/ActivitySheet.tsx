import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayAndTime } from '../../../format/dates.ts';
import { usePlatformServices } from '../../../platform/usePlatformServices.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { Button } from '../../../ui/Button.tsx';
import { LabelledValue } from '../../../ui/LabelledValue.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { formatExactAmount, formatFee } from '../chain/assets.ts';
import { formatLocalTimestamp } from '../formatLocalTimestamp.ts';
import { FullAddress } from '../FullAddress.tsx';
import { useWalletNavigation } from '../routes.ts';
import { useWalletAction } from '../useWalletAction.ts';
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
  const { system } = usePlatformServices();
  const openExplorer = useWalletAction(() => system.openUrl(`${EXPLORER_URL}/tx/${item.hash}`));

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
          onPress={openExplorer.run}
        />
      )}
      {(item.status === 'pending' || item.status === 'cancelling') && (
        <Button label="Cancel transfer" variant="destructiveSecondary" onPress={handleCancel} />
      )}
    </>
  );
}

export function ActivitySheet({ item, onClose }: ActivitySheetProps): ReactElement {
  const { status, asset, amountUnits, counterparty, timestampMs, feeWei } = item;
  return (
    <Sheet
      title={`${getActivityTitle(item)}: ${formatExactAmount(amountUnits, asset)} ${asset}`}
      message={MESSAGE_BY_STATUS[status]}
      onClose={onClose}
      footer={<ActivityButtons item={item} onClose={onClose} />}
    >
      <View style={styles.badge}>
        <Badge {...BADGE_BY_STATUS[status]} />
      </View>
      {counterparty !== null && (
        <View style={styles.group}>
          <Text variant="secondaryStrong">{getCounterpartyLabel(item)}</Text>
          <FullAddress address={counterparty} />
        </View>
      )}
      <View style={styles.group}>
        <LabelledValue label="Time" value={formatDayAndTime(formatLocalTimestamp(timestampMs))} />
        <LabelledValue label="Network" value="Base" />
        {feeWei !== undefined && <LabelledValue label="Network fee" value={formatFee(feeWei)} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start' },
  group: { gap: spacing.sm },
});
