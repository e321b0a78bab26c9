import { createStore } from 'zustand/vanilla';

export interface Toast {
  kind: 'success' | 'achievement' | 'error';
  message: string;
}

export interface ToastState {
  toast: Toast | null;
  /** Replaces the current toast. */
  showToast(toast: Toast): void;
  hideToast(): void;
}

export function createToastStore() {
  return createStore<ToastState>()((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}
