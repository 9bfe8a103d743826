import { DUTY_STEPS, type DutyStep } from '@hakobicho/domain/contract/safety/duties';
import { getJstTime } from '@hakobicho/domain/dates';
import type { DutyProgress, StepRecord } from '@hakobicho/domain/safety/dutySteps';
import type { ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n/messages/safety';
import type { ColorName } from '../../theme/colors';
import { RECORD_TYPES } from './recordTypes';
import { STEPS } from './stepNavigation';

interface Marker {
  icon: IconName;
  color: ColorName;
  background: ColorName;
}

function getMarker(step: DutyStep, record: StepRecord | undefined, isNext: boolean): Marker {
  if (record?.passed) return { icon: 'checkmark', color: 'success', background: 'success-wash' };
  if (record) return { icon: 'close', color: 'white', background: 'danger-solid' };
  const icon = step === 'tripEnd' ? 'flag-outline' : RECORD_TYPES[STEPS[step].type].icon;
  return isNext
    ? { icon, color: 'white', background: 'accent-solid' }
    : { icon, color: 'muted', background: 'muted-wash' };
}

function describeRecord(record: StepRecord | undefined): string {
  if (!record) return t('stepPending');
  return `${getJstTime(record.at)} ${t(record.passed ? 'stepDone' : 'stepFailed')}`;
}

export function StepTracker({
  progress,
  onStepPress,
}: {
  progress: DutyProgress;
  onStepPress: (step: DutyStep) => void;
}): ReactNode {
  return (
    <Row className="-mx-2 items-start gap-0">
      <Box className="absolute left-[10%] right-[10%] top-5 h-0.5 bg-line" />
      {DUTY_STEPS.map((step) => {
        const record = progress.records[step];
        const { icon, color, background } = getMarker(step, record, step === progress.nextStep);
        return (
          <Touchable
            key={step}
            aria-label={`${t(`step.${step}`)} ${describeRecord(record)}`}
            onPress={() => onStepPress(step)}
            className="flex-1 items-center"
          >
            <Box className={`mb-1 h-10 w-10 items-center justify-center rounded-full bg-${background}`}>
              <Icon name={icon} color={color} />
            </Box>
            <Text
              className={[
                'text-center text-2xs font-bold text-muted',
                step === progress.nextStep && 'text-accent',
              ]}
            >
              {t(`shortStep.${step}`)}
            </Text>
            {record && <Text className="text-2xs text-muted">{getJstTime(record.at)}</Text>}
          </Touchable>
        );
      })}
    </Row>
  );
}
