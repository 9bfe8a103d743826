import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import type { ReactNode } from 'react';
import { RecordLoader } from '../../components/form/RecordLoader';
import { VehicleForm } from '../../features/vehicles/VehicleForm';
import { t } from '../../i18n/messages/vehicles';
import type { ScreenProps } from '../../types/navigation';

export function VehicleFormScreen({ route }: ScreenProps<'VehicleForm'>): ReactNode {
  return (
    <RecordLoader title={t('edit')} route={vehicleRoutes.get} id={route.params?.id}>
      {(vehicle) => <VehicleForm vehicle={vehicle} />}
    </RecordLoader>
  );
}
