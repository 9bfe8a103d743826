import { type Contract, contractRoutes } from '@hakobicho/domain/contract/contracts/contracts';
import { getContractState, isContractDeletable } from '@hakobicho/domain/contracts/status';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { callApi } from '../../api/client';
import { mutateApi } from '../../api/mutations';
import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/form/DeleteButton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n/messages/contracts';
import { ContractContent } from './ContractContent';
import { ContractOverview } from './ContractOverview';
import { DeliveryNotice } from './DeliveryNotice';
import { DraftWarnings } from './DraftWarnings';

export function CreatedContractView({ contract }: { contract: Contract }): ReactNode {
  const navigation = useNavigation();
  const params = { id: contract.id };
  const state = getContractState(contract);
  const isDraft = state === 'draft';
  const editTerms = (): void => navigation.navigate('ContractForm', params);
  const editText = (clauseIndex?: number): void =>
    navigation.navigate('ContractText', { ...params, clauseIndex: clauseIndex?.toString() });
  const signAction = {
    label: t('proceedToSign'),
    onPress: () => navigation.navigate('ContractSend', params),
  };
  const copyAction = {
    label: t('duplicate'),
    onPress: () => navigation.navigate('ContractForm', { copyFromId: contract.id }),
  };
  const mainAction = {
    draft: signAction,
    declined: copyAction,
    withdrawn: copyAction,
    sent: null,
    signed: null,
  }[state];

  return (
    <Screen
      title={t('contract')}
      isRefreshable
      headerRight={
        isDraft ? (
          <IconButton icon="create-outline" color="accent" label={t('edit')} onPress={editTerms} />
        ) : (
          !mainAction && <IconButton icon="copy-outline" color="accent" {...copyAction} />
        )
      }
      footer={mainAction && <Button {...mainAction} />}
    >
      {isDraft && <DraftWarnings contract={contract} onEdit={editTerms} />}
      <ContractOverview
        contract={contract}
        otherPartyRows={[
          { label: t('counterparty'), value: contract.counterpartyName },
          { label: t('email'), value: contract.counterpartyEmail },
        ]}
        fetchPdf={() => callApi(contractRoutes.pdf, { params })}
      />
      <DeliveryNotice contract={contract} />
      <ContractContent contract={contract} onEditText={isDraft ? editText : undefined} />
      {isContractDeletable(contract) && (
        <DeleteButton
          message={t('deleteMessage')}
          deleteRecord={() => mutateApi(contractRoutes.remove, { params })}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
}
