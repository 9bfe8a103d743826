import { contractRoutes } from '@hakobicho/domain/contract/contracts/contracts';
import { receivedContractRoutes } from '@hakobicho/domain/contract/contracts/receivedContracts';
import { CONTRACT_STATES, type ContractState, getContractState } from '@hakobicho/domain/contracts/status';
import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useApiList } from '../../api/queries';
import { Chips } from '../../components/Chips';
import { ListScreen } from '../../components/ListScreen';
import { Notice } from '../../components/Notice';
import { SearchInput } from '../../components/SearchInput';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/contracts';
import { ContractCard } from './ContractCard';

export function CreatedContractList({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<ContractState>();
  const receivedContracts = useApiList(receivedContractRoutes.list, {}).data;
  const awaitingSignature = receivedContracts?.find((contract) => getContractState(contract) === 'sent');
  const statusOptions = [
    { value: undefined, label: tCommon('all') },
    ...CONTRACT_STATES.map((value) => ({ value, label: t(`state.${value}`) })),
  ];
  return (
    <ListScreen
      title={t('title')}
      query={useApiList(contractRoutes.list, { query: { search, status } })}
      add={{ label: t('add'), onPress: () => navigation.navigate('ContractTemplates') }}
      empty={{ icon: 'document-lock-outline', title: t('emptyTitle'), hint: t('emptyHint') }}
      isFiltered={search !== '' || status !== undefined}
      renderItem={(contract) => (
        <ContractCard
          contract={contract}
          otherPartyName={contract.counterpartyName || contract.counterpartyEmail}
          onPress={() => navigation.navigate('ContractDetail', { id: contract.id })}
        />
      )}
    >
      {children}
      {awaitingSignature && (
        <Notice
          tone="caution"
          message={t('awaitingYou')}
          action={{
            label: t('open'),
            onPress: () => navigation.navigate('ReceivedContract', { id: awaitingSignature.id }),
          }}
        />
      )}
      <SearchInput placeholder={t('searchPlaceholder')} onSearch={setSearch} />
      <Chips options={statusOptions} value={status} onChange={setStatus} />
    </ListScreen>
  );
}
