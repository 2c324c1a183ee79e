import { MAX_MANUAL_TEXT_LENGTH } from '@shop/core/api/payments';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSwitchRow, FormTextField } from '../../../forms/fields.tsx';
import { Card, CardBlock } from '../../../ui/Card.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { useEnableOnSetup } from '../useEnableOnSetup.ts';
import type { PaymentsControl } from '../usePaymentsForm.ts';

export function ManualMethodFields({ control }: { control: PaymentsControl }): ReactElement {
  const hasInstructions = useWatch({ control, name: 'manualText' }) !== '';
  useEnableOnSetup(control, 'manualEnabled', hasInstructions);
  return (
    <Card>
      <FormSwitchRow
        control={control}
        name="manualEnabled"
        leading={<IconTile icon={Banknote} tone="success" />}
        title="Manual payment"
        subtitle="Bank transfer or cash"
      />
      <CardBlock>
        <FormTextField
          control={control}
          name="manualText"
          label="Instructions"
          placeholder="For example, your bank details"
          hint="The shop adds the order number and total. You mark each order paid."
          lengthLimit={MAX_MANUAL_TEXT_LENGTH}
          multiline
        />
      </CardBlock>
    </Card>
  );
}
