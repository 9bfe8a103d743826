import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { formatNumber } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/Icon';
import { RecordCard } from '../../components/RecordCard';
import { ArchivableList } from '../../features/business/ArchivableList';
import { t } from '../../i18n/messages/vehicles';
import type { ScreenProps } from '../../types/navigation';

export function VehiclesScreen({ navigation }: ScreenProps<'Vehicles'>): ReactNode {
  return (
    <ArchivableList
      route={vehicleRoutes.list}
      title={t('title')}
      searchPlaceholder={t('searchPlaceholder')}
      add={{ label: t('add'), onPress: () => navigation.navigate('VehicleForm') }}
      empty={{ icon: 'car-outline', title: t('emptyTitle'), hint: t('emptyHint') }}
      renderItem={({ id, plate, model, odometerKm }) => (
        <RecordCard
          leading={<IconTile name="car-outline" tone="info" />}
          title={plate}
          subtitle={`${model}  ${formatNumber(odometerKm)} km`.trim()}
          onPress={() => navigation.navigate('VehicleForm', { id })}
        />
      )}
    />
  );
}
