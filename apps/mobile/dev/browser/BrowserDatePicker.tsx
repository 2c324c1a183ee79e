import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../src/platform/DatePicker.ts';
import { spacing, useColors } from '../../src/ui/theme.ts';

export function BrowserDatePicker({ label, isoDate, onChange }: DatePickerProps): ReactElement {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label={label}
      value={isoDate}
      onChange={(event) => onChange(event.target.value)}
      style={{
        padding: spacing.xs,
        border: 0,
        borderRadius: spacing.sm,
        font: '16px Inter Variable, sans-serif',
        color: colors.text,
        background: colors.surfaceMuted,
        colorScheme: 'light dark',
      }}
    />
  );
}
