import type { ComponentType } from 'react';

export interface DatePickerProps {
  /** Names the control for a screen reader. */
  label: string;
  /** A calendar day, as `YYYY-MM-DD`. */
  isoDate: string;
  onChange: (isoDate: string) => void;
}

/** Shows a date, and opens the system's calendar when pressed. */
export type DatePicker = ComponentType<DatePickerProps>;
