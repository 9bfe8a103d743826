import { type Driver, driverRoutes } from '@hakobicho/domain/contract/team/drivers';
import { getJstDay } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Box, Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { MenuGroup, type MenuRow } from '../../components/MenuGroup';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { RemoveDriverButton } from '../../features/team/RemoveDriverButton';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/messages/drivers';
import { t as tShifts } from '../../i18n/messages/shifts';
import { t as tStatements } from '../../i18n/messages/statements';
import { t as tWork } from '../../i18n/messages/workRecords';
import type { ScreenProps } from '../../types/navigation';

function DriverProfile({ driver }: { driver: Driver }): ReactNode {
  const { displayName, email, joinedAt, removedAt } = driver;
  return (
    <Card>
      <Row>
        <Avatar name={displayName} />
        <Box className="flex-1 gap-1">
          <Text variant="title">{displayName}</Text>
          {removedAt ? (
            <Badge tone="muted" label={t('removed')} />
          ) : (
            <Badge tone="success" label={t('active')} />
          )}
        </Box>
      </Row>
      <DetailRows
        rows={[
          { label: t('email'), value: email },
          { label: t('joinedAt'), value: formatDay(getJstDay(joinedAt)) },
          { label: t('removedAt'), value: removedAt && formatDay(getJstDay(removedAt)) },
        ]}
      />
    </Card>
  );
}

export function DriverDetailScreen({ navigation, route }: ScreenProps<'DriverDetail'>): ReactNode {
  const driverUserId = route.params.id;
  const query = useApiQuery(driverRoutes.get, { params: { id: driverUserId } });
  const rows: MenuRow[] = [
    {
      icon: 'calendar-outline',
      label: tShifts('title'),
      onPress: () => navigation.navigate('Shifts', { driverUserId }),
    },
    {
      icon: 'shield-checkmark-outline',
      label: t('safetyRecords'),
      onPress: () => navigation.navigate('SafetyRecords', { driverUserId }),
    },
    {
      icon: 'cube-outline',
      label: tWork('title'),
      onPress: () => navigation.navigate('WorkRecords', { driverUserId }),
    },
    {
      icon: 'reader-outline',
      label: tStatements('title'),
      onPress: () => navigation.navigate('Statements', { driverUserId }),
    },
    {
      icon: 'options-outline',
      label: tStatements('payTerms'),
      onPress: () => navigation.navigate('PayeeSettings', { userId: driverUserId }),
    },
  ];
  return (
    <Screen title={t('detailTitle')} isRefreshable>
      <QueryView query={query}>
        {(driver) => (
          <>
            <DriverProfile driver={driver} />
            <MenuGroup rows={rows} />
            {driver.status === 'active' && <RemoveDriverButton driver={driver} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
