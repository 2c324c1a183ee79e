import { TOKEN_CONTRACTS, type CryptoPair } from '@shop/core/chains/tokens';
import { isSameAsset } from '@shop/core/payments/isSameAsset';
import { partition } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { RowError } from '../../../forms/fields.tsx';
import { Card, CardBlock } from '../../../ui/Card.tsx';
import { Section } from '../../../ui/Section.tsx';
import { SwitchRow } from '../../../ui/SwitchRow.tsx';
import { Text } from '../../../ui/Text.tsx';
import { formatAsset } from '../paymentLabels.ts';
import type { PaymentsControl } from '../usePaymentsForm.ts';

const ALL_PAIRS: CryptoPair[] = TOKEN_CONTRACTS.map(({ chain, token }) => ({ chain, token }));
const [BASE_PAIRS, OTHER_PAIRS] = partition(ALL_PAIRS, ({ chain }) => chain === 'base');

export function CryptoPairChecklist({ control }: { control: PaymentsControl }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'cryptoPairs' });
  const isEnabled = (pair: CryptoPair): boolean =>
    field.value.some((enabledPair) => isSameAsset(enabledPair, pair));

  function setPairEnabled(changedPair: CryptoPair, value: boolean): void {
    field.onChange(ALL_PAIRS.filter((pair) => (pair === changedPair ? value : isEnabled(pair))));
  }

  function renderPair(pair: CryptoPair): ReactElement {
    return (
      <SwitchRow
        key={formatAsset(pair)}
        title={formatAsset(pair)}
        value={isEnabled(pair)}
        onChange={(value) => setPairEnabled(pair, value)}
      />
    );
  }

  return (
    <>
      <Section title="Recommended network">
        <Card>
          {BASE_PAIRS.map(renderPair)}
          <RowError message={fieldState.error?.message} />
        </Card>
      </Section>
      <Section title="Other networks">
        <Card>
          <CardBlock>
            <Text variant="secondaryStrong">This app can’t collect from these.</Text>
            <Text variant="secondary" color="textSecondary">
              You move each payment from its own address with another wallet app, and pay a network
              fee each time.
            </Text>
          </CardBlock>
          {OTHER_PAIRS.map(renderPair)}
        </Card>
      </Section>
    </>
  );
}
