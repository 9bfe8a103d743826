import { type DriverRegister, driverRegisterRoutes } from '@hakobicho/domain/contract/safety/driverRegisters';
import type { ReactNode } from 'react';
import { useApiList } from '../../api/queries';
import { Badge, type BadgeProps } from '../../components/Badge';
import { RecordLoader } from '../../components/form/RecordLoader';
import { ListScreen } from '../../components/ListScreen';
import { RecordCard } from '../../components/RecordCard';
import { describeRegisterGaps, DriverRegisterForm } from '../../features/compliance/DriverRegisterForm';
import { ExportButton } from '../../features/compliance/ExportButton';
import { t } from '../../i18n/messages/compliance';
import type { ScreenProps } from '../../types/navigation';

function getStatusBadge(register: DriverRegister): BadgeProps {
  if (register.leftOn) return { tone: 'muted', label: t('left') };
  return describeRegisterGaps(register)
    ? { tone: 'caution', label: t('unfinished') }
    : { tone: 'success', label: t('finished') };
}

export function DriverRegistersScreen({ navigation }: ScreenProps<'DriverRegisters'>): ReactNode {
  const query = useApiList(driverRegisterRoutes.list, {});
  return (
    <ListScreen
      title={t('registers')}
      query={query}
      add={{ label: t('addRegister'), onPress: () => navigation.navigate('DriverRegisterForm') }}
      empty={{ icon: 'id-card-outline', title: t('registersEmptyTitle'), hint: t('registersEmptyHint') }}
      footer={Boolean(query.data?.length) && <ExportButton type="driver_register" />}
      renderItem={(register) => (
        <RecordCard
          title={register.name}
          subtitle={describeRegisterGaps(register) ?? t('registerNumber', { number: register.number })}
          trailing={<Badge {...getStatusBadge(register)} />}
          onPress={() => navigation.navigate('DriverRegisterForm', { id: register.id })}
        />
      )}
    />
  );
}

export function DriverRegisterFormScreen({ route }: ScreenProps<'DriverRegisterForm'>): ReactNode {
  return (
    <RecordLoader title={t('registers')} route={driverRegisterRoutes.get} id={route.params?.id}>
      {(register) => <DriverRegisterForm register={register} />}
    </RecordLoader>
  );
}
