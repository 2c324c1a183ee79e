import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { useWalletNavigation } from '../routes.ts';
import { describeWalletError, WalletError, type WalletErrorCode } from '../WalletError.ts';

interface QuoteFailureProps {
  error: unknown;
  onRetry: () => void;
}

export function QuoteFailure({ error, onRetry }: QuoteFailureProps): ReactElement {
  const navigation = useWalletNavigation();
  const changeAmount = { label: 'Change the amount', onPress: () => navigation.goBack() };
  const openOverview = { label: 'See activity', onPress: () => navigation.popTo('WalletOverview') };
  const actionByCode: Partial<Record<WalletErrorCode, typeof changeAmount>> = {
    insufficient_fee_balance: {
      label: 'Receive ETH',
      onPress: () => navigation.navigate('Receive'),
    },
    insufficient_eth: changeAmount,
    insufficient_usdc: changeAmount,
    transaction_pending: openOverview,
    nonce_used: openOverview,
    no_sweepable_balance: openOverview,
    transfer_reverted: {
      label: 'Change the address',
      onPress: () => navigation.popTo('SendRecipient'),
    },
  };
  const action = error instanceof WalletError ? actionByCode[error.code] : undefined;
  return (
    <EmptyState
      icon={CircleAlert}
      tone="attention"
      title="This can’t go ahead yet"
      message={describeWalletError(error)}
    >
      {action && <Button {...action} />}
      <Button label="Try again" variant={action ? 'secondary' : 'primary'} onPress={onRetry} />
    </EmptyState>
  );
}
