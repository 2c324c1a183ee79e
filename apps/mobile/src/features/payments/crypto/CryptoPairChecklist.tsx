import { TOKEN_CONTRACTS, type CryptoPair } from '@shop/core/chains/tokens';
import { isSameAsset } from '@shop/core/payments/isSameAsset';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Card, CardBlock } from '../../../ui/Card.tsx';
import { Section } from '../../../ui/Section.tsx';
import { SwitchRow } from '../../../ui/SwitchRow.tsx';
import { FieldError } from '../../../ui/TextField.tsx';
import { OtherChainsNotice } from '../../wallet/OtherChainsNotice.tsx';
import { formatAsset } from '../paymentLabels.ts';
import type { PaymentsControl } from '../usePaymentsForm.ts';

const ALL_PAIRS: CryptoPair[] = TOKEN_CONTRACTS.map(({ chain, token }) => ({ chain, token }));

export function CryptoPairChecklist({ control }: { control: PaymentsControl }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'cryptoPairs' });
  const errorMessage = fieldState.error?.message;
  const isEnabled = (pair: CryptoPair): boolean =>
    field.value.some((enabledPair) => isSameAsset(enabledPair, pair));

  function setPairEnabled(changedPair: CryptoPair, value: boolean): void {
    field.onChange(ALL_PAIRS.filter((pair) => (pair === changedPair ? value : isEnabled(pair))));
  }

  return (
    <>
      <Section title="Coins and networks">
        <Card>
          {ALL_PAIRS.map((pair) => (
            <SwitchRow
              key={formatAsset(pair)}
              title={formatAsset(pair)}
              value={isEnabled(pair)}
              onChange={(value) => setPairEnabled(pair, value)}
            />
          ))}
          {errorMessage !== undefined && (
            <CardBlock>
              <FieldError message={errorMessage} />
            </CardBlock>
          )}
        </Card>
      </Section>
      {field.value.some((pair) => pair.chain !== 'base') && <OtherChainsNotice />}
    </>
  );
}
