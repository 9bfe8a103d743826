import type { ReactNode } from 'react';
import { useConfirmedAction } from '../../api/useConfirmedAction';
import { tCommon } from '../../i18n/messages/common';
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
  const deletion = useConfirmedAction(
    {
      title: tCommon('deleteTitle'),
      message: message ?? tCommon('deleteKeepsHistory'),
      hasReasonField: message === undefined,
      confirmLabel: tCommon('delete'),
    },
    async (reason) => {
      await deleteRecord(reason);
      onDeleted();
    },
  );

  return <Button label={tCommon('delete')} icon="trash-outline" variant="dangerText" {...deletion} />;
}
