import { DUTY_RECORD_TYPES, type DutyRecordType } from '@hakobicho/domain/contract/safety/auditExports';
import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useApiList } from '../../api/queries';
import { Box, Row } from '../../components/Box';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/ListScreen';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DutyRecordCard } from '../../features/safety/DutyRecordCard';
import {
  matchesFilter,
  NO_FILTER,
  type RecordFilter,
  RecordFilterSheet,
} from '../../features/safety/RecordFilterSheet';
import { RECORD_TYPES } from '../../features/safety/recordTypes';
import { useLocalRecords } from '../../features/safety/useLocalRecords';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/safety';
import { useIsFormerMember } from '../../store/session';
import type { ScreenProps } from '../../types/navigation';

const isActiveFilter = (filter: RecordFilter): boolean => Object.values(filter).some(Boolean);

function RecordList({
  type,
  filter,
  children,
}: PropsWithChildren<{ type: DutyRecordType; filter: RecordFilter }>): ReactNode {
  const navigation = useNavigation();
  const isEditable = !useIsFormerMember();
  const { routes, icon, formScreen, detailScreen } = RECORD_TYPES[type];
  const query = useApiList(routes.list, {
    query: {
      from: filter.from ?? undefined,
      to: filter.to ?? undefined,
      driverUserId: filter.driverUserId ?? undefined,
      vehicleId: filter.vehicleId ?? undefined,
      passed: filter.isFailedOnly ? false : undefined,
    },
  });
  const isUnreachable = query.isPaused || (query.isError && !query.isFetchNextPageError);
  // The stored records are kept current, whereas pages cached on an earlier visit may be stale.
  const records = useLocalRecords(type, isUnreachable && !query.isFetchedAfterMount ? undefined : query.data);
  return (
    <ListScreen
      title={t('records')}
      query={query}
      items={records.filter((record) => matchesFilter(record, filter))}
      add={
        isEditable ? { label: t(`add.${type}`), onPress: () => navigation.navigate(formScreen) } : undefined
      }
      empty={{ icon, title: t('emptyTitle'), hint: t('emptyHint') }}
      isFiltered={isActiveFilter(filter)}
      renderItem={(record) => (
        <DutyRecordCard
          type={type}
          record={record}
          onPress={() => navigation.navigate(detailScreen, { id: record.id })}
        />
      )}
    >
      {children}
      {isUnreachable && records.length > 0 && <Notice tone="info" message={t('heldOnly')} />}
    </ListScreen>
  );
}

export function SafetyRecordsScreen({ route: { params = {} } }: ScreenProps<'SafetyRecords'>): ReactNode {
  const { date = null, driverUserId = null } = params;
  const [type, setType] = useState(DUTY_RECORD_TYPES.find((name) => name === params.type) ?? 'roll_call');
  const [filter, setFilter] = useState<RecordFilter>({ ...NO_FILTER, from: date, to: date, driverUserId });
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const typeOptions = DUTY_RECORD_TYPES.map((value) => ({ value, label: t(`tab.${value}`) }));
  const typeFilter = type === 'trip' ? { ...filter, isFailedOnly: false } : filter;
  return (
    <RecordList key={type} type={type} filter={typeFilter}>
      <Row className="gap-1">
        <Box className="flex-1">
          <SegmentedControl label={t('recordType')} options={typeOptions} value={type} onChange={setType} />
        </Box>
        <IconButton
          icon="options-outline"
          color="accent"
          label={t('filter')}
          onPress={() => setIsFilterOpen(true)}
        />
      </Row>
      {isActiveFilter(typeFilter) && (
        <Notice
          tone="info"
          message={t('filterActive')}
          action={{ label: tCommon('clear'), onPress: () => setFilter(NO_FILTER) }}
        />
      )}
      {isFilterOpen && (
        <RecordFilterSheet
          filter={filter}
          hasResultFilter={type !== 'trip'}
          onApply={setFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </RecordList>
  );
}
