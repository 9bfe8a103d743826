import type { ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/imports';

const STEPS = ['file', 'columns', 'review'] as const;

export function StepIndicator({ currentStep }: { currentStep: (typeof STEPS)[number] }): ReactNode {
  return (
    <Row className="items-start gap-2">
      {STEPS.map((step, index) => (
        <Box key={step} className="flex-1 gap-1">
          <Box
            className={['h-1 rounded-full bg-line', index <= STEPS.indexOf(currentStep) && 'bg-accent-solid']}
          />
          <Text className={['text-xs text-muted', step === currentStep && 'font-bold text-accent']}>
            {`${index + 1}. ${t(`step.${step}`)}`}
          </Text>
        </Box>
      ))}
    </Row>
  );
}
