import { CODE_RULES } from '@hakobicho/domain/contract/auth';
import { type ReactNode, useEffect, useState } from 'react';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/auth';

/** Counts from when it is mounted. */
export function CodeTimer({
  onResend,
  isResending,
}: {
  onResend: () => void;
  isResending: boolean;
}): ReactNode {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    // Reads the clock because timers pause while the user is in the mail app.
    const startTime = Date.now();
    const timer = setInterval(() => setElapsedSeconds(Math.floor((Date.now() - startTime) / 1000)), 500);
    return () => clearInterval(timer);
  }, []);

  const validSeconds = Math.max(0, CODE_RULES.validSeconds - elapsedSeconds);
  const resendSeconds = CODE_RULES.resendSeconds - elapsedSeconds;
  return (
    <Box className="gap-2">
      <Row className="justify-between">
        <Text variant="caption">{t('codeValidity')}</Text>
        <Text variant="strong">{`${Math.floor(validSeconds / 60)}:${String(validSeconds % 60).padStart(2, '0')}`}</Text>
      </Row>
      <ProgressBar label={t('codeValidity')} fraction={validSeconds / CODE_RULES.validSeconds} />
      <Button
        variant="text"
        label={resendSeconds > 0 ? t('resendIn', { seconds: resendSeconds }) : t('resend')}
        disabled={resendSeconds > 0}
        isLoading={isResending}
        onPress={onResend}
      />
    </Box>
  );
}
