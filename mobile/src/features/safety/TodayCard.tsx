import type { DutyStep } from '@hakobicho/domain/contract/safety/duties';
import { getJstDay } from '@hakobicho/domain/dates';
import { type DutyProgress, getDutyProgress } from '@hakobicho/domain/safety/dutySteps';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MenuGroup } from '../../components/MenuGroup';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { formatShortDay } from '../../i18n/format';
import { t } from '../../i18n/messages/safety';
import { useCurrentMinute } from '../../services/clock';
import { useAccount, useIsFormerMember } from '../../store/session';
import { QueueBanner } from '../queue/QueueStatus';
import { ExpiryNotices } from '../vehicles/ExpiryNotices';
import { useVehicles } from '../vehicles/useVehicles';
import { RECORD_TYPES } from './recordTypes';
import { STEPS, useOpenStepForm } from './stepNavigation';
import { StepTracker } from './StepTracker';
import { useDefaultSubject } from './SubjectFields';
import { useHeldRecords, useRecentRecordsQuery } from './useLocalRecords';
import { WorkEntryStep } from './WorkEntryStep';

const hasFailedCheck = ({ records, nextStep = 'postRollCall' }: DutyProgress): boolean =>
  records[nextStep]?.passed === false;

function getStatusBadge(progress: DutyProgress): BadgeProps {
  const { nextStep } = progress;
  if (hasFailedCheck(progress)) return { tone: 'danger', label: t('unfit') };
  if (!nextStep) return { tone: 'success', label: t('status.finished') };
  if (nextStep === 'tripEnd') return { tone: 'info', label: t('underWay') };
  if (nextStep === 'postRollCall') return { tone: 'caution', label: t('status.returned') };
  return { tone: 'muted', label: t('status.preparing') };
}

function DutyCard(): ReactNode {
  const navigation = useNavigation();
  const openStepForm = useOpenStepForm();
  const now = useCurrentMinute();
  const progress = getDutyProgress(useHeldRecords(), useAccount()?.id ?? '', now);
  const { duty, records, nextStep, isOverdue, warnings } = progress;
  const { vehicleId } = useDefaultSubject({ vehicleId: progress.vehicleId });
  const vehicle = useVehicles().data?.find(({ id }) => id === vehicleId);

  function startStep(step: DutyStep): void {
    const { following } = STEPS[step];
    const id = step === 'tripEnd' ? records.tripStart?.id : undefined;
    if (isOverdue) return openStepForm(step, { id, vehicleId, date: duty?.date });
    const isFollowingDone = following !== undefined && records[following]?.passed;
    openStepForm(step, { id, vehicleId, flow: step === nextStep && !isFollowingDone ? 'guided' : undefined });
  }

  function openStep(step: DutyStep): void {
    const record = records[step];
    if (record) navigation.navigate(RECORD_TYPES[STEPS[step].type].detailScreen, { id: record.id });
    else startStep(step);
  }

  return (
    <Card className="gap-4">
      <Row>
        <Box className="flex-1">
          <Text variant="heading" role="heading">
            {duty && duty.date !== getJstDay(now)
              ? t('dutyOf', { day: formatShortDay(duty.date) })
              : t('today')}
          </Text>
          {vehicle && <Text variant="caption">{vehicle.plate}</Text>}
        </Box>
        <Badge {...getStatusBadge(progress)} />
      </Row>
      <StepTracker progress={progress} onStepPress={openStep} />
      <Box className="gap-2">
        {isOverdue && <Notice tone="caution" message={t('tripOverdue')} />}
        {hasFailedCheck(progress) && (
          <Notice
            tone="danger"
            message={t(nextStep === 'inspection' ? 'inspectionFailed' : 'rollCallFailed')}
          />
        )}
        {warnings.map((warning) => (
          <Notice key={warning} tone="caution" message={t(`warning.${warning}`)} />
        ))}
        {vehicle && <ExpiryNotices vehicle={vehicle} />}
        {nextStep && <Button label={t(`start.${nextStep}`)} onPress={() => startStep(nextStep)} />}
        {nextStep === 'tripEnd' && !isOverdue && (
          <Button
            label={t('addTripEvent')}
            icon="cafe-outline"
            variant="tinted"
            onPress={() => navigation.navigate('TripForm', { id: records.tripStart?.id, phase: 'events' })}
          />
        )}
        {duty && !nextStep && <WorkEntryStep duty={duty} />}
        {(!nextStep || nextStep === 'postRollCall') && (
          <Button
            label={t('startAnother')}
            variant="text"
            onPress={() =>
              openStepForm(nextStep ? 'tripStart' : 'preRollCall', { vehicleId, flow: 'guided' })
            }
            className="-mb-2"
          />
        )}
      </Box>
    </Card>
  );
}

/** The user's next step today. On Driver Home it also links to the driver's records. */
export function TodayCard(): ReactNode {
  const navigation = useNavigation();
  const isActive = !useIsFormerMember();
  const { isLoading, isFetched } = useRecentRecordsQuery();
  // Mounting `DutyCard` refetches a failed query, so a refetch must not unmount it.
  const isFirstLoad = isLoading && !isFetched;
  const hasRecordsLink = useRoute().name === 'DriverHome';
  const openRecords = (): void => navigation.navigate('SafetyHome');
  return (
    <>
      {isActive && !isFirstLoad && <DutyCard />}
      {isActive && isFirstLoad && (
        <Card className="h-56 justify-center">
          <Spinner />
        </Card>
      )}
      <QueueBanner />
      {hasRecordsLink && (
        <MenuGroup
          rows={[
            { icon: 'documents-outline', label: t('title'), hint: t('titleHint'), onPress: openRecords },
          ]}
        />
      )}
    </>
  );
}
