import type { PaidTotals, PeriodTotal } from '@shop/core/api/home';
import { formatMoney } from '@shop/core/money/formatMoney';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Amount } from '../../ui/Amount.tsx';
import type { Choice } from '../../ui/FilterChips.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, radii, spacing, useColors } from '../../ui/theme.ts';
import { TotalsChart } from './TotalsChart.tsx';

const PERIODS = {
  today: { caption: 'Paid today', comparison: 'yesterday', chartDayCount: 7 },
  last7Days: {
    caption: 'Paid in the last 7 days',
    comparison: 'the 7 days before',
    chartDayCount: 7,
  },
  last30Days: {
    caption: 'Paid in the last 30 days',
    comparison: 'the 30 days before',
    chartDayCount: 30,
  },
};
type Period = keyof typeof PERIODS;

const PERIOD_CHOICES: Choice<Period>[] = [
  { value: 'today', label: 'Today' },
  { value: 'last7Days', label: '7 days' },
  { value: 'last30Days', label: '30 days' },
];

function TrendBadge({
  total,
  comparison,
}: {
  total: PeriodTotal;
  comparison: string;
}): ReactElement | null {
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
      style={styles.trend}
    >
      <Icon size={14} color={colors[color]} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}

export function TotalsCard({ totals }: { totals: PaidTotals }): ReactElement {
  const styles = useStyles();
  const hasPayments = totals.days.some((day) => day.totalMinor !== 0);
  const [period, setPeriod] = useState<Period>(hasPayments ? 'last7Days' : 'today');
  const { caption, comparison, chartDayCount } = PERIODS[period];
  return (
    <View style={styles.card}>
      <View>
        <Text variant="secondary" color="heroTextSecondary">
          {caption}
        </Text>
        <View style={styles.amountRow}>
          <Amount text={formatMoney(totals[period].totalMinor, totals.currency)} color="heroText" />
          <TrendBadge total={totals[period]} comparison={comparison} />
        </View>
      </View>
      {hasPayments && (
        <TotalsChart days={totals.days.slice(-chartDayCount)} currency={totals.currency} />
      )}
      <SegmentedControl
        variant="hero"
        choices={PERIOD_CHOICES}
        value={period}
        onChange={setPeriod}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.hero,
  },
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  trend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.heroMuted,
  },
}));
