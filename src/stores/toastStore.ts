import { create } from 'zustand';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null; toastCount: number }>(() => ({
  toast: null,
  toastCount: 0,
}));

/** Replaces the visible toast, if any. */
export function showToast(toast: Toast): void {
  useToastStore.setState(({ toastCount }) => ({ toast, toastCount: toastCount + 1 }));
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: 'Undo', onPress: onUndo } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
