import { ERROR_STATUS, type ErrorCode } from '@hakobicho/domain/contract/errors';
import type { SyncError } from '@hakobicho/domain/contract/safety/sync';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Badge } from '../../components/Badge';
import { Notice } from '../../components/Notice';
import { tError, translateProblem } from '../../i18n/errors';
import { t } from '../../i18n/messages/queue';
import type { QueueItem } from '../../services/offlineQueue/storage';
import { offlineQueue } from './queue';
import { useUnsentRecords } from './useQueuedRecords';

/** A record's oldest unsent item, which is the rejected one if any is. */
function useOldestItem(recordId: string | undefined): QueueItem | undefined {
  return useStore(offlineQueue.store, () =>
    recordId ? offlineQueue.listRecordItems(recordId)[0] : undefined,
  );
}

export function describeRejection({ code, details }: SyncError): string {
  const [firstProblem] = details;
  if (firstProblem) return translateProblem(firstProblem.problem);
  return tError(code in ERROR_STATUS ? (code as ErrorCode) : 'internal');
}

/** Renders nothing once the server has the record. */
export function QueueBadge({ recordId }: { recordId: string }): ReactNode {
  const item = useOldestItem(recordId);
  if (!item) return null;
  if (item.error) return <Badge tone="danger" icon="alert-circle-outline" label={t('rejected')} />;
  return <Badge tone="caution" icon="cloud-upload-outline" label={t('queued')} />;
}

/** Why the server rejected the record, if it did. */
export function RejectionNotice({ recordId }: { recordId: string | undefined }): ReactNode {
  const error = useOldestItem(recordId)?.error;
  return (
    error && <Notice tone="danger" message={t('rejectedBecause', { reason: describeRejection(error) })} />
  );
}

/** The number of unsent records, with a link to their list. */
export function QueueBanner(): ReactNode {
  const navigation = useNavigation();
  const records = useUnsentRecords();
  if (records.length === 0) return null;
  const rejectedCount = records.filter(({ error }) => error).length;
  const action = { label: t('review'), onPress: () => navigation.navigate('Queue') };
  if (rejectedCount > 0)
    return <Notice tone="danger" message={t('rejectedBanner', { rejectedCount })} action={action} />;
  return (
    <Notice tone="caution" message={t('queuedBanner', { recordCount: records.length })} action={action} />
  );
}
