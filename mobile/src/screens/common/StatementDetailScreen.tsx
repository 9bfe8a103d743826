import { statementRoutes } from '@hakobicho/domain/contract/monthEnd/statements';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { QueryScreen } from '../../components/QueryView';
import { DraftStatementView } from '../../features/statements/DraftStatementView';
import { DriverStatementView } from '../../features/statements/DriverStatementView';
import { SentStatementView } from '../../features/statements/SentStatementView';
import { t } from '../../i18n/messages/statements';
import { useMembership } from '../../store/session';
import type { ScreenProps } from '../../types/navigation';

export function StatementDetailScreen({ route }: ScreenProps<'StatementDetail'>): ReactNode {
  const isAdmin = useMembership()?.role === 'admin';
  const query = useApiQuery(statementRoutes.get, { params: { id: route.params.id } });
  return (
    <QueryScreen title={t('statement')} query={query}>
      {(statement) => {
        if (!isAdmin) return <DriverStatementView statement={statement} />;
        if (statement.status === 'draft') return <DraftStatementView statement={statement} />;
        return <SentStatementView statement={statement} />;
      }}
    </QueryScreen>
  );
}
