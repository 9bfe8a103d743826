import { receivedContractRoutes } from '@hakobicho/domain/contract/contracts/receivedContracts';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useApiList } from '../../api/queries';
import { ListScreen } from '../../components/ListScreen';
import { t } from '../../i18n/messages/contracts';
import { useAccount } from '../../store/session';
import { ContractCard } from './ContractCard';

export function ReceivedContractList({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const email = useAccount()?.email ?? '';
  return (
    <ListScreen
      title={t('title')}
      query={useApiList(receivedContractRoutes.list, {})}
      empty={{
        icon: 'mail-open-outline',
        title: t('receivedEmptyTitle'),
        hint: t('receivedEmptyHint', { email }),
      }}
      renderItem={(contract) => (
        <ContractCard
          contract={contract}
          otherPartyName={contract.senderBusinessName}
          onPress={() => navigation.navigate('ReceivedContract', { id: contract.id })}
        />
      )}
    >
      {children}
    </ListScreen>
  );
}
