import type { Shift } from '@hakobicho/domain/contract/team/shifts';
import { type Day, getDayInMonth, getJstDay, getMonth, getToday, type Month } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { MonthCalendar } from '../../components/MonthCalendar';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/shifts';

/** A day gets the last of these marks that applies to one of its shifts. */
const MARKS = [
  { labelKey: 'scheduled', tone: 'accent' },
  { labelKey: 'overlapping', tone: 'caution' },
  { labelKey: 'declined', tone: 'danger' },
] as const;

interface Props {
  shifts: Shift[];
  overlappingIds: Set<string>;
  selectedDay: Day;
  onSelectDay: (day: Day) => void;
}

export function ShiftCalendar({ shifts, overlappingIds, selectedDay, onSelectDay }: Props): ReactNode {
  const shiftsByMark = {
    scheduled: shifts,
    overlapping: shifts.filter(({ id }) => overlappingIds.has(id)),
    declined: shifts.filter(({ declinedAt }) => declinedAt !== null),
  };
  const markEntries = MARKS.flatMap(({ labelKey, tone }) => {
    const mark = { tone, label: t(labelKey) };
    return shiftsByMark[labelKey].map(({ start }) => [getJstDay(start), mark] as const);
  });

  function selectMonth(month: Month): void {
    onSelectDay(month === getMonth(getToday()) ? getToday() : getDayInMonth(month, 1));
  }

  return (
    <Card className="gap-1 p-2">
      <MonthCalendar
        month={getMonth(selectedDay)}
        onMonthChange={selectMonth}
        selectedDay={selectedDay}
        onDayPress={onSelectDay}
        marks={Object.fromEntries(markEntries)}
      />
      <Row className="flex-wrap justify-center gap-x-4 pb-1">
        {MARKS.map(({ labelKey, tone }) => (
          <Row key={labelKey} className="gap-1.5">
            <Box className={`h-2 w-2 rounded-full bg-${tone}`} />
            <Text className="text-xs text-muted">{t(labelKey)}</Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
