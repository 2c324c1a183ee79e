import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSwitchRow } from '../../forms/fields.tsx';
import { SwitchRow, type SwitchRowProps } from '../../ui/SwitchRow.tsx';
import { useEnableOnSetup, type MethodSwitchName } from './useEnableOnSetup.ts';
import type { PaymentsControl } from './usePaymentsForm.ts';

interface MethodSwitchRowProps extends Pick<SwitchRowProps, 'leading' | 'title' | 'subtitle'> {
  control: PaymentsControl;
  name: MethodSwitchName;
  hasKey: boolean;
  onAddKey: () => void;
}

/** The switch of a method that needs a key. It asks for a missing key, and turns on once it is added. */
export function MethodSwitchRow({
  control,
  name,
  hasKey,
  onAddKey,
  ...rowProps
}: MethodSwitchRowProps): ReactElement {
  const isEnabled = useWatch({ control, name });
  useEnableOnSetup(control, name, hasKey);
  return hasKey || isEnabled ? (
    <FormSwitchRow {...rowProps} control={control} name={name} />
  ) : (
    <SwitchRow {...rowProps} value={false} onChange={onAddKey} />
  );
}
