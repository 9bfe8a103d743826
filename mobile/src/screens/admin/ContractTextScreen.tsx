import { contractRoutes } from '@hakobicho/domain/contract/contracts/contracts';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { FormLoader } from '../../components/form/RecordLoader';
import { ContractTextForm } from '../../features/contracts/form/ContractTextForm';
import { t } from '../../i18n/messages/contracts';
import type { ScreenProps } from '../../types/navigation';

export function ContractTextScreen({ route }: ScreenProps<'ContractText'>): ReactNode {
  const { id, clauseIndex } = route.params;
  return (
    <FormLoader title={t('editClauseTitle')} query={useApiQuery(contractRoutes.get, { params: { id } })}>
      {(contract) => <ContractTextForm contract={contract} clauseIndex={Number(clauseIndex ?? -1)} />}
    </FormLoader>
  );
}
