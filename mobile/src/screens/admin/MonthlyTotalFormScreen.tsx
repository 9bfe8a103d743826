import { getYear } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { FormLoader } from '../../components/form/RecordLoader';
import { MonthlyTotalForm } from '../../features/books/MonthlyTotalForm';
import { useMonthlyTotals } from '../../features/books/useMonthlyTotals';
import { t } from '../../i18n/messages/books';
import type { ScreenProps } from '../../types/navigation';

export function MonthlyTotalFormScreen({ route }: ScreenProps<'MonthlyTotalForm'>): ReactNode {
  const { month } = route.params;
  const query = useMonthlyTotals(String(getYear(month)));
  return (
    <FormLoader key={month} title={t('monthlyTotals')} query={query}>
      {(yearTotals) => <MonthlyTotalForm month={month} yearTotals={yearTotals} />}
    </FormLoader>
  );
}
