import { useShowToast } from '../../../ui/toast/useShowToast.ts';
import type { AsyncAction } from '../../../ui/useAsyncAction.ts';
import { useWalletManager } from '../state/walletContext.ts';
import { useWalletAction } from '../useWalletAction.ts';

export function useSavePhrase(successMessage: string): AsyncAction<string> {
  const manager = useWalletManager();
  const showToast = useShowToast();
  return useWalletAction(async (phrase: string) => {
    if (await manager.addWallet(phrase)) showToast('success', successMessage);
  });
}
