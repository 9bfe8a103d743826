import type { ReactNode } from 'react';
import { RollCallDetails } from '../../features/rollCalls/RollCallDetails';
import { RollCallForm } from '../../features/rollCalls/RollCallForm';
import { DutyFormLoader } from '../../features/safety/DutyFormLoader';
import { RecordDetailScreen } from '../../features/safety/RecordDetailScreen';
import type { ScreenProps } from '../../types/navigation';

export function RollCallScreen({ route }: ScreenProps<'RollCall'>): ReactNode {
  return (
    <RecordDetailScreen type="roll_call" id={route.params.id}>
      {(rollCall) => <RollCallDetails rollCall={rollCall} />}
    </RecordDetailScreen>
  );
}

export function RollCallFormScreen({ route: { params = {} } }: ScreenProps<'RollCallForm'>): ReactNode {
  return (
    <DutyFormLoader key={params.id} type="roll_call" id={params.id}>
      {(rollCall) => <RollCallForm rollCall={rollCall} params={params} />}
    </DutyFormLoader>
  );
}
