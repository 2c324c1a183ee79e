import { zodResolver } from '@hookform/resolvers/zod';
import { dateRangeSchema, type DateRange } from '@shop/core/api/exports';
import { isEqual } from 'es-toolkit/predicate';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getButtonState } from '../../connection/useMutation.ts';
import { FormTextField } from '../../forms/fields.tsx';
import { Card } from '../../ui/Card.tsx';
import { ChoiceRow } from '../../ui/ChoiceRow.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { useIsLargeText } from '../../ui/layout.ts';
import { spacing } from '../../ui/theme.ts';
import { listDateRangePresets } from './dateRangePresets.ts';
import { useCsvExport } from './useCsvExport.ts';

const DATE_FIELDS = [
  { name: 'from', label: 'First day' },
  { name: 'to', label: 'Last day' },
] as const;

function DateFields({ control }: { control: Control<DateRange> }): ReactElement {
  const isSideBySide = !useIsLargeText();
  return (
    <View style={[styles.fields, isSideBySide && styles.row]}>
      {DATE_FIELDS.map((field) => (
        <View key={field.name} style={isSideBySide && styles.rowItem}>
          <FormTextField
            {...field}
            control={control}
            placeholder="YYYY-MM-DD"
            keyboardType="numbers-and-punctuation"
            enterKeyHint="done"
            autoCorrect={false}
          />
        </View>
      ))}
    </View>
  );
}

interface ExportOrdersSheetProps {
  today: string;
  onClose: () => void;
}

export function ExportOrdersSheet({ today, onClose }: ExportOrdersSheetProps): ReactElement {
  const presets = listDateRangePresets(today);
  const { control, reset, handleSubmit } = useForm<DateRange>({
    resolver: zodResolver(dateRangeSchema),
    defaultValues: presets[0]?.dateRange,
  });
  const enteredRange = useWatch({ control });
  const selectedPreset = presets.find(({ dateRange }) => isEqual(dateRange, enteredRange));
  const csvExport = useCsvExport(onClose);
  const submitForm = handleSubmit((dateRange) =>
    csvExport.run({
      fileName: `orders-${dateRange.from}-to-${dateRange.to}.csv`,
      downloadFile: (client, path) => client.downloadOrdersCsv(dateRange, path),
    }),
  );
  const exportButton = { label: 'Export CSV', icon: Share, onPress: () => void submitForm() };

  return (
    <ConfirmSheet
      title="Export orders"
      message="A spreadsheet of orders and their refunds, by the day they were paid."
      confirmButton={{ ...exportButton, ...getButtonState(csvExport) }}
      dismissLabel="Cancel"
      onClose={onClose}
    >
      <DateFields control={control} />
      <Card>
        {presets.map((preset) => (
          <ChoiceRow
            key={preset.label}
            title={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => reset(preset.dateRange)}
          />
        ))}
      </Card>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  rowItem: { flex: 1 },
});
