import { type Day, getDayNumber, getToday, type Month } from '@hakobicho/domain/dates';
import { createContext, type ReactNode, use } from 'react';
import { Calendar, type DateData } from 'react-native-calendars';
import { formatDay, getWeekdayNames } from '../i18n/format';
import { tCommon } from '../i18n/messages/common';
import type { Tone } from '../theme/colors';
import { Box, Row } from './Box';
import { MonthSwitcher } from './MonthSwitcher';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  month: Month;
  onMonthChange: (month: Month) => void;
  selectedDay?: Day;
  onDayPress: (day: Day) => void;
  /** A dot under a day. `label` is read by screen readers. */
  marks?: Record<Day, { tone: Tone; label: string } | undefined>;
}

// Calendar passes no custom props to `dayComponent`, so they arrive by context.
const CalendarContext = createContext<Props | null>(null);

function CalendarDay({ date }: { date?: DateData }): ReactNode {
  const calendar = use(CalendarContext);
  if (!date || !calendar) return null;
  const day = date.dateString;
  const mark = calendar.marks?.[day];
  const isSelected = day === calendar.selectedDay;
  return (
    <Touchable
      aria-label={mark ? `${formatDay(day)} ${mark.label}` : formatDay(day)}
      accessibilityHint={isSelected ? tCommon('selected') : undefined}
      onPress={() => calendar.onDayPress(day)}
      className={[
        'w-full min-w-0 items-center rounded-xl',
        day === getToday() && 'bg-accent-wash',
        isSelected && 'bg-accent-solid',
      ]}
    >
      <Text className={isSelected && 'font-bold text-white'}>{getDayNumber(day)}</Text>
      {mark && (
        <Box
          className={`absolute bottom-1 h-1.5 w-1.5 rounded-full bg-${isSelected ? 'white' : mark.tone}`}
        />
      )}
    </Touchable>
  );
}

function WeekdayHeader(): ReactNode {
  return (
    <Row className="gap-0 py-2">
      {getWeekdayNames().map((name) => (
        <Text key={name} className="flex-1 text-center text-xs font-bold text-muted">
          {name}
        </Text>
      ))}
    </Row>
  );
}

export function MonthCalendar(props: Props): ReactNode {
  return (
    <Box>
      <MonthSwitcher month={props.month} onChange={props.onMonthChange} hasYearButtons />
      <CalendarContext value={props}>
        <Calendar
          key={props.month}
          current={`${props.month}-01`}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          style={{ paddingLeft: 0, paddingRight: 0 }}
          theme={{ calendarBackground: 'transparent', weekVerticalMargin: 1 }}
        />
      </CalendarContext>
    </Box>
  );
}
