import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useAction } from '../../api/mutations';
import { useConfirmedAction } from '../../api/useConfirmedAction';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { CONTENT_CLASSES, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { offlineQueue, syncQueue } from '../../features/queue/queue';
import { describeRejection, QueueBadge } from '../../features/queue/QueueStatus';
import { type QueuedRecord, useUnsentRecords } from '../../features/queue/useQueuedRecords';
import { formatInstant } from '../../i18n/format';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/queue';
import { t as tSafety } from '../../i18n/messages/safety';
import { useTheme } from '../../theme/useTheme';

const FORM_SCREENS = {
  roll_call: 'RollCallForm',
  inspection: 'InspectionForm',
  trip: 'TripForm',
  work_record: 'WorkRecordForm',
} as const;

function RejectedRecordActions({ record: { id, type, isDeleted } }: { record: QueuedRecord }): ReactNode {
  const navigation = useNavigation();
  const discarding = useConfirmedAction(
    { title: t('discardTitle'), message: t('discardMessage'), confirmLabel: tCommon('discard') },
    () => offlineQueue.discardRecord(id),
  );

  return (
    <Row>
      <Button label={tCommon('discard')} variant="secondary" className="flex-1" {...discarding} />
      {!isDeleted && (
        <Button
          label={t('correct')}
          variant="tinted"
          onPress={() => navigation.navigate(FORM_SCREENS[type], { id })}
          className="flex-1"
        />
      )}
    </Row>
  );
}

function UnsentRecordCard({ record }: { record: QueuedRecord }): ReactNode {
  const name = tSafety(`type.${record.type}`);
  return (
    <Card>
      <Row>
        <Box className="flex-1">
          <Text variant="strong">{record.isDeleted ? t('deletion', { name }) : name}</Text>
          <Text variant="caption">{formatInstant(record.enteredAt)}</Text>
        </Box>
        <QueueBadge recordId={record.id} />
      </Row>
      {record.error && <Notice tone="danger" message={describeRejection(record.error)} />}
      {record.error && <RejectedRecordActions record={record} />}
    </Card>
  );
}

export function QueueScreen(): ReactNode {
  const { toStyle } = useTheme();
  const records = useUnsentRecords();
  const sending = useAction(async () => {
    for (const { id } of records.filter(({ error }) => error)) await offlineQueue.retryRecord(id);
    await syncQueue();
  });
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      footer={
        records.length > 0 && (
          <Button label={t('sendNow')} isLoading={sending.isPending} onPress={sending.mutate} />
        )
      }
    >
      <FlatList
        data={records}
        renderItem={({ item }) => <UnsentRecordCard record={item} />}
        tabIndex={0}
        contentContainerStyle={toStyle(CONTENT_CLASSES)}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t('emptyTitle')}
            hint={t('emptyHint')}
          />
        }
      />
    </Screen>
  );
}
