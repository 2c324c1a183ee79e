import { createContext } from 'react';
import { useRequiredContext } from '../useRequiredContext.ts';

export interface Toast {
  kind: 'success' | 'error';
  message: string;
}

/** A valtio proxy. */
export interface ToastStore {
  toast: Toast | null;
  /** The mounted hosts, oldest first. Only the last one draws the toast. */
  hostIds: string[];
}

export const ToastStoreContext = createContext<ToastStore | null>(null);

export function useToastStore(): ToastStore {
  return useRequiredContext(ToastStoreContext, 'ToastStoreContext');
}
