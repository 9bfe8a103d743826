import type { ReactNode } from 'react';
import { FormLoader } from '../../components/form/RecordLoader';
import { InvoiceMailForm } from '../../features/invoices/InvoiceMailForm';
import { useInvoice } from '../../features/invoices/useInvoice';
import { t } from '../../i18n/messages/invoices';
import type { ScreenProps } from '../../types/navigation';

export function InvoiceMailScreen({ route }: ScreenProps<'InvoiceMail'>): ReactNode {
  return (
    <FormLoader title={t('mail')} query={useInvoice(route.params.id)}>
      {(invoice) => <InvoiceMailForm invoice={invoice} />}
    </FormLoader>
  );
}
