import type { ReactNode } from 'react';
import { DutyFormLoader } from '../../features/safety/DutyFormLoader';
import { RecordDetailScreen } from '../../features/safety/RecordDetailScreen';
import { TripDetails } from '../../features/trips/TripDetails';
import { TripForm } from '../../features/trips/TripForm';
import type { ScreenProps } from '../../types/navigation';

export function TripScreen({ route }: ScreenProps<'Trip'>): ReactNode {
  return (
    <RecordDetailScreen type="trip" id={route.params.id}>
      {(trip) => <TripDetails trip={trip} />}
    </RecordDetailScreen>
  );
}

export function TripFormScreen({ route: { params = {} } }: ScreenProps<'TripForm'>): ReactNode {
  return (
    <DutyFormLoader key={params.id} type="trip" id={params.id}>
      {(trip) => <TripForm trip={trip} params={params} />}
    </DutyFormLoader>
  );
}
