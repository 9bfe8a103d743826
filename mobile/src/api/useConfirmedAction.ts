import { requestConfirmation } from '../store/confirmation';
import { useAction } from './mutations';

type DialogOptions = Omit<Parameters<typeof requestConfirmation>[0], 'onConfirm'>;

/** `Button` props that run `action` after the user confirms `dialog`. `isDestructive` defaults to true. */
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
