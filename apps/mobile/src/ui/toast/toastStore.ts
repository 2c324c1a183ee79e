import { createContext } from 'react';
import { proxy } from 'valtio';
import { useRequiredContext } from '../useRequiredContext.ts';

export interface Toast {
  kind: 'success' | 'error';
  message: string;
}

export interface ToastStore {
  toast: Toast | null;
  /** Mounted hosts, oldest first. A native modal covers earlier hosts, so only the last one draws. */
  hostIds: string[];
}

export function createToastStore(): ToastStore {
  return proxy<ToastStore>({ toast: null, hostIds: [] });
}

export const ToastStoreContext = createContext<ToastStore | null>(null);

export function useToastStore(): ToastStore {
  return useRequiredContext(ToastStoreContext, 'ToastStoreContext');
}
