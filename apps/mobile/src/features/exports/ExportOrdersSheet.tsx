import { zodResolver } from '@hookform/resolvers/zod';
import { dateRangeSchema, type DateRange } from '@shop/core/api/exports';
import { isEqual } from 'es-toolkit/predicate';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { getButtonState } from '../../connection/useMutation.ts';
import { Card } from '../../ui/Card.tsx';
import { ChoiceRow } from '../../ui/ChoiceRow.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { DateRangeFields } from './DateRangeFields.tsx';
import { listDateRangePresets } from './dateRangePresets.ts';
import { useCsvExport } from './useCsvExport.ts';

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
      <DateRangeFields control={control} />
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
