import type { ReactNode } from 'react';
import { InspectionDetails } from '../../features/inspections/InspectionDetails';
import { InspectionForm } from '../../features/inspections/InspectionForm';
import { DutyFormLoader } from '../../features/safety/DutyFormLoader';
import { RecordDetailScreen } from '../../features/safety/RecordDetailScreen';
import type { ScreenProps } from '../../types/navigation';

export function InspectionScreen({ route }: ScreenProps<'Inspection'>): ReactNode {
  return (
    <RecordDetailScreen type="inspection" id={route.params.id}>
      {(inspection) => <InspectionDetails inspection={inspection} />}
    </RecordDetailScreen>
  );
}

export function InspectionFormScreen({ route: { params = {} } }: ScreenProps<'InspectionForm'>): ReactNode {
  return (
    <DutyFormLoader key={params.id} type="inspection" id={params.id}>
      {(inspection) => <InspectionForm inspection={inspection} params={params} />}
    </DutyFormLoader>
  );
}
