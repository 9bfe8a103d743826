import type { DutyStep, DutySummary } from '@hakobicho/domain/contract/safety/duties';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n/messages/safety';
import { useIsFormerMember } from '../../store/session';
import { useOpenStepForm } from './stepNavigation';

export const isIncomplete = ({ missingSteps, incompleteTripId }: DutySummary): boolean =>
  missingSteps.length > 0 || incompleteTripId !== null;

/** One duty, with a button for each record that it lacks. */
export function DutySummaryCard({ duty }: { duty: DutySummary }): ReactNode {
  const navigation = useNavigation();
  const openStepForm = useOpenStepForm();
  const isEditable = !useIsFormerMember();
  const { date, driverUserId, driverName, missingSteps, incompleteTripId } = duty;
  const isComplete = !isIncomplete(duty);

  function enterStep(step: DutyStep): void {
    const id = step === 'tripEnd' ? (duty.openTripId ?? undefined) : undefined;
    openStepForm(step, { id, date, driverUserId, vehicleId: duty.vehicleId ?? undefined });
  }

  return (
    <Card className={['gap-2 pt-2', isComplete && 'pb-2']}>
      <Touchable
        onPress={() => navigation.navigate('SafetyRecords', { date, driverUserId })}
        className="flex-row items-center gap-2"
      >
        <Text variant="strong" className="flex-1">
          {driverName}
        </Text>
        <Box>
          <Badge tone={isComplete ? 'success' : 'danger'} label={t(isComplete ? 'complete' : 'incomplete')} />
        </Box>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
      {missingSteps.map((step) => (
        <Button
          key={step}
          label={t('enterMissing', { step: t(step === 'tripStart' ? 'type.trip' : `step.${step}`) })}
          icon="add"
          variant="tinted"
          disabled={!isEditable}
          onPress={() => enterStep(step)}
        />
      ))}
      {incompleteTripId !== null && (
        <Button
          label={t('enterRoute')}
          icon="add"
          variant="tinted"
          disabled={!isEditable}
          onPress={() => navigation.navigate('TripForm', { id: incompleteTripId })}
        />
      )}
    </Card>
  );
}
