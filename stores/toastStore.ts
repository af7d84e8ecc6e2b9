import { create } from 'zustand';

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  id: number;
}

interface ToastState {
  toast: Toast | null;
  /** The distance from the bottom of the window that the focused screen's footer occupies. */
  footerHeight: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, footerHeight: 0 }));

let nextToastId = 1;

/** Shows a toast in place of the current one. */
export function showToast(options: ToastOptions): void {
  useToastStore.setState({ toast: { ...options, id: nextToastId++ } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
