import { businessRoutes } from '@hakobicho/domain/contract/businesses';
import { type Invoice, invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { validateForIssue } from '@hakobicho/domain/invoicing/status';
import { getWorkPeriod } from '@hakobicho/domain/monthEnd/workLines';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { useConfirmedAction } from '../../api/useConfirmedAction';
import { useApiQuery } from '../../api/queries';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { DeleteButton } from '../../components/form/DeleteButton';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { translateProblem } from '../../i18n/errors';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/invoices';
import { showToast } from '../../store/toast';
import { OverlapWarnings } from '../incomes/OverlapWarnings';
import { InvoiceOverview } from './InvoiceOverview';
import { LinesCard } from './LinesCard';

export function DraftInvoiceView({ invoice }: { invoice: Invoice }): ReactNode {
  const navigation = useNavigation();
  const params = { id: invoice.id };
  const business = useApiQuery(businessRoutes.get, {}).data;
  const problems = validateForIssue(invoice);
  const editAction = { label: tCommon('edit'), onPress: () => navigation.navigate('InvoiceForm', params) };
  const issuerAction = { label: t('openIssuer'), onPress: () => navigation.navigate('Issuer') };
  const issuing = useConfirmedAction(
    { title: t('issueTitle'), message: t('issueMessage'), confirmLabel: t('issue'), isDestructive: false },
    async () => {
      await mutateApi(invoiceRoutes.issue, { params });
      showToast(t('issued'));
    },
  );

  return (
    <Screen
      title={t('invoice')}
      headerRight={<IconButton icon="create-outline" color="accent" {...editAction} />}
      footer={<Button label={t('issue')} disabled={problems.length > 0} {...issuing} />}
    >
      {problems.map(({ problem }) => (
        <Notice key={problem} tone="caution" message={translateProblem(problem)} action={editAction} />
      ))}
      {business?.invoiceRegNo === null && (
        <Notice tone="caution" message={t('missingRegistrationNumber')} action={issuerAction} />
      )}
      {business?.bankInfo === '' && (
        <Notice tone="caution" message={t('missingBankInfo')} action={issuerAction} />
      )}
      {problems.length === 0 && (
        <OverlapWarnings
          {...getWorkPeriod(invoice.lines)}
          payer={invoice.clientName}
          clientId={invoice.clientId}
          recordId={invoice.id}
        />
      )}
      <InvoiceOverview invoice={invoice} />
      <Section title={t('lines')}>
        <LinesCard {...invoice} />
      </Section>
      <DeleteButton
        message={t('deleteDraft')}
        deleteRecord={() => mutateApi(invoiceRoutes.remove, { params })}
        onDeleted={navigation.goBack}
      />
    </Screen>
  );
}
