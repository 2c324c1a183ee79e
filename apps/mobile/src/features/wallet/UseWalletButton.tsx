import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { useShowToast } from '../../ui/toast/useShowToast.ts';
import { useAsyncAction } from '../../ui/useAsyncAction.ts';
import { describeWalletError } from './WalletError.ts';

interface UseWalletButtonProps {
  /** Receives the extended public key of the wallet's invoice account. */
  onKey: (extendedPublicKey: string) => void;
  isDisabled?: boolean;
}

/** It can open the wallet's screens, so render it on a screen and not in a sheet. */
export function UseWalletButton({ onKey, isDisabled }: UseWalletButtonProps): ReactElement {
  const navigation = useNavigation();
  const { phraseKeychain } = usePlatformServices();
  const showToast = useShowToast();
  const [isWalletAbsent, setIsWalletAbsent] = useState(false);

  async function exportReceivingKey(): Promise<void> {
    if (!(await phraseKeychain.hasPhrase())) return setIsWalletAbsent(true);
    const { unlockWalletKeys } = await import('./keys/unlockWalletKeys.ts');
    const keys = await unlockWalletKeys(phraseKeychain, 'Receive shop payments in this wallet');
    if (keys) onKey(keys.receivingKey);
  }
  const keyExport = useAsyncAction(exportReceivingKey, (error) =>
    showToast('error', describeWalletError(error)),
  );

  function handleSetUp(): void {
    setIsWalletAbsent(false);
    navigation.navigate('Wallet', { isModal: true });
  }

  return (
    <>
      <Button
        label="Use this wallet"
        icon={Wallet}
        onPress={keyExport.run}
        isBusy={keyExport.isPending}
        isDisabled={isDisabled}
      />
      {isWalletAbsent && (
        <Notice
          tone="attention"
          message="This device has no wallet yet."
          action={{ label: 'Set up wallet', onPress: handleSetUp }}
        />
      )}
    </>
  );
}
