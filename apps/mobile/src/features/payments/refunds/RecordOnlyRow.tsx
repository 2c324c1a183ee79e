import type { ReactElement } from 'react';
import { SwitchRow, type SwitchRowProps } from '../../../ui/SwitchRow.tsx';

export function RecordOnlyRow(props: Pick<SwitchRowProps, 'value' | 'onChange'>): ReactElement {
  return <SwitchRow {...props} title="I already refunded it in Stripe" />;
}
