import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { MenuGroup } from '../../components/MenuGroup';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Greeting } from '../../features/home/Greeting';
import { NotificationBell } from '../../features/notifications/NotificationBell';
import { TodayCard } from '../../features/safety/TodayCard';
import { TodayShifts } from '../../features/shifts/TodayShifts';
import { UpcomingShifts } from '../../features/shifts/UpcomingShifts';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/memberships';
import { t as tStatements } from '../../i18n/messages/statements';
import { t as tWork } from '../../i18n/messages/workRecords';
import { useIsFormerMember, useMembership } from '../../store/session';

export function DriverHomeScreen(): ReactNode {
  const navigation = useNavigation();
  const businessName = useMembership()?.businessName ?? '';
  const isFormerMember = useIsFormerMember();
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
      {isFormerMember ? (
        <Notice tone="info" message={t('removedNotice', { businessName })} />
      ) : (
        <TodayShifts />
      )}
      <TodayCard />
      <MenuGroup
        rows={[
          { icon: 'cube-outline', label: tWork('title'), onPress: () => navigation.navigate('WorkRecords') },
          {
            icon: 'reader-outline',
            label: tStatements('title'),
            onPress: () => navigation.navigate('Statements'),
          },
        ]}
      />
      {!isFormerMember && <UpcomingShifts />}
    </Screen>
  );
}
