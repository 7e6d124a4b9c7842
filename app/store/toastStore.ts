import { create } from 'zustand';

export interface Toast {
  message: string;
  kind: 'success' | 'error';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `message` above every screen for a few seconds, replacing the current toast. */
export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  useToastStore.setState({ toast: { message, kind } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
