import { yen } from '@hakobicho/domain/contract/fields';
import { type Invoice, invoiceRoutes, type PaymentInput } from '@hakobicho/domain/contract/invoices';
import { getToday } from '@hakobicho/domain/dates';
import { getAmountDue } from '@hakobicho/domain/invoicing/status';
import { formatYen } from '@hakobicho/domain/money';
import { useNavigation } from '@react-navigation/native';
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
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/invoices';
import { showToast } from '../../store/toast';
import { InvoiceOverview } from './InvoiceOverview';

/** Returns false if an earlier attempt had committed `body.id` with other values, which the API then keeps. */
async function recordPayment(invoiceId: string, body: PaymentInput & { id?: string }): Promise<boolean> {
  const { payments } = await mutateApi(invoiceRoutes.recordPayment, { params: { id: invoiceId }, body });
  return payments.some(
    ({ id, amount, fee, date }) =>
      id === body.id && amount === body.amount && fee === body.fee && date === body.date,
  );
}

export function PaymentForm({ invoice }: { invoice: Invoice }): ReactNode {
  const navigation = useNavigation();
  const amountDue = getAmountDue(invoice);
  const form = useSchemaForm(invoiceRoutes.recordPayment.body, {
    id: randomUUID(),
    amount: amountDue,
    date: getToday(),
  });
  const { control } = form;
  const excess = (yen.safeParse(useWatch({ control, name: 'amount' })).data ?? 0) - amountDue;

  function closeForm(isSavedAsEntered: boolean): void {
    if (isSavedAsEntered) showToast(tCommon('saved'));
    else showToast(t('earlierPaymentSaved'), 'danger');
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('recordPayment')}
      form={form}
      onSubmit={(body) => recordPayment(invoice.id, body)}
      onSuccess={closeForm}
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
