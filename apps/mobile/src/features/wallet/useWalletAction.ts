import { useShowToast } from '../../ui/toast/useShowToast.ts';
import { useAsyncAction, type AsyncAction } from '../../ui/useAsyncAction.ts';
import { describeWalletError } from './WalletError.ts';

/** An asynchronous action that reports its failure in a toast. */
export function useWalletAction<Input = void>(
  performAction: (input: Input) => Promise<unknown>,
): AsyncAction<Input> {
  const showToast = useShowToast();
  return useAsyncAction(performAction, (error) => showToast('error', describeWalletError(error)));
}
