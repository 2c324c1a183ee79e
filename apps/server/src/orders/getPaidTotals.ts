import type { DailyTotal, PaidTotals, PeriodTotal } from '@shop/core/api/home';
import { and, gte, lt, not, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import { DateTime } from 'luxon';
import { cachePreparedQuery } from '../db/Database.ts';
import { orders } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProfile } from '../profile/profile.ts';
import { getZone } from '../runtime/getZone.ts';

const LONGEST_PERIOD_DAYS = 30;

const getPaidSumQuery = cachePreparedQuery((database) =>
  database
    .select({
      totalMinor: sql<number | null>`sum(${orders.receivedMinor} - ${orders.refundedMinor})`,
    })
    .from(orders)
    .where(
      and(
        gte(orders.paidAt, sql.placeholder('startMs')),
        lt(orders.paidAt, sql.placeholder('endMs')),
        not(orders.isTestPayment),
      ),
    )
    .prepare(),
);

/** Returns one total for each of the last `dayCount` calendar days in `timeZone`, ending today. */
function listDailyTotals(
  { database, clock }: ShopContext,
  timeZone: string,
  dayCount: number,
): DailyTotal[] {
  const dailyTotals: DailyTotal[] = [];
  const zone = getZone(timeZone);
  let endMs = DateTime.fromMillis(clock.getTime(), { zone }).endOf('day').toMillis() + 1;
  while (dailyTotals.length < dayCount) {
    const dayStart = DateTime.fromMillis(endMs - 1, { zone }).startOf('day');
    const startMs = dayStart.toMillis();
    const totalMinor = getPaidSumQuery(database).get({ startMs, endMs })?.totalMinor ?? 0;
    dailyTotals.unshift({ date: dayStart.toFormat('yyyy-MM-dd', { locale: 'en' }), totalMinor });
    endMs = startMs;
  }
  return dailyTotals;
}

function sumPeriod(dailyTotals: DailyTotal[], dayCount: number): PeriodTotal {
  return {
    totalMinor: sumBy(dailyTotals.slice(-dayCount), (day) => day.totalMinor),
    previousTotalMinor: sumBy(dailyTotals.slice(-2 * dayCount, -dayCount), (day) => day.totalMinor),
  };
}

/** Sums what orders have received less their refunds, by payment day. Test payments are omitted. */
export function getPaidTotals(context: ShopContext): PaidTotals {
  const { currency, timeZone } = getProfile(context);
  const dailyTotals = listDailyTotals(context, timeZone, 2 * LONGEST_PERIOD_DAYS);
  return {
    currency,
    today: sumPeriod(dailyTotals, 1),
    last7Days: sumPeriod(dailyTotals, 7),
    last30Days: sumPeriod(dailyTotals, LONGEST_PERIOD_DAYS),
    days: dailyTotals.slice(-LONGEST_PERIOD_DAYS),
  };
}
