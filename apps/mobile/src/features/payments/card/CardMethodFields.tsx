import { useNavigation } from '@react-navigation/native';
import type { CardConnection } from '@shop/core/api/payments';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { Card } from '../../../ui/Card.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { MethodSwitchRow } from '../MethodSwitchRow.tsx';
import type { PaymentsControl } from '../usePaymentsForm.ts';
import { CardStatusBadge } from './CardStatusRow.tsx';

interface CardMethodFieldsProps {
  control: PaymentsControl;
  connection: CardConnection | null;
}

export function CardMethodFields({ control, connection }: CardMethodFieldsProps): ReactElement {
  const navigation = useNavigation();
  const openAccount = (): void => navigation.navigate('CardAccount');
  return (
    <Card>
      <MethodSwitchRow
        control={control}
        name="cardEnabled"
        hasKey={connection !== null}
        onAddKey={openAccount}
        leading={<IconTile icon={CreditCard} tone="info" />}
        title="Card"
        subtitle="A Stripe link for each order"
      />
      <ListRow
        title="Stripe account"
        value={connection ? undefined : 'Connect'}
        trailing={connection && <CardStatusBadge connection={connection} />}
        hasChevron
        onPress={openAccount}
      />
    </Card>
  );
}
