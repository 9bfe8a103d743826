import { type ExpenseRanges, expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { formatYen } from '@hakobicho/domain/money';
import { type ReactNode, useState } from 'react';
import { useApiList } from '../../api/queries';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/ListScreen';
import { Notice } from '../../components/Notice';
import { RecordCard } from '../../components/RecordCard';
import { SearchInput } from '../../components/SearchInput';
import { Text } from '../../components/Text';
import { ExpenseFilterSheet } from '../../features/expenses/ExpenseFilterSheet';
import { useReceiptCapture } from '../../features/receipts/useReceiptCapture';
import { formatDay } from '../../i18n/format';
import { tCommon } from '../../i18n/messages/common';
import { t, tCategory } from '../../i18n/messages/expenses';
import { t as tReceipts } from '../../i18n/messages/receipts';
import type { ScreenProps } from '../../types/navigation';

export function ExpensesScreen({ navigation }: ScreenProps<'Expenses'>): ReactNode {
  const [search, setSearch] = useState('');
  const [ranges, setRanges] = useState<Partial<ExpenseRanges>>({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const openReceiptCapture = useReceiptCapture();
  const hasRanges = Object.values(ranges).some((value) => value !== null);
  return (
    <ListScreen
      title={t('title')}
      query={useApiList(expenseRoutes.list, { query: { search, ...ranges } })}
      add={{ label: t('add'), onPress: () => navigation.navigate('ExpenseForm') }}
      empty={{ icon: 'receipt-outline', title: t('emptyTitle'), hint: t('emptyHint') }}
      footer={<Button label={tReceipts('capture')} icon="camera-outline" onPress={openReceiptCapture} />}
      isFiltered={search !== '' || hasRanges}
      renderItem={({ id, vendor, date, category, amount, receiptId }) => (
        <RecordCard
          title={vendor}
          subtitle={`${formatDay(date)}・${tCategory(category)}`}
          trailing={
            <Row className="gap-1.5">
              {Boolean(receiptId) && <Icon name="image-outline" size={16} />}
              <Text variant="heading">{formatYen(amount)}</Text>
            </Row>
          }
          onPress={() => navigation.navigate('ExpenseForm', { id })}
        />
      )}
    >
      <Row className="gap-1">
        <Box className="flex-1">
          <SearchInput placeholder={t('searchPlaceholder')} onSearch={setSearch} />
        </Box>
        <IconButton
          icon="options-outline"
          color="accent"
          label={t('filter')}
          onPress={() => setIsFilterOpen(true)}
        />
      </Row>
      {hasRanges && (
        <Notice
          tone="info"
          message={t('filterActive')}
          action={{ label: tCommon('clear'), onPress: () => setRanges({}) }}
        />
      )}
      {isFilterOpen && (
        <ExpenseFilterSheet ranges={ranges} onApply={setRanges} onClose={() => setIsFilterOpen(false)} />
      )}
    </ListScreen>
  );
}
