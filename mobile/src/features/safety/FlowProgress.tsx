import type { DutyStep } from '@hakobicho/domain/contract/safety/duties';
import type { ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/safety';

const OPENING_STEPS: DutyStep[] = ['inspection', 'preRollCall', 'tripStart'];
const CLOSING_STEPS: DutyStep[] = ['tripEnd', 'postRollCall'];

/** The position of `step` in the guided flow. */
export function FlowProgress({ step }: { step: DutyStep }): ReactNode {
  const steps = OPENING_STEPS.includes(step) ? OPENING_STEPS : CLOSING_STEPS;
  const currentIndex = steps.indexOf(step);
  return (
    <Row className="items-start gap-2">
      {steps.map((name, index) => (
        <Box key={name} className="flex-1 gap-1">
          <Box className={['h-1.5 rounded-full bg-line', index <= currentIndex && 'bg-accent-solid']} />
          <Text className={['text-xs text-muted', index === currentIndex && 'font-bold text-accent']}>
            {`${index + 1}. ${t(`shortStep.${name}`)}`}
          </Text>
        </Box>
      ))}
    </Row>
  );
}
