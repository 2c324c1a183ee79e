import type { ReactElement } from 'react';
import { SwitchRow, type SwitchRowProps } from '../../../ui/SwitchRow.tsx';

export function RecordOnlyRow(props: Pick<SwitchRowProps, 'value' | 'onChange'>): ReactElement {
  return (
    <SwitchRow
      {...props}
      title="Already returned in Stripe"
      subtitle="By a refund there, or a lost dispute."
    />
  );
}
