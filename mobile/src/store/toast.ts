import { create } from 'zustand';

interface Toast {
  message: string;
  tone: 'success' | 'info' | 'danger';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}
