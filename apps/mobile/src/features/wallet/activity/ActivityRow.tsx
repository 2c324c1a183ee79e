import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeOrDate } from '../../../format/dates.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { useIsLargeText, useIsNarrowWindow } from '../../../ui/layout.ts';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Text } from '../../../ui/Text.tsx';
import { formatRoundedAmount } from '../chain/assets.ts';
import { formatLocalTimestamp } from '../formatLocalTimestamp.ts';
import { formatShortAddress } from '../formatShortAddress.ts';
import { BADGE_BY_STATUS, getActivityTitle, getCounterpartyLabel } from './activityLabels.ts';
import type { ActivityItem } from './listActivityItems.ts';

const ICON_BY_KIND = { receive: ArrowDownLeft, send: ArrowUpRight, sweep: Store };

function getSubtitle(item: ActivityItem): string | undefined {
  if (item.kind === 'sweep') return 'Shop takings';
  if (item.counterparty === null) return undefined;
  return `${getCounterpartyLabel(item)} ${formatShortAddress(item.counterparty)}`;
}

export function ActivityRow({
  item,
  onPress,
}: {
  item: ActivityItem;
  onPress: () => void;
}): ReactElement {
  const { kind, status, asset, amountUnits, timestampMs } = item;
  const isCredited = kind !== 'send' && status === 'confirmed';
  const amountColor = isCredited ? 'success' : 'text';
  const isUnsuccessful = status === 'failed' || status === 'replaced';
  // In a narrow window, the icon would make the address wrap.
  const hasIcon = !useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      title={getActivityTitle(item)}
      subtitle={getSubtitle(item)}
      leading={
        hasIcon && <IconTile icon={ICON_BY_KIND[kind]} tone={isCredited ? 'success' : 'neutral'} />
      }
      trailing={
        <View style={isLargeText ? styles.stackedTrailing : styles.trailing}>
          <Text
            variant="secondaryStrong"
            color={isUnsuccessful ? 'textSecondary' : amountColor}
            isTabular
            style={isUnsuccessful && styles.unsuccessfulAmount}
          >
            {`${kind === 'send' ? '−' : '+'}${formatRoundedAmount(amountUnits, asset)} ${asset}`}
          </Text>
          {status === 'confirmed' ? (
            <Text variant="secondary" color="textSecondary">
              {formatTimeOrDate(formatLocalTimestamp(timestampMs))}
            </Text>
          ) : (
            <Badge {...BADGE_BY_STATUS[status]} />
          )}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { marginLeft: 'auto', alignItems: 'flex-end', gap: 2 },
  unsuccessfulAmount: { textDecorationLine: 'line-through' },
  stackedTrailing: { alignItems: 'flex-start', gap: 2 },
});
