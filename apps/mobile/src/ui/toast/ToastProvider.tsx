import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { proxy, useSnapshot } from 'valtio';
import { ToastStoreContext, type ToastStore } from './toastStore.ts';

const DURATION_MS_BY_KIND = { success: 2_500, error: 6_000 };

/** Holds the current toast, which outlives the screen that raised it, and removes it in time. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(() => proxy<ToastStore>({ toast: null, hostIds: [] }));
  const { toast } = useSnapshot(store);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => {
      store.toast = null;
    }, DURATION_MS_BY_KIND[toast.kind]);
    return () => clearTimeout(timer);
  }, [store, toast]);

  return <ToastStoreContext value={store}>{children}</ToastStoreContext>;
}
