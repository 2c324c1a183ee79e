import Store from 'lucide-react-native/icons/store';
import { useContext, type ReactElement } from 'react';
import { SessionContext, useIsOffline } from '../../../connection/sessionContext.ts';
import { useQuery } from '../../../connection/useQuery.ts';
import { formatCount } from '../../../format/numbers.ts';
import { Card } from '../../../ui/Card.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { useIsNarrowWindow } from '../../../ui/layout.ts';
import { ListRow } from '../../../ui/ListRow.tsx';
import { TextButton } from '../../../ui/TextButton.tsx';
import { formatRoundedAmount } from '../chain/assets.ts';
import { useWalletNavigation } from '../routes.ts';
import { useWallet, useWalletState } from '../state/walletContext.ts';
import { hasPendingTransaction } from '../transactions/pendingTransactions.ts';
import { listSweepableBalances } from './listSweepableBalances.ts';

function PairedSweepCard(): ReactElement | null {
  const navigation = useWalletNavigation();
  const wallet = useWallet();
  const { record, isStale } = useWalletState();
  const hasIcon = !useIsNarrowWindow();
  const isOffline = useIsOffline();
  const { data } = useQuery({
    // A mined sweep changes the nonce, which discards the amount from before it.
    key: `sweepable-balances/${wallet.address}/${record.history.latestState.nonce}`,
    fetchData: (client) => listSweepableBalances(wallet, client),
  });
  if (!data || data.balances.length === 0) return null;

  const amountText = `${formatRoundedAmount(data.totalUnits, 'USDC')} USDC`;
  const orderCountText = `${formatCount(data.balances.length, 'order')}${data.hasMore ? ', and more' : ''}`;
  return (
    <Card>
      <ListRow
        title={`${amountText} in takings`}
        subtitle={isOffline ? 'Shop server not reachable' : `From ${orderCountText}`}
        leading={hasIcon && <IconTile icon={Store} tone="success" />}
        trailing={
          <TextButton
            label="Collect"
            isDisabled={isOffline || isStale || hasPendingTransaction(record.transactions)}
            onPress={() => navigation.navigate('Sweep')}
          />
        }
      />
    </Card>
  );
}

/** Shown while the paired shop has takings that this wallet can collect. */
export function SweepCard(): ReactElement | null {
  return useContext(SessionContext) ? <PairedSweepCard /> : null;
}
