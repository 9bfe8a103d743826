import type { InputOf, ReplyOf, Route } from '@hakobicho/domain/contract/route';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useRef, useState } from 'react';
import { mutateApi } from '../../api/mutations';
import type { Deletion } from './DeleteButton';
import { EditReasonField } from './EditReasonField';

type Routes = Record<'create' | 'update' | 'remove', Route>;

interface RecordEditor<R extends Routes> {
  saveRecord: (body: InputOf<R['update']>['body']) => Promise<ReplyOf<R['update']>>;
  /** Undefined for a new record. */
  deletion: Deletion | undefined;
  /** Asks why an existing record is edited. Render it for records that keep a history. */
  reasonField: ReactNode;
}

/** Create, update and delete for a form over `defineRecordRoutes`. `recordId` is undefined for a new record. */
export function useRecordEditor<R extends Routes>(
  routes: R,
  recordId: string | undefined,
  deleteMessage?: string,
): RecordEditor<R> {
  const [id] = useState(() => recordId ?? randomUUID());
  const [editReason, setEditReason] = useState('');
  const createAttemptCount = useRef(0);
  const sendRequest = (route: Route, request: object): Promise<ReplyOf<R['update']>> =>
    mutateApi(route, request) as Promise<ReplyOf<R['update']>>;

  async function saveRecord(body: InputOf<R['update']>['body']): Promise<ReplyOf<R['update']>> {
    if (!recordId) {
      createAttemptCount.current += 1;
      const created = await sendRequest(routes.create, { body: { ...(body as object | undefined), id } });
      // An earlier attempt may have committed, in which case this create ignored `body` and needs the update.
      if (createAttemptCount.current === 1) return created;
    }
    return sendRequest(routes.update, { params: { id }, query: { reason: editReason }, body });
  }

  if (!recordId) return { saveRecord, deletion: undefined, reasonField: null };
  return {
    saveRecord,
    deletion: {
      message: deleteMessage,
      deleteRecord: (reason) => sendRequest(routes.remove, { params: { id }, query: { reason } }),
    },
    reasonField: <EditReasonField value={editReason} onChange={setEditReason} />,
  };
}
