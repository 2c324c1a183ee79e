import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { useWalletNavigation } from '../routes.ts';
import { describeWalletError, isWalletError } from '../WalletError.ts';

export function QuoteFailure({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const navigation = useWalletNavigation();
  const needsEth = isWalletError(error, 'insufficient_fee_balance');
  return (
    <EmptyState
      icon={CircleAlert}
      tone="attention"
      title="This can’t go ahead yet"
      message={describeWalletError(error)}
    >
      {needsEth && <Button label="Receive ETH" onPress={() => navigation.navigate('Receive')} />}
      <Button label="Try again" variant={needsEth ? 'secondary' : 'primary'} onPress={onRetry} />
    </EmptyState>
  );
}
