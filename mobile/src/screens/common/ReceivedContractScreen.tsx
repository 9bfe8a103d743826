import { receivedContractRoutes } from '@hakobicho/domain/contract/contracts/receivedContracts';
import { getContractState } from '@hakobicho/domain/contracts/status';
import type { ReactNode } from 'react';
import { callApi } from '../../api/client';
import { useApiQuery } from '../../api/queries';
import { Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ContractContent } from '../../features/contracts/ContractContent';
import { ContractOverview } from '../../features/contracts/ContractOverview';
import { t } from '../../i18n/messages/contracts';
import type { ScreenProps } from '../../types/navigation';

export function ReceivedContractScreen({
  navigation,
  route: { params },
}: ScreenProps<'ReceivedContract'>): ReactNode {
  const responseButtons = (
    <Row className="items-stretch">
      <Button
        label={t('decline')}
        variant="secondary"
        onPress={() => navigation.navigate('ContractDecline', params)}
        className="flex-1"
      />
      <Button
        label={t('proceedToSign')}
        onPress={() => navigation.navigate('ContractSign', params)}
        className="flex-2"
      />
    </Row>
  );
  return (
    <QueryScreen title={t('contract')} query={useApiQuery(receivedContractRoutes.get, { params })}>
      {(contract) => (
        <Screen
          title={t('contract')}
          isRefreshable
          footer={getContractState(contract) === 'sent' && responseButtons}
        >
          <ContractOverview
            contract={contract}
            otherPartyRows={[
              { label: t('senderBusiness'), value: contract.senderBusinessName },
              { label: t('email'), value: contract.sender?.email },
            ]}
            fetchPdf={() => callApi(receivedContractRoutes.pdf, { params })}
          />
          <ContractContent contract={contract} />
        </Screen>
      )}
    </QueryScreen>
  );
}
