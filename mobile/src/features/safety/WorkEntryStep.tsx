import { workRecordRoutes } from '@hakobicho/domain/contract/monthEnd/workRecords';
import type { Duty } from '@hakobicho/domain/safety/duties';
import { calculateWorkedHours } from '@hakobicho/domain/safety/tripEvents';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/safety';
import { useQueuedRecords } from '../queue/useQueuedRecords';
import { useLocalRecords } from './useLocalRecords';

/** The last step of a finished duty: its work record, with the hours taken from its trips. */
export function WorkEntryStep({ duty }: { duty: Duty }): ReactNode {
  const navigation = useNavigation();
  const { date, driverUserId } = duty;
  const savedRecords = useApiQuery(workRecordRoutes.list, {
    query: { driverUserId, from: date, to: date },
  }).data;
  const isQueued = useQueuedRecords('work_record').some(
    ({ input, isDeleted }) => !isDeleted && input.date === date && input.driverUserId === driverUserId,
  );
  const trips = useLocalRecords('trip').filter((trip) => duty.trips.some(({ id }) => id === trip.id));
  if (isQueued || savedRecords?.items.length) return <Notice tone="success" message={t('dayComplete')} />;

  const hours = String(calculateWorkedHours(trips) || '');
  return (
    <Button
      label={t('enterWork')}
      onPress={() => navigation.navigate('WorkRecordForm', { date, driverUserId, hours })}
    />
  );
}
