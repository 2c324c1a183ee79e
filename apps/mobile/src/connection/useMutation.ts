import type { ShopClient } from '@shop/client';
import { useShowToast } from '../ui/toast/useShowToast.ts';
import { useAsyncAction, type AsyncAction } from '../ui/useAsyncAction.ts';
import { describeError } from './describeError.ts';
import type { Query } from './SessionCache.ts';
import { useIsOffline, useSession } from './sessionContext.ts';

interface MutationOptions<Input, Result> {
  sendRequest: (client: ShopClient, input: Input) => Promise<Result>;
  /** The query whose cached data the result replaces. */
  resultQuery?: Query<Result & object>;
  successMessage?: string | ((result: Result) => string);
  onSuccess?: (result: Result) => void;
  /** Replaces the error toast. */
  onError?: (error: unknown) => void;
}

export interface Mutation<Input = void> extends AsyncAction<Input> {
  /** True while the server is unreachable: writes are never queued. */
  isDisabled: boolean;
}

/** A server write. Whatever its outcome, the data on screen is fetched again afterwards. */
export function useMutation<Input = void, Result = void>(
  options: MutationOptions<Input, Result>,
): Mutation<Input> {
  const { sendRequest, resultQuery, successMessage, onSuccess, onError } = options;
  const { client, cache } = useSession();
  const showToast = useShowToast();

  async function performMutation(input: Input): Promise<void> {
    try {
      const result = await sendRequest(client, input);
      if (resultQuery) cache.getEntry(resultQuery).setData(result as Result & object);
      if (successMessage) {
        showToast(
          'success',
          typeof successMessage === 'string' ? successMessage : successMessage(result),
        );
      }
      onSuccess?.(result);
    } finally {
      void cache.refreshObservedEntries();
    }
  }

  const action = useAsyncAction(
    performMutation,
    onError ?? ((error) => showToast('error', describeError(error))),
  );
  return { ...action, isDisabled: useIsOffline() };
}

/** The props that make a button show a mutation's progress and availability. */
export function getButtonState(mutation: Pick<Mutation, 'isPending' | 'isDisabled'>): {
  isBusy: boolean;
  isDisabled: boolean;
} {
  return { isBusy: mutation.isPending, isDisabled: mutation.isDisabled };
}
