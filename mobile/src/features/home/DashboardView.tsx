import { type Dashboard, dashboardRoutes } from '@hakobicho/domain/contract/dashboard';
import { getJstDay, getMonth, type Month } from '@hakobicho/domain/dates';
import { formatYen } from '@hakobicho/domain/money';
import { type ReactNode, useState } from 'react';
import { useApiQuery } from '../../api/queries';
import { BarChart } from '../../components/BarChart';
import { Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { MonthSwitcher } from '../../components/MonthSwitcher';
import { QueryView } from '../../components/QueryView';
import { StatCard } from '../../components/StatCard';
import { Text } from '../../components/Text';
import { formatMonthName } from '../../i18n/format';
import { t } from '../../i18n/messages/home';
import { useCurrentMinute } from '../../services/clock';

function FigureTiles({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const salesNotes = (['otherIncome', 'passThrough'] as const)
    .filter((key) => dashboard[key] !== 0)
    .map((key) => `${t(key)} ${formatYen(dashboard[key])}`);
  return (
    <>
      <Row>
        <StatCard
          icon="trending-up-outline"
          label={t('sales')}
          value={formatYen(dashboard.sales)}
          note={salesNotes.join('\n') || undefined}
        />
      </Row>
      <Row className="flex-wrap items-stretch">
        <StatCard
          icon="receipt-outline"
          tone="caution"
          label={t('expenses')}
          value={formatYen(dashboard.expenses)}
        />
        <StatCard
          icon="wallet-outline"
          tone={dashboard.profit < 0 ? 'danger' : 'success'}
          label={t('profit')}
          value={formatYen(dashboard.profit)}
        />
      </Row>
    </>
  );
}

function TrendCard({ months }: Pick<Dashboard, 'months'>): ReactNode {
  if (months.every(({ sales, expenses }) => sales === 0 && expenses === 0)) {
    return <EmptyState icon="bar-chart-outline" title={t('emptyTitle')} hint={t('emptyHint')} />;
  }
  return (
    <Card>
      <Text variant="strong">{t('trend')}</Text>
      <BarChart
        labels={months.map(({ month }) => formatMonthName(month))}
        series={[
          { name: t('sales'), color: 'series-1', values: months.map(({ sales }) => sales) },
          { name: t('expenses'), color: 'series-2', values: months.map(({ expenses }) => expenses) },
        ]}
        formatValue={formatYen}
      />
    </Card>
  );
}

export function DashboardView({ initialMonth }: { initialMonth?: Month }): ReactNode {
  const currentMonth = getMonth(getJstDay(useCurrentMinute()));
  const [selectedMonth, setSelectedMonth] = useState(initialMonth);
  const month = selectedMonth ?? currentMonth;
  const query = useApiQuery(
    dashboardRoutes.get,
    { query: { month } },
    { isPersisted: month === currentMonth },
  );
  return (
    <>
      <MonthSwitcher
        month={month}
        onChange={(newMonth) => setSelectedMonth(newMonth === currentMonth ? undefined : newMonth)}
      />
      <QueryView query={query}>
        {(dashboard) => (
          <>
            <FigureTiles dashboard={dashboard} />
            <TrendCard months={dashboard.months} />
          </>
        )}
      </QueryView>
    </>
  );
}
