import type { Shift } from '@hakobicho/domain/contract/team/shifts';
import { isTodayShift } from '@hakobicho/domain/team/shifts';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { PressableCard } from '../../components/Card';
import { Icon, IconTile } from '../../components/Icon';
import { RecordCard } from '../../components/RecordCard';
import { Spinner } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/shifts';
import { useCurrentMinute } from '../../services/clock';
import { formatShiftTime } from './format';
import { useOwnShifts } from './useOwnShifts';

const INACTIVE_ICON = <IconTile name="calendar-outline" tone="muted" />;

function TodayShiftCard({ shift }: { shift: Shift }): ReactNode {
  const navigation = useNavigation();
  return (
    <PressableCard
      onPress={() => navigation.navigate('ShiftDetail', { id: shift.id })}
      className="flex-row items-center"
    >
      <IconTile name="calendar-outline" />
      <Box className="flex-1">
        <Text variant="label">{t('todayShift')}</Text>
        <Text variant="title" className={shift.declinedAt !== null && 'text-muted line-through'}>
          {formatShiftTime(shift)}
        </Text>
        {shift.note !== '' && <Text variant="caption">{shift.note}</Text>}
      </Box>
      <Box>
        {shift.declinedAt ? (
          <Badge tone="danger" label={t('declined')} />
        ) : (
          <Icon name="chevron-forward" size={18} />
        )}
      </Box>
    </PressableCard>
  );
}

/** One row instead of `QueryFallback`, so that the roll-call below stays on screen without a connection. */
function CompactFallback({ query }: { query: UseQueryResult }): ReactNode {
  const card = { leading: INACTIVE_ICON, title: t('todayShift') };
  if (query.isPaused) return <RecordCard {...card} subtitle={tCommon('needsConnection')} />;
  if (!query.isError) return <RecordCard {...card} trailing={<Spinner />} />;
  const retryButton = <Button label={tCommon('retry')} variant="text" onPress={query.refetch} />;
  return <RecordCard {...card} subtitle={tCommon('loadFailed')} trailing={retryButton} />;
}

export function TodayShifts(): ReactNode {
  const query = useOwnShifts();
  const now = useCurrentMinute();
  const shifts = query.data?.filter((shift) => isTodayShift(shift, now));
  if (!shifts) return <CompactFallback query={query} />;
  if (shifts.length === 0) return <RecordCard leading={INACTIVE_ICON} title={t('noneToday')} />;
  return shifts.map((shift) => <TodayShiftCard key={shift.id} shift={shift} />);
}
