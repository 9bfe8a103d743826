import type { WorkRecord } from '@hakobicho/domain/contract/monthEnd/workRecords';
import { formatNumber, sumBy } from '@hakobicho/domain/money';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Box } from '../../components/Box';
import { Card } from '../../components/Card';
import { ListScreen, type ListScreenProps } from '../../components/ListScreen';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/workRecords';
import { useWorkRecords, type WorkFilter } from './useWorkRecords';
import { WorkRecordCard } from './WorkRecordCard';

function WorkTotals({ records }: { records: WorkRecord[] }): ReactNode {
  const totals = [
    { label: t('dayCount'), value: new Set(records.map(({ date }) => date)).size },
    { label: t('deliveries'), value: sumBy(records, ({ deliveries }) => deliveries) },
    { label: t('hours'), value: Number(sumBy(records, ({ hours }) => hours).toFixed(2)) },
  ];
  return (
    <Card className="flex-row flex-wrap justify-around">
      {totals.map(({ label, value }) => (
        <Box key={label} accessible className="items-center">
          <Text variant="caption">{label}</Text>
          <Text variant="title">{formatNumber(value)}</Text>
        </Box>
      ))}
    </Card>
  );
}

interface Props extends Pick<ListScreenProps<WorkRecord>, 'title' | 'add' | 'footer'> {
  filter: WorkFilter;
  isPersisted?: boolean;
}

/** A list screen of work records. `children` are shown above the totals. */
export function WorkRecordList({
  filter,
  isPersisted,
  children,
  ...screen
}: PropsWithChildren<Props>): ReactNode {
  const navigation = useNavigation();
  const { query, records } = useWorkRecords(filter, { isPersisted });
  const isFullyLoaded = query.data !== undefined && !query.isPlaceholderData && !query.hasNextPage;
  return (
    <ListScreen
      {...screen}
      query={query}
      items={records}
      empty={{ icon: 'cube-outline', title: t('emptyTitle'), hint: t('emptyHint') }}
      isFiltered={filter.hasAssignment === false}
      renderItem={(record) => (
        <WorkRecordCard
          record={record}
          onPress={() => navigation.navigate('WorkRecordForm', { id: record.id })}
        />
      )}
    >
      {children}
      {isFullyLoaded && records && records.length > 0 && <WorkTotals records={records} />}
    </ListScreen>
  );
}
