import type { DateRange } from '@shop/core/api/exports';
import type { ReactElement } from 'react';
import { Controller, useFormState, type Control } from 'react-hook-form';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Card } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { FieldError } from '../../ui/TextField.tsx';

const DATE_FIELDS = [
  { name: 'from', label: 'First day' },
  { name: 'to', label: 'Last day' },
] as const;

export function DateRangeFields({ control }: { control: Control<DateRange> }): ReactElement {
  const { DatePicker } = usePlatformServices();
  const { errors } = useFormState({ control });
  const errorMessage = (errors.from ?? errors.to)?.message;
  return (
    <>
      <Card>
        {DATE_FIELDS.map(({ name, label }) => (
          <Controller
            key={name}
            name={name}
            control={control}
            // The error of a reversed range belongs to `to`, and either date can correct it.
            rules={{ deps: ['to'] }}
            render={({ field }) => (
              <ListRow
                title={label}
                trailing={
                  <DatePicker label={label} isoDate={field.value} onChange={field.onChange} />
                }
              />
            )}
          />
        ))}
      </Card>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </>
  );
}
