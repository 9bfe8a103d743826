import { type PendingTransfers, transferRoutes } from '@hakobicho/domain/contract/monthEnd/transfers';
import type { Day } from '@hakobicho/domain/dates';
import { formatYen, sumBy } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { mutateApi, useAction } from '../../api/mutations';
import { Button } from '../../components/Button';
import { DetailRows } from '../../components/DetailRows';
import { useFormSubmit } from '../../components/form/useFormSubmit';
import { Notice } from '../../components/Notice';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/messages/transfers';
import { getDeviceServices } from '../../services/device';
import { requestConfirmation } from '../../store/confirmation';
import { showToast } from '../../store/toast';

interface Props {
  form: UseFormReturn<{ date: Day }>;
  selectedStatements: PendingTransfers['statements'];
  /** Whether a file already contains the statements. */
  isExported: boolean;
}

export function TransferActions({ form, selectedStatements, isExported }: Props): ReactNode {
  const total = formatYen(sumBy(selectedStatements, (statement) => statement.total));
  const transfers = selectedStatements.filter((statement) => statement.total > 0);
  const transferWithoutAccount = transfers.find(({ hasBankAccount }) => !hasBankAccount);

  const fileExport = useFormSubmit(form, async ({ date }) => {
    const file = await mutateApi(transferRoutes.file, {
      body: { statementIds: transfers.map(({ id }) => id), date },
    });
    await getDeviceServices().files.shareFile(file);
  });
  const payment = useAction(async (date: Day) => {
    await mutateApi(transferRoutes.markPaid, {
      body: { statementIds: selectedStatements.map(({ id }) => id), date },
    });
    showToast(t('markedPaid'));
  });

  function exportFile(): void {
    if (transferWithoutAccount)
      showToast(t('missingAccountOf', { name: transferWithoutAccount.driverName }), 'danger');
    else fileExport.submitForm();
  }

  function confirmPayment(): void {
    const date = form.getValues('date');
    requestConfirmation({
      title: t('markPaidTitle'),
      message: t('markPaidMessage', { day: formatDay(date), total }),
      confirmLabel: t('markPaid'),
      onConfirm: () => payment.mutate(date),
    });
  }

  return (
    <>
      {fileExport.errorMessage !== undefined && <Notice tone="danger" message={fileExport.errorMessage} />}
      <DetailRows
        rows={[
          {
            label: t('selectedTotal', { selectedCount: selectedStatements.length }),
            value: total,
            isTotal: true,
          },
        ]}
      />
      <Button
        label={t(isExported ? 'exportAgain' : 'exportFile')}
        variant={isExported ? 'tinted' : 'primary'}
        disabled={transfers.length === 0}
        isLoading={fileExport.isSubmitting}
        onPress={exportFile}
      />
      <Button
        label={t('markPaid')}
        variant={isExported ? 'primary' : 'tinted'}
        disabled={selectedStatements.length === 0}
        isLoading={payment.isPending}
        onPress={confirmPayment}
      />
    </>
  );
}
