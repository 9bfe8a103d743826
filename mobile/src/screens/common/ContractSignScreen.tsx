import { receivedContractRoutes } from '@hakobicho/domain/contract/contracts/receivedContracts';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { QueryScreen } from '../../components/QueryView';
import { SignatureForm } from '../../features/contracts/SignatureForm';
import { t } from '../../i18n/messages/contracts';
import type { ScreenProps } from '../../types/navigation';

export function ContractSignScreen({ route: { params } }: ScreenProps<'ContractSign'>): ReactNode {
  return (
    <QueryScreen title={t('signTitle')} query={useApiQuery(receivedContractRoutes.get, { params })}>
      {({ title, senderBusinessName }) => (
        <SignatureForm
          contractTitle={title}
          note={t('signNote', { name: senderBusinessName })}
          submitLabel={t('agreeAndSign')}
          successMessage={t('signed')}
          onSubmit={(body) => mutateApi(receivedContractRoutes.sign, { params, body })}
        />
      )}
    </QueryScreen>
  );
}
