import { incomeRoutes } from '@hakobicho/domain/contract/incomes';
import { formatYen } from '@hakobicho/domain/money';
import { type ReactNode, useState } from 'react';
import { useApiList } from '../../api/queries';
import { Badge } from '../../components/Badge';
import { ListScreen } from '../../components/ListScreen';
import { RecordCard } from '../../components/RecordCard';
import { SearchInput } from '../../components/SearchInput';
import { ImportButton } from '../../features/imports/ImportButton';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/messages/incomes';
import type { ScreenProps } from '../../types/navigation';

export function IncomesScreen({ navigation }: ScreenProps<'Incomes'>): ReactNode {
  const [search, setSearch] = useState('');
  return (
    <ListScreen
      title={t('title')}
      query={useApiList(incomeRoutes.list, { query: { search } })}
      add={{ label: t('add'), onPress: () => navigation.navigate('IncomeForm') }}
      empty={{ icon: 'cash-outline', title: t('emptyTitle'), hint: t('emptyHint') }}
      isFiltered={search !== ''}
      footer={<ImportButton kind="incomes" />}
      renderItem={({ id, payer, workDate, paidDate, gross, isDraft }) => (
        <RecordCard
          title={payer}
          subtitle={formatDay(workDate)}
          trailing={isDraft && <Badge tone="muted" icon="create-outline" label={t('draft')} />}
          footer={{
            label: paidDate ? t('paidOn', { day: formatDay(paidDate) }) : t('unpaid'),
            value: formatYen(gross),
          }}
          onPress={() => navigation.navigate('IncomeForm', { id })}
        />
      )}
    >
      <SearchInput placeholder={t('searchPlaceholder')} onSearch={setSearch} />
    </ListScreen>
  );
}
