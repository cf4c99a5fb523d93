import { createStore, type StoreApi } from 'zustand';

const STATUS_TIMEOUTS_MS = { success: 3000, error: 6000 };

export type Toast = Readonly<{
  /** A toast replaces the visible one that has its key. */
  key: string;
  kind: 'success' | 'error' | 'deletion';
  message: string;
  /** Null keeps the toast until its action is pressed. */
  timeoutMs: number | null;
  action?: Readonly<{ label: string; onPress: () => void }>;
}>;

export type ToastState = Readonly<{
  toasts: readonly Toast[];
  addToast: (toast: Toast) => void;
  /** Reports the outcome of an action, in place of the previous outcome. */
  addStatusToast: (kind: 'success' | 'error', message: string) => void;
  removeToast: (key: string) => void;
}>;

export function createToastStore(): StoreApi<ToastState> {
  const timersByKey = new Map<string, ReturnType<typeof setTimeout>>();

  return createStore<ToastState>((set, get) => ({
    toasts: [],

    addToast(toast) {
      const { removeToast } = get();
      removeToast(toast.key);
      set({ toasts: [...get().toasts, toast] });
      if (toast.timeoutMs === null) return;
      const timer = setTimeout(() => removeToast(toast.key), toast.timeoutMs);
      timersByKey.set(toast.key, timer);
    },

    addStatusToast(kind, message) {
      get().addToast({ key: 'status', kind, message, timeoutMs: STATUS_TIMEOUTS_MS[kind] });
    },

    removeToast(key) {
      clearTimeout(timersByKey.get(key));
      timersByKey.delete(key);
      set({ toasts: get().toasts.filter((toast) => toast.key !== key) });
    },
  }));
}
