import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Adds an optional field whose text is passed to `onConfirm`, for the record's history. */
  hasReasonField?: boolean;
  onConfirm: (reason: string) => void;
}

export const useConfirmationStore = create<{ options: ConfirmationOptions | null; isVisible: boolean }>(
  () => ({
    options: null,
    isVisible: false,
  }),
);

export function requestConfirmation(options: ConfirmationOptions): void {
  Keyboard.dismiss();
  useConfirmationStore.setState({ options, isVisible: true });
}
