import { type Shift, shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import { getJstDay, getToday } from '@hakobicho/domain/dates';
import { isTodayShift } from '@hakobicho/domain/team/shifts';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { Badge } from '../../components/Badge';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { CARD_CLASSES, Section } from '../../components/Card';
import { Icon, IconTile } from '../../components/Icon';
import { QueryView } from '../../components/QueryView';
import { RecordCard } from '../../components/RecordCard';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n/messages/shifts';
import { formatShiftDay, formatShiftTime } from './format';
import { ShiftCard } from './ShiftCard';

const VISIBLE_UPCOMING_COUNT = 3;

const useOwnShifts = (): UseQueryResult<Shift[]> =>
  useApiQuery(shiftRoutes.listUpcoming, {}, { isPersisted: true });

function TodayShiftCard({ shift }: { shift: Shift }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('ShiftDetail', { id: shift.id })}
      className={[CARD_CLASSES, 'flex-row items-center']}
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
    </Touchable>
  );
}

export function TodayShifts(): ReactNode {
  return (
    <QueryView query={useOwnShifts()}>
      {(shifts) => {
        const todayShifts = shifts.filter((shift) => isTodayShift(shift, new Date()));
        if (todayShifts.length === 0)
          return (
            <RecordCard leading={<IconTile name="calendar-outline" tone="muted" />} title={t('noneToday')} />
          );
        return todayShifts.map((shift) => <TodayShiftCard key={shift.id} shift={shift} />);
      }}
    </QueryView>
  );
}

export function UpcomingShifts(): ReactNode {
  const navigation = useNavigation();
  const shifts = useOwnShifts().data?.filter(({ start }) => getJstDay(start) > getToday());
  if (!shifts) return null;
  return (
    <Section
      title={t('upcoming')}
      action={
        <Button
          label={t('calendar')}
          variant="text"
          onPress={() => navigation.navigate('Shifts')}
          className="-my-2 -mr-3"
        />
      }
    >
      {shifts.length === 0 && <Text variant="caption">{t('noneUpcoming')}</Text>}
      {shifts.slice(0, VISIBLE_UPCOMING_COUNT).map((shift) => (
        <ShiftCard key={shift.id} shift={shift} title={formatShiftDay(shift)} />
      ))}
    </Section>
  );
}
