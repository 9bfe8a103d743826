import { type Vehicle, vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { formatNumber } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Box } from '../../components/Box';
import { IconTile } from '../../components/Icon';
import { RecordCard } from '../../components/RecordCard';
import { ArchivableList } from '../../features/business/ArchivableList';
import { ImportButton } from '../../features/imports/ImportButton';
import { listExpiries } from '../../features/vehicles/ExpiryNotices';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/messages/vehicles';
import type { ScreenProps } from '../../types/navigation';

function VehicleCard({ vehicle, onPress }: { vehicle: Vehicle; onPress: () => void }): ReactNode {
  const { plate, model, odometerKm, shakenExpiresOn } = vehicle;
  return (
    <RecordCard
      leading={<IconTile name="car-outline" tone="info" />}
      title={plate}
      subtitle={`${model}\n${formatNumber(odometerKm)} km`.trim()}
      trailing={
        <Box className="gap-1">
          {listExpiries(vehicle).map(({ tone, label }) => (
            <Badge key={label} tone={tone} icon="time-outline" label={label} />
          ))}
        </Box>
      }
      footer={
        shakenExpiresOn ? { label: t('shakenExpiresOn'), value: formatDay(shakenExpiresOn) } : undefined
      }
      onPress={onPress}
    />
  );
}

export function VehiclesScreen({ navigation }: ScreenProps<'Vehicles'>): ReactNode {
  return (
    <ArchivableList
      route={vehicleRoutes.list}
      title={t('title')}
      searchPlaceholder={t('searchPlaceholder')}
      add={{ label: t('add'), onPress: () => navigation.navigate('VehicleForm') }}
      empty={{ icon: 'car-outline', title: t('emptyTitle'), hint: t('emptyHint') }}
      footer={<ImportButton kind="vehicles" />}
      renderItem={(vehicle) => (
        <VehicleCard
          vehicle={vehicle}
          onPress={() => navigation.navigate('VehicleForm', { id: vehicle.id })}
        />
      )}
    />
  );
}
