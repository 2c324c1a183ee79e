import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, radii, spacing } from '../../ui/theme.ts';
import { useHomeSummaryQuery } from '../home/queries.ts';
import { getShopName } from './profileLabels.ts';
import { useProfileQuery } from './queries.ts';
import { ShopAvatar } from './ShopAvatar.tsx';
import { useCanCustomersOrder } from './useCanCustomersOrder.ts';

/** Returns null while the profile or the shop's readiness is loading. */
function useOrderingStatusLabel(): string | null {
  const profile = useProfileQuery().data;
  const summary = useHomeSummaryQuery().data;
  const canCustomersOrder = useCanCustomersOrder();
  if (!profile || canCustomersOrder === undefined) return null;
  if (canCustomersOrder) return 'Open for orders';
  if (!profile.isOpen) return 'Closed';
  return summary?.isPausedAfterRestore ? 'Paused' : 'Not open yet';
}

/** The shop's photo and name, and whether it takes orders. */
export function ShopIdentity({ nameVariant }: { nameVariant: 'title' | 'button' }): ReactElement {
  const styles = useStyles();
  const profile = useProfileQuery().data;
  const canCustomersOrder = useCanCustomersOrder();
  const statusLabel = useOrderingStatusLabel();
  return (
    <View style={styles.identity}>
      <ShopAvatar size={44} />
      <View style={styles.texts}>
        <Text role="heading" variant={nameVariant} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {getShopName(profile)}
        </Text>
        {statusLabel && (
          <View style={styles.status}>
            <View style={[styles.dot, canCustomersOrder && styles.openDot]} />
            <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.2}>
              {statusLabel}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.outline },
  openDot: { backgroundColor: colors.accent },
}));
