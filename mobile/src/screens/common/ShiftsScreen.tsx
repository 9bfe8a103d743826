import { day as dayField } from '@hakobicho/domain/contract/fields';
import { shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import { getJstDay, getMonth, getToday } from '@hakobicho/domain/dates';
import { findOverlappingShiftIds } from '@hakobicho/domain/team/shifts';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ShiftCalendar } from '../../features/shifts/ShiftCalendar';
import { ShiftCard } from '../../features/shifts/ShiftCard';
import { useMemberNames, useMemberOptions } from '../../features/team/useMembers';
import { formatShortDay } from '../../i18n/format';
import { t } from '../../i18n/messages/shifts';
import { useMembership } from '../../store/session';
import type { ScreenProps } from '../../types/navigation';

export function ShiftsScreen({ navigation, route }: ScreenProps<'Shifts'>): ReactNode {
  const day = dayField.safeParse(route.params?.day).data ?? getToday();
  const driverUserId = route.params?.driverUserId;
  const isAdmin = useMembership()?.role === 'admin';
  const memberOptions = useMemberOptions(driverUserId);
  const getMemberName = useMemberNames();
  const query = useApiQuery(shiftRoutes.listMonth, { query: { month: getMonth(day) } });

  const shifts = (query.data ?? []).filter((shift) => !driverUserId || shift.driverUserId === driverUserId);
  const dayShifts = shifts.filter(({ start }) => getJstDay(start) === day);
  const overlappingIds = findOverlappingShiftIds(shifts);

  return (
    <Screen
      title={t('title')}
      isRefreshable
      footer={
        isAdmin && (
          <Button
            label={t('add')}
            icon="add"
            onPress={() => navigation.navigate('ShiftForm', { day, driverUserId })}
          />
        )
      }
    >
      {isAdmin && memberOptions.length > 1 && (
        <Chips
          options={[{ value: undefined, label: t('everyone') }, ...memberOptions]}
          value={driverUserId}
          onChange={(value) => navigation.setParams({ driverUserId: value })}
        />
      )}
      <ShiftCalendar
        shifts={shifts}
        overlappingIds={overlappingIds}
        selectedDay={day}
        onSelectDay={(value) => navigation.setParams({ day: value })}
      />
      <QueryView query={query}>
        {() => (
          <Section
            title={formatShortDay(day)}
            action={<Text variant="caption">{t('shiftCount', { shiftCount: dayShifts.length })}</Text>}
          >
            {dayShifts.length === 0 && <Text variant="caption">{t('noneOnDay')}</Text>}
            {dayShifts.map((shift) => (
              <ShiftCard
                key={shift.id}
                shift={shift}
                title={getMemberName(shift.driverUserId)}
                hasOverlap={overlappingIds.has(shift.id)}
              />
            ))}
          </Section>
        )}
      </QueryView>
    </Screen>
  );
}
