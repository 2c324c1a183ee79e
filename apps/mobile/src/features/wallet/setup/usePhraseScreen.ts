import { useEffect } from 'react';
import { usePlatformServices } from '../../../platform/usePlatformServices.ts';
import { useShowToast } from '../../../ui/toast/useShowToast.ts';
import type { AsyncAction } from '../../../ui/useAsyncAction.ts';
import { useWalletManager } from '../state/walletContext.ts';
import { useWalletAction } from '../useWalletAction.ts';

/** Blocks screen capture while the screen is mounted, and returns the action that saves a phrase. */
export function usePhraseScreen(successMessage: string): AsyncAction<string> {
  const manager = useWalletManager();
  const { system } = usePlatformServices();
  const showToast = useShowToast();

  useEffect(() => {
    system.setScreenCaptureBlocked(true);
    return () => system.setScreenCaptureBlocked(false);
  }, [system]);

  return useWalletAction(async (phrase: string) => {
    if (await manager.addWallet(phrase)) showToast('success', successMessage);
  });
}
