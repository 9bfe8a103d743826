import { getToday } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { Box } from '../../components/Box';
import { Text } from '../../components/Text';
import { formatShortDay } from '../../i18n/format';
import { t } from '../../i18n/messages/home';
import { useAccount, useMembership } from '../../store/session';

export function Greeting(): ReactNode {
  const account = useAccount();
  const membership = useMembership();
  return (
    <Box>
      <Text variant="title">{t('greeting', { name: account?.displayName ?? '' })}</Text>
      <Text variant="caption">{`${formatShortDay(getToday())}・${membership?.businessName}`}</Text>
    </Box>
  );
}
