import type { PeriodTotal } from '@shop/core/api/home';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, radii, spacing, useColors } from '../../ui/theme.ts';

interface TrendBadgeProps {
  total: PeriodTotal;
  /** Names the previous period for screen readers, such as `yesterday`. */
  comparison: string;
}

/** The change from the previous period. It renders nothing when that period had no payments. */
export function TrendBadge({ total, comparison }: TrendBadgeProps): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  if (total.previousTotalMinor <= 0) return null;

  const percentChange = Math.round((total.totalMinor / total.previousTotalMinor - 1) * 100);
  const isUp = percentChange >= 0;
  const Icon = isUp ? TrendingUp : TrendingDown;
  const color = isUp ? 'heroHighlight' : 'heroTextSecondary';
  const label = `${Math.abs(percentChange).toLocaleString('en')}%`;
  return (
    <View
      accessible
      aria-label={`${isUp ? 'Up' : 'Down'} ${label} on ${comparison}`}
      style={styles.badge}
    >
      <Icon size={14} color={colors[color]} />
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    // The badge adds no height, so the card keeps its size in a period without one.
    marginVertical: -spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.heroMuted,
  },
}));
