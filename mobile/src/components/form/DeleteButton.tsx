import type { ReactNode } from 'react';
import { useAction } from '../../api/mutations';
import { tCommon } from '../../i18n/messages/common';
import { requestConfirmation } from '../../store/confirmation';
import { Button } from '../Button';

export interface Deletion {
  deleteRecord: (reason: string) => Promise<unknown>;
  /** Omit for a record that is kept in the history: the dialog then says so and asks for a reason. */
  message?: string;
}

export function DeleteButton({
  deleteRecord,
  message,
  onDeleted,
}: Deletion & { onDeleted: () => void }): ReactNode {
  const deletion = useAction(async (reason: string) => {
    await deleteRecord(reason);
    onDeleted();
  });

  function confirmDeletion(): void {
    requestConfirmation({
      title: tCommon('deleteTitle'),
      message: message ?? tCommon('deleteKeepsHistory'),
      hasReasonField: message === undefined,
      confirmLabel: tCommon('delete'),
      isDestructive: true,
      onConfirm: deletion.mutate,
    });
  }

  return (
    <Button
      label={tCommon('delete')}
      icon="trash-outline"
      variant="dangerText"
      isLoading={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}
