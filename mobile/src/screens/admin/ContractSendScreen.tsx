import { contractRoutes } from '@hakobicho/domain/contract/contracts/contracts';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { QueryScreen } from '../../components/QueryView';
import { SignatureForm } from '../../features/contracts/SignatureForm';
import { t } from '../../i18n/messages/contracts';
import type { ScreenProps } from '../../types/navigation';

export function ContractSendScreen({ route: { params } }: ScreenProps<'ContractSend'>): ReactNode {
  return (
    <QueryScreen title={t('signTitle')} query={useApiQuery(contractRoutes.get, { params })}>
      {({ title, counterpartyEmail }) => (
        <SignatureForm
          contractTitle={title}
          note={t('sendNote', { email: counterpartyEmail })}
          submitLabel={t('signAndSend')}
          successMessage={t('sent')}
          onSubmit={(body) => mutateApi(contractRoutes.send, { params, body })}
        />
      )}
    </QueryScreen>
  );
}
