import type { Driver } from '@hakobicho/domain/contract/team/drivers';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Section } from '../../components/Card';
import { Collapsible } from '../../components/Collapsible';
import { Icon } from '../../components/Icon';
import { RecordCard } from '../../components/RecordCard';
import { t } from '../../i18n/messages/drivers';

function DriverCards({ drivers }: { drivers: Driver[] }): ReactNode {
  const navigation = useNavigation();
  return drivers.map(({ userId, displayName, email }) => (
    <RecordCard
      key={userId}
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={email}
      trailing={<Icon name="chevron-forward" size={18} />}
      onPress={() => navigation.navigate('DriverDetail', { id: userId })}
    />
  ));
}

export function DriverList({ drivers }: { drivers: Driver[] }): ReactNode {
  const activeDrivers = drivers.filter(({ status }) => status === 'active');
  const removedDrivers = drivers.filter(({ status }) => status === 'removed');
  return (
    <>
      {activeDrivers.length > 0 && (
        <Section title={t('activeDrivers')}>
          <DriverCards drivers={activeDrivers} />
        </Section>
      )}
      {removedDrivers.length > 0 && (
        <Collapsible title={t('removedDrivers', { driverCount: removedDrivers.length })}>
          <DriverCards drivers={removedDrivers} />
        </Collapsible>
      )}
    </>
  );
}
