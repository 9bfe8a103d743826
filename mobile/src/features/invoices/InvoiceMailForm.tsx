import { businessRoutes } from '@hakobicho/domain/contract/businesses';
import { clientRoutes } from '@hakobicho/domain/contract/clients';
import { type Invoice, invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { buildInvoiceMail } from '@hakobicho/domain/invoicing/invoiceMail';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { FormLoader, RecordLoader } from '../../components/form/RecordLoader';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { t } from '../../i18n/messages/invoices';

function MailFields({
  invoiceId,
  to,
  message,
}: {
  invoiceId: string;
  to: string;
  message: string;
}): ReactNode {
  const form = useSchemaForm(invoiceRoutes.mail.body, { id: randomUUID(), to, message });
  return (
    <FormScreen
      title={t('mail')}
      form={form}
      submitLabel={t('send')}
      successMessage={t('mailed')}
      onSubmit={(body) => mutateApi(invoiceRoutes.mail, { params: { id: invoiceId }, body })}
    >
      <Card>
        <TextField control={form.control} name="to" label={t('mailTo')} keyboard="email" isRequired />
        <TextField
          control={form.control}
          name="message"
          label={t('mailMessage')}
          hint={t('mailHint')}
          multiline
          scrollEnabled
          style={{ height: 380 }}
        />
      </Card>
    </FormScreen>
  );
}

export function InvoiceMailForm({ invoice }: { invoice: Invoice }): ReactNode {
  return (
    <FormLoader title={t('mail')} query={useApiQuery(businessRoutes.get, {})}>
      {(business) => (
        <RecordLoader title={t('mail')} route={clientRoutes.get} id={invoice.clientId ?? undefined}>
          {(client) => (
            <MailFields
              invoiceId={invoice.id}
              to={client?.email ?? ''}
              message={buildInvoiceMail(invoice, business).text}
            />
          )}
        </RecordLoader>
      )}
    </FormLoader>
  );
}
