import { requestConfirmation } from '../store/confirmation';
import { useAction } from './mutations';

type DialogOptions = Omit<Parameters<typeof requestConfirmation>[0], 'onConfirm'>;

/** `Button` props for a destructive `action` that runs only after the user confirms `dialog`. */
export function useConfirmedAction(
  dialog: DialogOptions,
  action: (reason: string) => Promise<unknown>,
): { onPress: () => void; isLoading: boolean } {
  const { mutate, isPending } = useAction(action);
  return {
    onPress: () => requestConfirmation({ isDestructive: true, ...dialog, onConfirm: mutate }),
    isLoading: isPending,
  };
}
