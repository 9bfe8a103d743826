import { yen } from '@hakobicho/domain/contract/fields';
import { type Invoice, invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { getToday } from '@hakobicho/domain/dates';
import { getAmountDue } from '@hakobicho/domain/invoicing/status';
import { formatYen } from '@hakobicho/domain/money';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { mutateApi } from '../../api/mutations';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { YenField } from '../../components/form/YenField';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/invoices';
import { InvoiceOverview } from './InvoiceOverview';

export function PaymentForm({ invoice }: { invoice: Invoice }): ReactNode {
  const amountDue = getAmountDue(invoice);
  const form = useSchemaForm(invoiceRoutes.recordPayment.body, {
    id: randomUUID(),
    amount: amountDue,
    date: getToday(),
  });
  const { control } = form;
  const excess = (yen.safeParse(useWatch({ control, name: 'amount' })).data ?? 0) - amountDue;
  return (
    <FormScreen
      title={t('recordPayment')}
      form={form}
      onSubmit={(body) => mutateApi(invoiceRoutes.recordPayment, { params: { id: invoice.id }, body })}
    >
      <Card>
        <FieldRow>
          <DateField control={control} name="date" label={t('paymentDate')} isRequired className="flex-1" />
          <YenField
            control={control}
            name="amount"
            label={t('paidAmount')}
            selectTextOnFocus
            isRequired
            className="flex-1"
          />
        </FieldRow>
        {excess > 0 && <Notice tone="caution" message={t('overpayment', { amount: formatYen(excess) })} />}
        <YenField control={control} name="fee" label={t('fee')} hint={t('feeHint')} />
      </Card>
      <InvoiceOverview invoice={invoice} />
    </FormScreen>
  );
}
