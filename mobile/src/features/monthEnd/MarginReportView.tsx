import type {
  MarginFigures,
  MarginReport,
  MarginRow,
} from '@hakobicho/domain/contract/monthEnd/marginReport';
import { formatYen } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Box';
import { Card, Section } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { EmptyState } from '../../components/EmptyState';
import { StatCard } from '../../components/StatCard';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/monthEnd';

const ROW_FIGURES = ['sales', 'pendingSales', 'pay', 'pendingPay', 'charges'] as const;

function formatMarginShare({ sales, margin }: MarginFigures): string | undefined {
  return sales > 0 ? t('marginShare', { percent: Math.round((margin * 100) / sales) }) : undefined;
}

function MarginSection({
  title,
  rows,
  fallbackName,
}: {
  title: string;
  rows: MarginRow[];
  fallbackName: string;
}): ReactNode {
  return (
    <Section title={title}>
      {rows.map((row) => {
        const marginShare = row.id === null ? undefined : formatMarginShare(row);
        const figures = ROW_FIGURES.filter((figure) => row[figure] !== 0);
        return (
          <Card key={row.id}>
            <Row>
              <Text variant="strong" className="flex-1">
                {row.id === null ? fallbackName : row.name}
              </Text>
              {marginShare !== undefined && (
                <Badge tone={row.margin < 0 ? 'danger' : 'success'} label={marginShare} />
              )}
            </Row>
            <DetailRows
              rows={[
                ...figures.map((figure) => ({
                  label: t(figure),
                  value: formatYen(row[figure]),
                })),
                { label: t('margin'), value: formatYen(row.margin), isTotal: true },
              ]}
            />
          </Card>
        );
      })}
    </Section>
  );
}

export function MarginReportView({ total, clients, drivers }: MarginReport): ReactNode {
  if (clients.length === 0)
    return <EmptyState icon="pie-chart-outline" title={t('reportEmptyTitle')} hint={t('reportEmptyHint')} />;
  const marginNotes = [
    formatMarginShare(total),
    total.charges !== 0 && t('includesCharges', { amount: formatYen(total.charges) }),
  ];
  return (
    <>
      <Row>
        <StatCard
          icon="wallet-outline"
          tone={total.margin < 0 ? 'danger' : 'success'}
          label={t('margin')}
          value={formatYen(total.margin)}
          note={marginNotes.filter(Boolean).join('\n') || undefined}
        />
      </Row>
      <Row className="flex-wrap items-stretch">
        <StatCard icon="trending-up-outline" label={t('sales')} value={formatYen(total.sales)} />
        <StatCard icon="people-outline" tone="caution" label={t('pay')} value={formatYen(total.pay)} />
      </Row>
      <Text className="text-xs text-muted">{t('reportHint')}</Text>
      <MarginSection title={t('byClient')} rows={clients} fallbackName={t('noClient')} />
      <MarginSection title={t('byDriver')} rows={drivers} fallbackName={t('noDriver')} />
    </>
  );
}
