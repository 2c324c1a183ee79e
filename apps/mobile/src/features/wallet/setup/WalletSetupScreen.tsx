import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../ui/Button.tsx';
import { EmptyState, type EmptyStateProps } from '../../../ui/EmptyState.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { TextButton } from '../../../ui/TextButton.tsx';
import { useAsyncAction } from '../../../ui/useAsyncAction.ts';
import { useWalletNavigation } from '../routes.ts';
import { useWalletManager, useWalletPresence } from '../state/walletContext.ts';
import { useIsWalletOnly } from '../useIsWalletOnly.ts';
import { useWalletAction } from '../useWalletAction.ts';
import { describeWalletError } from '../WalletError.ts';
import { WalletHeader } from '../WalletHeader.tsx';
import { WalletSkeleton } from '../WalletSkeleton.tsx';

const CONTENT_BY_STATUS = {
  absent: {
    icon: WalletIcon,
    title: 'Your own wallet',
    message: 'Hold, receive and send USDC and ETH on Base. Only this device has the keys.',
  },
  record_missing: {
    icon: Lock,
    title: 'Your wallet is still here',
    message: 'This device kept its recovery phrase. Unlock it to see your balance.',
  },
  phrase_missing: {
    icon: KeyRound,
    tone: 'attention',
    title: 'Restore your wallet',
    message:
      'This device no longer has your recovery phrase, which happens when its screen lock is removed. Enter the words you wrote down to reach your money.',
  },
  load_failed: {
    icon: TriangleAlert,
    tone: 'critical',
    title: 'We can’t open your wallet',
    message:
      'This device’s secure storage didn’t answer, and nothing has changed. If this keeps happening, restart the device.',
  },
} satisfies Record<string, EmptyStateProps>;

function AddWalletButtons({ isRestoreExpected }: { isRestoreExpected: boolean }): ReactElement {
  const navigation = useWalletNavigation();
  const manager = useWalletManager();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function openScreen(name: 'CreateWallet' | 'RestoreWallet'): Promise<void> {
    await manager.assertScreenLock();
    setErrorMessage(undefined);
    navigation.navigate(name);
  }
  const { run } = useAsyncAction(openScreen, (error) =>
    setErrorMessage(describeWalletError(error)),
  );

  const createButton = { label: 'Create a wallet', onPress: () => run('CreateWallet') };
  const restoreButton = { label: 'Restore a wallet', onPress: () => run('RestoreWallet') };
  return (
    <>
      {errorMessage !== undefined && <Notice tone="attention" icon={Lock} message={errorMessage} />}
      <Button {...(isRestoreExpected ? restoreButton : createButton)} />
      <Button {...(isRestoreExpected ? createButton : restoreButton)} variant="secondary" />
    </>
  );
}

/** The wallet's first screen until a wallet is open. */
export function WalletSetupScreen(): ReactElement {
  const manager = useWalletManager();
  const navigation = useNavigation();
  const isWalletOnly = useIsWalletOnly();
  const { status } = useWalletPresence();
  const unlock = useWalletAction(() => manager.rebuildRecord());
  if (status === 'loading' || status === 'ready') return <WalletSkeleton />;

  return (
    <Screen width="form">
      <WalletHeader />
      <EmptyState {...CONTENT_BY_STATUS[status]}>
        {(status === 'absent' || status === 'phrase_missing') && (
          <AddWalletButtons isRestoreExpected={status === 'phrase_missing'} />
        )}
        {status === 'record_missing' && (
          <Button label="Unlock wallet" onPress={unlock.run} isBusy={unlock.isPending} />
        )}
        {status === 'load_failed' && (
          <Button label="Try again" onPress={() => void manager.loadWallet()} />
        )}
        {isWalletOnly && (
          <TextButton label="Pair with your shop" onPress={() => navigation.navigate('Pairing')} />
        )}
      </EmptyState>
    </Screen>
  );
}
