import type { PaidTotals } from '@shop/core/api/home';
import { formatMoney } from '@shop/core/money/formatMoney';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTabState } from '../../navigation/useTabState.ts';
import { Amount } from '../../ui/Amount.tsx';
import type { Choice } from '../../ui/FilterChips.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, radii, spacing } from '../../ui/theme.ts';
import { TotalsChart } from './TotalsChart.tsx';
import { TrendBadge } from './TrendBadge.tsx';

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

export function TotalsCard({ totals }: { totals: PaidTotals }): ReactElement {
  const styles = useStyles();
  const hasPayments = totals.days.some((day) => day.totalMinor !== 0);
  const [period, setPeriod] = useTabState<Period>('period', hasPayments ? 'last7Days' : 'today');
  const { caption, comparison, chartDayCount } = PERIODS[period];
  return (
    <View style={styles.card}>
      <View>
        <View style={styles.captionRow}>
          <Text
            variant="secondary"
            color="heroTextSecondary"
            maxFontSizeMultiplier={1.4}
            style={styles.caption}
          >
            {caption}
          </Text>
          <TrendBadge total={totals[period]} comparison={comparison} />
        </View>
        <Amount text={formatMoney(totals[period].totalMinor, totals.currency)} color="heroText" />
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
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1 },
}));
