import { useShowToast } from './toast/useShowToast.ts';
import { useAsyncAction, type AsyncAction } from './useAsyncAction.ts';

export function useShareAction(openShareSheet: () => Promise<void>): AsyncAction<void> {
  const showToast = useShowToast();
  return useAsyncAction(openShareSheet, () =>
    showToast('error', 'That couldn’t be shared. Try again.'),
  );
}
