import type { ReactNode } from 'react';
import { FormLoader } from '../../components/form/RecordLoader';
import { PaymentForm } from '../../features/invoices/PaymentForm';
import { useInvoice } from '../../features/invoices/useInvoice';
import { t } from '../../i18n/messages/invoices';
import type { ScreenProps } from '../../types/navigation';

export function PaymentFormScreen({ route }: ScreenProps<'PaymentForm'>): ReactNode {
  return (
    <FormLoader title={t('recordPayment')} query={useInvoice(route.params.id)}>
      {(invoice) => <PaymentForm invoice={invoice} />}
    </FormLoader>
  );
}
