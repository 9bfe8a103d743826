import { statementRoutes } from '@hakobicho/domain/contract/monthEnd/statements';
import type { ReactNode } from 'react';
import { RecordLoader } from '../../components/form/RecordLoader';
import { StatementForm } from '../../features/statements/StatementForm';
import { t } from '../../i18n/messages/statements';
import type { ScreenProps } from '../../types/navigation';

export function StatementFormScreen({ route, navigation }: ScreenProps<'StatementForm'>): ReactNode {
  return (
    <RecordLoader title={t('edit')} route={statementRoutes.get} id={route.params?.id}>
      {(draft) => (
        <StatementForm draft={draft} onSaved={({ id }) => navigation.popTo('StatementDetail', { id })} />
      )}
    </RecordLoader>
  );
}
