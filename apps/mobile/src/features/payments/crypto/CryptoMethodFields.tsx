import { useNavigation } from '@react-navigation/native';
import type { ReceivingKey } from '@shop/core/api/cryptoPayments';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '../../../forms/fields.tsx';
import { Card, CardBlock } from '../../../ui/Card.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { MethodSwitchRow } from '../MethodSwitchRow.tsx';
import type { PaymentsControl } from '../usePaymentsForm.ts';
import { CryptoPairChecklist } from './CryptoPairChecklist.tsx';

interface CryptoMethodFieldsProps {
  control: PaymentsControl;
  receivingKey: ReceivingKey | null;
  currency: string;
}

export function CryptoMethodFields({
  control,
  receivingKey,
  currency,
}: CryptoMethodFieldsProps): ReactElement {
  const navigation = useNavigation();
  const openReceivingKey = (): void => navigation.navigate('ReceivingKey');
  const isEnabled = useWatch({ control, name: 'cryptoEnabled' });
  return (
    <>
      <Card>
        <MethodSwitchRow
          control={control}
          name="cryptoEnabled"
          hasKey={receivingKey !== null}
          onAddKey={openReceivingKey}
          leading={<IconTile icon={Coins} tone="review" />}
          title="Crypto"
          subtitle="USDC or USDT to your wallet"
        />
        <ListRow
          title="Receiving key"
          value={receivingKey ? `xpub…${receivingKey.extendedPublicKey.slice(-6)}` : 'Add'}
          hasChevron
          onPress={openReceivingKey}
        />
        {receivingKey && (
          <ListRow
            title="Funded addresses"
            hasChevron
            onPress={() => navigation.navigate('FundedAddresses')}
          />
        )}
        {currency !== 'USD' && (
          <CardBlock>
            <FormTextField
              control={control}
              name="usdRate"
              label={`US dollars for 1 ${currency}`}
              hint="These coins follow the dollar. Keep your rate up to date: each order keeps the one it started with."
              inputMode="decimal"
              enterKeyHint="done"
            />
          </CardBlock>
        )}
      </Card>
      {isEnabled && <CryptoPairChecklist control={control} />}
    </>
  );
}
