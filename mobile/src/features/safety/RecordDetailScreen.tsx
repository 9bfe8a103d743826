import type { DutyRecordType } from '@hakobicho/domain/contract/safety/auditExports';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { DeleteButton } from '../../components/form/DeleteButton';
import { IconButton } from '../../components/IconButton';
import { QueryFallback } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { formatInstant } from '../../i18n/format';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/safety';
import { useIsFormerMember } from '../../store/session';
import { RejectionNotice } from '../queue/QueueStatus';
import { useQueueEditor } from '../queue/useQueueEditor';
import { DutyRecordCard } from './DutyRecordCard';
import { type DutyRecords, RECORD_TYPES } from './recordTypes';
import { useDutyRecord } from './useLocalRecords';

interface Props<Type extends DutyRecordType> {
  type: Type;
  id: string;
  children: (record: DutyRecords[Type]) => ReactNode;
}

export function RecordDetailScreen<Type extends DutyRecordType>({
  type,
  id,
  children,
}: Props<Type>): ReactNode {
  const navigation = useNavigation();
  const { record, query } = useDutyRecord(type, id);
  const { deletion } = useQueueEditor(type, id);
  const isEditable = !useIsFormerMember();
  const title = t(`type.${type}`);
  if (!record) {
    return (
      <Screen title={title}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const openForm = (): void => navigation.navigate(RECORD_TYPES[type].formScreen, { id });
  return (
    <Screen
      title={title}
      isRefreshable
      headerRight={
        isEditable && (
          <IconButton icon="create-outline" color="accent" label={tCommon('edit')} onPress={openForm} />
        )
      }
    >
      <RejectionNotice recordId={id} />
      <DutyRecordCard type={type} record={record} />
      {children(record)}
      <Card>
        <DetailRows
          rows={[
            { label: t('enteredAt'), value: formatInstant(record.enteredAt) },
            { label: t('correctedAt'), value: record.correctedAt && formatInstant(record.correctedAt) },
          ]}
        />
      </Card>
      {isEditable && deletion && <DeleteButton {...deletion} onDeleted={navigation.goBack} />}
    </Screen>
  );
}
