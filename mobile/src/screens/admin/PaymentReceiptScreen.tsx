import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { formatAddressee, type Honorific } from '@hakobicho/domain/invoicing/honorific';
import { formatYen } from '@hakobicho/domain/money';
import { type ReactNode, useState } from 'react';
import { mutateApi } from '../../api/mutations';
import { Card } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { FileActions } from '../../components/FileActions';
import { Field } from '../../components/form/Field';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getHonorificOptions } from '../../features/clients/options';
import { useInvoice } from '../../features/invoices/useInvoice';
import { formatDay } from '../../i18n/format';
import { t as tClients } from '../../i18n/messages/clients';
import { t } from '../../i18n/messages/invoices';
import type { ScreenProps } from '../../types/navigation';

export function PaymentReceiptScreen({ route: { params } }: ScreenProps<'PaymentReceipt'>): ReactNode {
  const [selectedHonorific, setSelectedHonorific] = useState<Honorific>();
  return (
    <Screen title={t('receipt')}>
      <QueryView query={useInvoice(params.id)}>
        {(invoice) => {
          const payment = invoice.payments.find(({ id }) => id === params.paymentId);
          const honorific = selectedHonorific ?? payment?.receiptHonorific ?? invoice.honorific;
          return (
            <Card className="gap-4">
              <DetailRows
                rows={[
                  { label: t('receiptAddressee'), value: formatAddressee(invoice.clientName, honorific) },
                  { label: t('paymentDate'), value: payment && formatDay(payment.date) },
                  { label: t('paidAmount'), value: payment && formatYen(payment.amount), isTotal: true },
                ]}
              />
              <Field label={tClients('honorific')} hint={t('receiptHint')}>
                <SegmentedControl
                  label={tClients('honorific')}
                  options={getHonorificOptions()}
                  value={honorific}
                  onChange={setSelectedHonorific}
                />
              </Field>
              <FileActions
                fetchFile={() => mutateApi(invoiceRoutes.paymentReceipt, { params, body: { honorific } })}
              />
            </Card>
          );
        }}
      </QueryView>
    </Screen>
  );
}
