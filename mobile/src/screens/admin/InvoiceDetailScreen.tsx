import type { ReactNode } from 'react';
import { QueryScreen } from '../../components/QueryView';
import { DraftInvoiceView } from '../../features/invoices/DraftInvoiceView';
import { IssuedInvoiceView } from '../../features/invoices/IssuedInvoiceView';
import { useInvoice } from '../../features/invoices/useInvoice';
import { t } from '../../i18n/messages/invoices';
import type { ScreenProps } from '../../types/navigation';

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>): ReactNode {
  return (
    <QueryScreen title={t('invoice')} query={useInvoice(route.params.id)}>
      {(invoice) =>
        invoice.status === 'draft' ? (
          <DraftInvoiceView invoice={invoice} />
        ) : (
          <IssuedInvoiceView invoice={invoice} />
        )
      }
    </QueryScreen>
  );
}
