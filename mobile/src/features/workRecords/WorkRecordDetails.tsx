import type { WorkRecord } from '@hakobicho/domain/contract/monthEnd/workRecords';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/workRecords';
import { useMembership } from '../../store/session';
import { WorkRecordCard } from './WorkRecordCard';

/** A record that the user cannot change. */
export function WorkRecordDetails({ record }: { record: WorkRecord }): ReactNode {
  const isAdmin = useMembership()?.role === 'admin';
  return (
    <Screen title={t('title')}>
      {record.isLocked && <Notice tone="info" message={t(isAdmin ? 'lockedForAdmin' : 'lockedForDriver')} />}
      <WorkRecordCard record={record} />
      {record.note !== '' && (
        <Card className="gap-1">
          <Text variant="label">{tCommon('note')}</Text>
          <Text selectable>{record.note}</Text>
        </Card>
      )}
    </Screen>
  );
}
