import type { Shift } from '@hakobicho/domain/contract/team/shifts';
import { type Day, getDayInMonth, getJstDay, getMonth, getToday, type Month } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { MonthCalendar } from '../../components/MonthCalendar';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/shifts';
import type { Tone } from '../../theme/colors';

interface Mark {
  tone: Tone;
  label: string;
}

interface Props {
  shifts: Shift[];
  overlappingIds: Set<string>;
  selectedDay: Day;
  onSelectDay: (day: Day) => void;
}

export function ShiftCalendar({ shifts, overlappingIds, selectedDay, onSelectDay }: Props): ReactNode {
  const shiftMark: Mark = { tone: 'accent', label: t('shiftMark') };
  const warningMark: Mark = { tone: 'danger', label: t('warningMark') };
  const marks: Record<Day, Mark> = {};
  for (const { id, start, declinedAt } of shifts) {
    if (declinedAt || overlappingIds.has(id)) marks[getJstDay(start)] = warningMark;
    else marks[getJstDay(start)] ??= shiftMark;
  }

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
        marks={marks}
      />
      <Row className="flex-wrap justify-center gap-x-4 pb-1">
        {[shiftMark, warningMark].map(({ label, tone }) => (
          <Row key={tone} className="gap-1.5">
            <Box className={`h-2 w-2 rounded-full bg-${tone}`} />
            <Text className="text-xs text-muted">{label}</Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
