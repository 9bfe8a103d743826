import { taxRoutes } from '@hakobicho/domain/contract/tax/returns';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { UpgradeCard } from '../../features/billing/UpgradeCard';
import { useFeatureGate } from '../../features/billing/useFeatureGate';
import { BooksView } from '../../features/books/BooksView';
import { getYearParam, TaxYearPicker } from '../../features/tax/TaxYearPicker';
import { t } from '../../i18n/messages/books';
import type { ScreenProps } from '../../types/navigation';

export function BooksScreen({ navigation, route }: ScreenProps<'Books'>): ReactNode {
  const year = getYearParam(route.params);
  const { isAvailable } = useFeatureGate('tax_filing');
  const query = useApiQuery(taxRoutes.books, { params: { year } }, { enabled: isAvailable });
  const action = {
    label: t('enterMonthlyTotals'),
    onPress: () => navigation.navigate('MonthlyTotals', { year }),
  };
  if (!isAvailable) {
    return (
      <Screen title={t('title')}>
        <UpgradeCard feature="tax_filing" />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} isRefreshable>
      <TaxYearPicker year={year} onChange={(selectedYear) => navigation.setParams({ year: selectedYear })} />
      <QueryView query={query}>
        {(books) =>
          books.entryCount > 0 ? (
            <BooksView year={year} books={books} />
          ) : (
            <EmptyState icon="book-outline" title={t('emptyTitle')} hint={t('emptyHint')} action={action} />
          )
        }
      </QueryView>
    </Screen>
  );
}
