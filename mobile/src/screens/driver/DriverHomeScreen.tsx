import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Greeting } from '../../features/home/Greeting';
import { NotificationBell } from '../../features/notifications/NotificationBell';
import { TodayShifts, UpcomingShifts } from '../../features/shifts/OwnShifts';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/memberships';
import { useMembership } from '../../store/session';

export function DriverHomeScreen(): ReactNode {
  const navigation = useNavigation();
  const membership = useMembership();
  return (
    <Screen
      title={tCommon('tabHome')}
      isRefreshable
      headerLeft={
        <IconButton
          icon="person-circle-outline"
          label={tCommon('tabMenu')}
          onPress={() => navigation.navigate('AccountMenu')}
        />
      }
      headerRight={<NotificationBell />}
    >
      <Greeting />
      {membership?.status === 'removed' ? (
        <Notice tone="info" message={t('removedNotice', { businessName: membership.businessName })} />
      ) : (
        <>
          <TodayShifts />
          <UpcomingShifts />
        </>
      )}
    </Screen>
  );
}
