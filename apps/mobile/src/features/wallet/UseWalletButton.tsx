import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button, type ButtonProps } from '../../ui/Button.tsx';
import { useWalletAction } from './useWalletAction.ts';

interface UseWalletButtonProps extends Pick<ButtonProps, 'variant' | 'isDisabled'> {
  /** Receives the extended public key of the wallet's invoice account. */
  onKey: (extendedPublicKey: string) => void;
}

/** It can open the wallet's screens, so render it on a screen and not in a sheet. */
export function UseWalletButton({ onKey, ...buttonProps }: UseWalletButtonProps): ReactElement {
  const navigation = useNavigation();
  const { phraseKeychain } = usePlatformServices();

  /** Resolves when the owner is back on this screen, with or without a wallet. */
  function openWalletSetup(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate('Wallet', { isModal: true });
    });
  }

  async function exportReceivingKey(): Promise<void> {
    if (!(await phraseKeychain.hasPhrase())) {
      await openWalletSetup();
      if (!(await phraseKeychain.hasPhrase())) return;
    }
    const { unlockWalletKeys } = await import('./keys/unlockWalletKeys.ts');
    const keys = await unlockWalletKeys(phraseKeychain, 'Receive shop payments in this wallet');
    if (keys) onKey(keys.receivingKey);
  }
  const keyExport = useWalletAction(exportReceivingKey);

  return (
    <Button
      {...buttonProps}
      label="Use this wallet"
      icon={Wallet}
      onPress={keyExport.run}
      isBusy={keyExport.isPending}
    />
  );
}
