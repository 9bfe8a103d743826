import { contractRoutes } from '@hakobicho/domain/contract/contracts/contracts';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { QueryScreen } from '../../components/QueryView';
import { CreatedContractView } from '../../features/contracts/CreatedContractView';
import { t } from '../../i18n/messages/contracts';
import type { ScreenProps } from '../../types/navigation';

export function ContractDetailScreen({ route: { params } }: ScreenProps<'ContractDetail'>): ReactNode {
  return (
    <QueryScreen title={t('contract')} query={useApiQuery(contractRoutes.get, { params })}>
      {(contract) => <CreatedContractView key={contract.id} contract={contract} />}
    </QueryScreen>
  );
}
