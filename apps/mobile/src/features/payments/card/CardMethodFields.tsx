import { useNavigation } from '@react-navigation/native';
import type { CardConnection } from '@shop/core/api/payments';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { FormSwitchRow } from '../../../forms/fields.tsx';
import { Card } from '../../../ui/Card.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import type { PaymentsControl } from '../usePaymentsForm.ts';
import { CardStatusBadge } from './CardStatusRow.tsx';

interface CardMethodFieldsProps {
  control: PaymentsControl;
  connection: CardConnection | null;
}

export function CardMethodFields({ control, connection }: CardMethodFieldsProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <FormSwitchRow
        control={control}
        name="cardEnabled"
        leading={<IconTile icon={CreditCard} tone="info" />}
        title="Card"
        subtitle="A payment link for each order, on your own Stripe account."
      />
      <ListRow
        title="Stripe account"
        value={connection ? undefined : 'Connect'}
        trailing={connection && <CardStatusBadge connection={connection} />}
        hasChevron
        onPress={() => navigation.navigate('CardAccount')}
      />
    </Card>
  );
}
