import { groupBy } from '@hakobicho/domain/collections';
import { day as dayField } from '@hakobicho/domain/contract/fields';
import { dutyRoutes, type DutySummary } from '@hakobicho/domain/contract/safety/duties';
import { type Day, getMonth, getToday, type Month } from '@hakobicho/domain/dates';
import { type ReactNode, useState } from 'react';
import { useApiQuery } from '../../api/queries';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { MenuGroup } from '../../components/MenuGroup';
import { MonthCalendar } from '../../components/MonthCalendar';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { QueueBanner } from '../../features/queue/QueueStatus';
import { DutySummaryCard, isIncomplete } from '../../features/safety/DutySummaryCard';
import { useDriverFilterOptions } from '../../features/safety/useDriverFilterOptions';
import { formatShortDay } from '../../i18n/format';
import { t } from '../../i18n/messages/safety';
import type { Tone } from '../../theme/colors';
import type { ScreenProps } from '../../types/navigation';

function getMark(hasGap: boolean): { tone: Tone; label: string } {
  return hasGap ? { tone: 'danger', label: t('incomplete') } : { tone: 'success', label: t('complete') };
}

function Legend(): ReactNode {
  return (
    <Row className="justify-center gap-5">
      {[false, true].map(getMark).map(({ tone, label }) => (
        <Row key={tone} className="gap-1.5">
          <Box className={`h-2 w-2 rounded-full bg-${tone}`} />
          <Text className="text-xs text-muted">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

function MonthGaps({
  duties,
  onDayPress,
}: {
  duties: DutySummary[];
  onDayPress: (day: Day) => void;
}): ReactNode {
  const rows = [...groupBy(duties.filter(isIncomplete), ({ date }) => date)].map(([day, dayDuties]) => ({
    icon: 'alert-circle-outline' as const,
    tone: 'danger' as const,
    label: formatShortDay(day),
    hint: dayDuties.map(({ driverName }) => driverName).join('・'),
    onPress: () => onDayPress(day),
  }));
  if (duties.length === 0) return <Notice tone="info" message={t('noDutiesInMonth')} />;
  if (rows.length === 0) return <Notice tone="success" message={t('monthComplete')} />;
  return <MenuGroup title={t('incompleteDays', { dayCount: rows.length })} rows={rows} />;
}

function DayDuties({
  day,
  duties,
  onClose,
}: {
  day: Day;
  duties: DutySummary[];
  onClose: () => void;
}): ReactNode {
  const sortedDuties = [...duties.filter(isIncomplete), ...duties.filter((duty) => !isIncomplete(duty))];
  return (
    <Section
      title={formatShortDay(day)}
      action={<Button label={t('wholeMonth')} variant="text" onPress={onClose} />}
    >
      {duties.length === 0 && <Notice tone="info" message={t('noDutiesOnDay')} />}
      {sortedDuties.map((duty, index) => (
        <DutySummaryCard key={index} duty={duty} />
      ))}
      {duties.some(isIncomplete) && <Text variant="caption">{t('lateEntryHint')}</Text>}
    </Section>
  );
}

function DutyCalendar({ initialDay }: { initialDay: Day | undefined }): ReactNode {
  const [month, setMonth] = useState(getMonth(initialDay ?? getToday()));
  const [selectedDay, setSelectedDay] = useState(initialDay);
  const [driverUserId, setDriverUserId] = useState<string | null>(null);
  const driverOptions = useDriverFilterOptions();
  const query = useApiQuery(dutyRoutes.list, { query: { month, driverUserId: driverUserId ?? undefined } });
  const dutiesByDay = groupBy(query.data ?? [], ({ date }) => date);
  const marks = Object.fromEntries(
    [...dutiesByDay].map(([day, duties]) => [day, getMark(duties.some(isIncomplete))]),
  );

  function changeMonth(newMonth: Month): void {
    setMonth(newMonth);
    setSelectedDay(undefined);
  }

  return (
    <Screen title={t('calendar')} isRefreshable>
      <QueueBanner />
      {driverOptions.length > 0 && (
        <Chips options={driverOptions} value={driverUserId} onChange={setDriverUserId} />
      )}
      <Card className="gap-2 p-3">
        <MonthCalendar
          month={month}
          onMonthChange={changeMonth}
          selectedDay={selectedDay}
          onDayPress={setSelectedDay}
          marks={marks}
        />
        <Legend />
      </Card>
      <QueryView query={query}>
        {(duties) =>
          selectedDay ? (
            <DayDuties
              day={selectedDay}
              duties={dutiesByDay.get(selectedDay) ?? []}
              onClose={() => setSelectedDay(undefined)}
            />
          ) : (
            <MonthGaps duties={duties} onDayPress={setSelectedDay} />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function SafetyCalendarScreen({ route }: ScreenProps<'SafetyCalendar'>): ReactNode {
  const initialDay = dayField.safeParse(route.params?.id).data;
  return <DutyCalendar key={initialDay} initialDay={initialDay} />;
}
