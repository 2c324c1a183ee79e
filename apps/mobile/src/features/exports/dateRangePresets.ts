import type { DateRange } from '@shop/core/api/exports';
import { DateTime } from 'luxon';

const PRESETS = [
  { label: 'This month', unit: 'month', offset: 0 },
  { label: 'Last month', unit: 'month', offset: -1 },
  { label: 'Last quarter', unit: 'quarter', offset: -1 },
  { label: 'This year', unit: 'year', offset: 0 },
  { label: 'Last year', unit: 'year', offset: -1 },
] as const;

export interface DateRangePreset {
  label: string;
  dateRange: DateRange;
}

/** `today` is the shop's calendar day, as `YYYY-MM-DD`. */
export function listDateRangePresets(today: string): DateRangePreset[] {
  return PRESETS.map(({ label, unit, offset }) => {
    const day = DateTime.fromISO(today, { zone: 'utc', locale: 'en-US' }).plus({ [unit]: offset });
    const from = day.startOf(unit).toFormat('yyyy-MM-dd');
    const to = day.endOf(unit).toFormat('yyyy-MM-dd');
    return { label, dateRange: { from, to } };
  });
}
