import type { FundedAddress } from '@shop/core/api/cryptoPayments';
import { CHAINS } from '@shop/core/chains/chains';
import { convertUnitsToCents, formatTokenCents } from '@shop/core/payments/tokenCents';
import Coins from 'lucide-react-native/icons/coins';
import { useCallback, useState, type ReactElement } from 'react';
import { OfflineBanner } from '../../../connection/OfflineBanner.tsx';
import { QueryList } from '../../../connection/QueryList.tsx';
import { Button } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { ScreenHeader } from '../../../ui/ScreenHeader.tsx';
import { Footnote } from '../../../ui/Section.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { useFundedAddressListQuery } from '../queries.ts';
import { AddressBlock } from './AddressBlock.tsx';

function formatBalance({ sweepableUnits, decimals, token, chain }: FundedAddress): string {
  const amountCents = convertUnitsToCents(BigInt(sweepableUnits), decimals);
  return `${formatTokenCents({ token, amountCents })} on ${CHAINS[chain].label}`;
}

function describeWithdrawal({ chain, token }: FundedAddress): string {
  const manualSteps = `open this path in a wallet app, and first send the address a little ${CHAINS[chain].nativeSymbol} for the fee.`;
  return chain === 'base' && token === 'USDC'
    ? `If the key is from this app’s wallet, collect it there. Otherwise ${manualSteps}`
    : `To move it, ${manualSteps}`;
}

function FundedAddressSheet({
  item,
  onClose,
}: {
  item: FundedAddress;
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet
      title={formatBalance(item)}
      message={describeWithdrawal(item)}
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
      onClose={onClose}
    >
      <Card>
        <AddressBlock
          title="Payment address"
          address={item.address}
          derivationPath={item.derivationPath}
        />
      </Card>
      <Footnote>{`Order #${item.orderNumber} · Key ending in ${item.extendedPublicKey.slice(-6)}`}</Footnote>
    </Sheet>
  );
}

export function FundedAddressesScreen(): ReactElement {
  const query = useFundedAddressListQuery();
  const [selectedItem, setSelectedItem] = useState<FundedAddress | null>(null);
  const renderRow = useCallback(
    (item: FundedAddress) => (
      <ListRow
        leading={<IconTile icon={Coins} tone="review" />}
        title={formatBalance(item)}
        subtitle={`#${item.orderNumber} · ${item.derivationPath}`}
        hasChevron
        onPress={() => setSelectedItem(item)}
      />
    ),
    [],
  );
  return (
    <Screen width="form">
      <ScreenHeader title="Funded addresses" />
      <OfflineBanner />
      <QueryList
        query={query}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon={Coins}
            tone="review"
            title="Nothing to collect"
            message="Crypto payments show here until you move them from their order’s address."
          />
        }
      />
      {selectedItem && (
        <FundedAddressSheet item={selectedItem} onClose={() => setSelectedItem(null)} />
      )}
    </Screen>
  );
}
