import { clientRoutes } from '@hakobicho/domain/contract/clients';
import type { ReactNode } from 'react';
import { RecordLoader } from '../../components/form/RecordLoader';
import { ClientForm } from '../../features/clients/ClientForm';
import { t } from '../../i18n/messages/clients';
import type { ScreenProps } from '../../types/navigation';

export function ClientFormScreen({ route }: ScreenProps<'ClientForm'>): ReactNode {
  return (
    <RecordLoader title={t('edit')} route={clientRoutes.get} id={route.params?.id}>
      {(client) => <ClientForm client={client} />}
    </RecordLoader>
  );
}
