import { type Invoice, invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { isUnpaid } from '@hakobicho/domain/invoicing/status';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { callApi } from '../../api/client';
import { mutateApi } from '../../api/mutations';
import { useConfirmedAction } from '../../api/useConfirmedAction';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { FileActions } from '../../components/FileActions';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n/messages/invoices';
import { InvoiceOverview } from './InvoiceOverview';
import { LinesCard } from './LinesCard';
import { PaymentList } from './PaymentList';

export function IssuedInvoiceView({ invoice }: { invoice: Invoice }): ReactNode {
  const navigation = useNavigation();
  const params = { id: invoice.id };
  const isVoid = invoice.status === 'void';
  const voiding = useConfirmedAction(
    { title: t('voidTitle'), message: t('voidMessage'), confirmLabel: t('void'), hasReasonField: true },
    (reason) => mutateApi(invoiceRoutes.void, { params, query: { reason } }),
  );

  return (
    <Screen
      title={t('invoice')}
      isRefreshable
      footer={
        isUnpaid(invoice) && (
          <Button label={t('recordPayment')} onPress={() => navigation.navigate('PaymentForm', params)} />
        )
      }
    >
      <InvoiceOverview invoice={invoice} />
      <Section title={t('pdf')}>
        <FileActions fetchFile={() => callApi(invoiceRoutes.pdf, { params })} />
        {!isVoid && (
          <Button
            label={t('mail')}
            icon="mail-outline"
            variant="tinted"
            onPress={() => navigation.navigate('InvoiceMail', params)}
          />
        )}
      </Section>
      <PaymentList invoice={invoice} />
      <Section title={t('lines')}>
        <LinesCard {...invoice} />
      </Section>
      <Button
        label={t('copy')}
        icon="copy-outline"
        variant="secondary"
        onPress={() => navigation.navigate('InvoiceForm', { copyFromId: invoice.id })}
      />
      {!isVoid && invoice.paidAmount === 0 && (
        <Button label={t('void')} icon="close-circle-outline" variant="dangerText" {...voiding} />
      )}
    </Screen>
  );
}
