import { assignmentRoutes } from '@hakobicho/domain/contract/monthEnd/assignments';
import type { ReactNode } from 'react';
import { RecordLoader } from '../../components/form/RecordLoader';
import { QueryScreen } from '../../components/QueryView';
import { AssignmentForm } from '../../features/assignments/AssignmentForm';
import { useClients } from '../../features/clients/options';
import { t } from '../../i18n/messages/workRecords';
import type { ScreenProps } from '../../types/navigation';

export function AssignmentFormScreen({ route }: ScreenProps<'AssignmentForm'>): ReactNode {
  return (
    <QueryScreen title={t('assignment')} query={useClients()}>
      {() => (
        <RecordLoader title={t('assignment')} route={assignmentRoutes.get} id={route.params?.id}>
          {(assignment) => <AssignmentForm assignment={assignment} />}
        </RecordLoader>
      )}
    </QueryScreen>
  );
}
