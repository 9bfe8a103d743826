import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import type { ReactNode } from 'react';
import { RecordLoader } from '../../components/form/RecordLoader';
import { QueryScreen } from '../../components/QueryView';
import { useClients } from '../../features/clients/options';
import { InvoiceForm } from '../../features/invoices/InvoiceForm';
import { t } from '../../i18n/messages/invoices';
import type { ScreenProps } from '../../types/navigation';

export function InvoiceFormScreen({ route, navigation }: ScreenProps<'InvoiceForm'>): ReactNode {
  const { id, copyFromId } = route.params ?? {};
  return (
    <QueryScreen title={t('invoice')} query={useClients()}>
      {() => (
        <RecordLoader title={t('invoice')} route={invoiceRoutes.get} id={id ?? copyFromId}>
          {(invoice) => (
            <InvoiceForm
              {...(id ? { draft: invoice } : { copySource: invoice })}
              onSaved={(saved) => navigation.popTo('InvoiceDetail', { id: saved.id })}
            />
          )}
        </RecordLoader>
      )}
    </QueryScreen>
  );
}
