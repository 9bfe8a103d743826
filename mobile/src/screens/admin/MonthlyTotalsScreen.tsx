import { type MonthlyTotal, sumMonthlyExpenses } from '@hakobicho/domain/contract/tax/monthlyTotals';
import type { Month } from '@hakobicho/domain/dates';
import { formatYen } from '@hakobicho/domain/money';
import { listYearMonths } from '@hakobicho/domain/tax/years';
import type { ReactNode } from 'react';
import { MenuGroup, type MenuRow } from '../../components/MenuGroup';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMonthlyTotals } from '../../features/books/useMonthlyTotals';
import { formatMonth } from '../../i18n/format';
import { t } from '../../i18n/messages/books';
import type { ScreenProps } from '../../types/navigation';

export function MonthlyTotalsScreen({ navigation, route }: ScreenProps<'MonthlyTotals'>): ReactNode {
  const { year } = route.params;
  const query = useMonthlyTotals(year);

  function buildRow(month: Month, totals: MonthlyTotal[]): MenuRow {
    const total = totals.find((item) => item.month === month);
    const row = {
      label: formatMonth(month),
      onPress: () => navigation.navigate('MonthlyTotalForm', { month }),
    };
    if (!total) return { ...row, icon: 'add', tone: 'muted', hint: t('notEntered') };
    const hint = t('monthSummary', {
      sales: formatYen(total.sales),
      expenses: formatYen(sumMonthlyExpenses(total.expenses)),
    });
    return { ...row, icon: 'checkmark', tone: 'success', hint };
  }

  return (
    <Screen title={t('monthlyTotals')} isRefreshable>
      <Text variant="caption">{t('monthlyTotalsIntro')}</Text>
      <QueryView query={query}>
        {(totals) => (
          <MenuGroup rows={listYearMonths(Number(year)).map((month) => buildRow(month, totals))} />
        )}
      </QueryView>
    </Screen>
  );
}
