import { day } from '@hakobicho/domain/contract/fields';
import { type WorkRecord, workRecordRoutes } from '@hakobicho/domain/contract/monthEnd/workRecords';
import { getToday } from '@hakobicho/domain/dates';
import { type ReactNode, useState } from 'react';
import { RecordLoader } from '../../components/form/RecordLoader';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useQueuedRecords } from '../../features/queue/useQueuedRecords';
import { useAreWorkOptionsReady } from '../../features/workRecords/useWorkOptions';
import { toWorkRecord } from '../../features/workRecords/useWorkRecords';
import { WorkRecordDetails } from '../../features/workRecords/WorkRecordDetails';
import { WorkRecordForm } from '../../features/workRecords/WorkRecordForm';
import { t } from '../../i18n/messages/workRecords';
import { useAccount, useIsFormerMember } from '../../store/session';
import type { ScreenProps } from '../../types/navigation';

export function WorkRecordFormScreen({ route }: ScreenProps<'WorkRecordForm'>): ReactNode {
  const userId = useAccount()?.id;
  const { id, date, hours, driverUserId = userId } = route.params ?? {};
  const isFormerMember = useIsFormerMember();
  const areOptionsReady = useAreWorkOptionsReady();
  const queuedRecords = useQueuedRecords('work_record');
  // Captured once, so that a sync during editing does not remount the form.
  const [queued] = useState(() => queuedRecords.find((record) => record.id === id && !record.isDeleted));

  function renderRecord(record: WorkRecord | undefined): ReactNode {
    if (record && (record.isLocked || isFormerMember)) return <WorkRecordDetails record={record} />;
    const newValues = { driverUserId, hours, date: day.safeParse(date).data ?? getToday() };
    return <WorkRecordForm recordId={id} initialValues={record ?? newValues} />;
  }

  if (!areOptionsReady) {
    return (
      <Screen title={t('title')}>
        <Skeleton />
      </Screen>
    );
  }
  if (queued) return renderRecord(toWorkRecord(queued));
  return (
    <RecordLoader title={t('edit')} route={workRecordRoutes.get} id={id}>
      {renderRecord}
    </RecordLoader>
  );
}
