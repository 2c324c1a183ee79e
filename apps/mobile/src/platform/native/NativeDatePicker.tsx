import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { formatFullDate } from '../../format/dates.ts';
import { TextButton } from '../../ui/TextButton.tsx';
import { useColors } from '../../ui/theme.ts';
import type { DatePicker, DatePickerProps } from '../DatePicker.ts';

interface PickerOptions {
  value: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

/** The system's pickers work on instants in the phone's zone. Noon exists on every day there. */
function createPickerOptions({ isoDate, onChange }: DatePickerProps): PickerOptions {
  return {
    value: DateTime.fromISO(isoDate).set({ hour: 12 }).toJSDate(),
    onValueChange: (_event, date) => onChange(DateTime.fromJSDate(date).toISODate() ?? isoDate),
  };
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...createPickerOptions(props)}
      display="compact"
      accentColor={useColors().accent}
      accessibilityLabel={props.label}
    />
  );
}

function AndroidDatePicker(props: DatePickerProps): ReactElement {
  return (
    <TextButton
      label={formatFullDate(props.isoDate)}
      onPress={() => DateTimePickerAndroid.open(createPickerOptions(props))}
    />
  );
}

export const NativeDatePicker: DatePicker =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
