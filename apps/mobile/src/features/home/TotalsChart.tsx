import type { DailyTotal } from '@shop/core/api/home';
import { formatMoney } from '@shop/core/money/formatMoney';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatShortDate, formatWeekday } from '../../format/dates.ts';
import { useWindowLayout } from '../../ui/layout.ts';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, spacing } from '../../ui/theme.ts';

/** One bar for each day, ending with today. */
export function TotalsChart({
  days,
  currency,
}: {
  days: DailyTotal[];
  currency: string;
}): ReactElement {
  const styles = useStyles();
  const { isSplit } = useWindowLayout();
  const maxTotalMinor = Math.max(1, ...days.map((day) => day.totalMinor));
  const isWeek = days.length <= 7;
  const labelledDays = isWeek
    ? days
    : days.filter((_day, index) => index === 0 || index === days.length - 1);
  const description = days
    .map((day) => `${formatShortDate(day.date)}: ${formatMoney(day.totalMinor, currency)}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={`Paid by day. ${description}`} style={styles.chart}>
      <View style={[styles.bars, isSplit && styles.tallBars, isWeek && styles.weekGap]}>
        {days.map((day, index) => (
          <View
            key={day.date}
            style={[
              styles.bar,
              index === days.length - 1 && styles.todayBar,
              { height: `${(100 * Math.max(0, day.totalMinor)) / maxTotalMinor}%` },
            ]}
          />
        ))}
      </View>
      <View style={[styles.labels, isWeek && styles.weekGap]}>
        {labelledDays.map(({ date }) => (
          <Text
            key={date}
            variant="caption"
            color="heroTextSecondary"
            align="center"
            maxFontSizeMultiplier={1.1}
            style={isWeek && styles.weekLabel}
          >
            {isWeek ? formatWeekday(date) : formatShortDate(date)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { gap: spacing.xs },
  bars: { height: 68, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  tallBars: { height: 136 },
  weekGap: { gap: spacing.sm },
  bar: { flex: 1, minHeight: 3, borderRadius: 7, backgroundColor: colors.heroBar },
  todayBar: { backgroundColor: colors.heroHighlight },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  weekLabel: { flex: 1 },
}));
