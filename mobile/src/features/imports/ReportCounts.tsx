import type { ImportReport } from '@hakobicho/domain/contract/imports/imports';
import { formatNumber, formatYen } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { Row } from '../../components/Box';
import { StatCard } from '../../components/StatCard';
import { t } from '../../i18n/messages/imports';

const formatCount = (count: number): string => t('itemCount', { itemCount: formatNumber(count) });

export function ReportCounts({
  validLabel,
  report,
}: {
  validLabel: string;
  report: ImportReport;
}): ReactNode {
  const { validCount, totalAmount, failedRows } = report;
  return (
    <Row className="flex-wrap items-stretch">
      <StatCard
        icon="checkmark-circle-outline"
        tone="success"
        label={validLabel}
        value={formatCount(validCount)}
        note={totalAmount ? t('total', { amount: formatYen(totalAmount) }) : undefined}
      />
      <StatCard
        icon="alert-circle-outline"
        tone={failedRows.length > 0 ? 'danger' : 'muted'}
        label={t('failedRows')}
        value={formatCount(failedRows.length)}
      />
    </Row>
  );
}
