import {
  type Day,
  getDayNumber,
  getJstDay,
  getJstTime,
  getMonthNumber,
  getWeekday,
  getYear,
  type Instant,
  type Month,
} from '@hakobicho/domain/dates';
import { defineMessages } from './defineMessages';

const t = defineMessages('format', {
  weekdays: ['日,月,火,水,木,金,土', 'Sun,Mon,Tue,Wed,Thu,Fri,Sat'],
  months: [
    '1月,2月,3月,4月,5月,6月,7月,8月,9月,10月,11月,12月',
    'Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec',
  ],
  month: ['{{year}}年{{month}}', '{{month}} {{year}}'],
  day: ['{{year}}年{{month}}{{day}}日', '{{day}} {{month}} {{year}}'],
  shortDay: ['{{month}}{{day}}日（{{weekday}}）', '{{weekday}} {{day}} {{month}}'],
});

/** Sunday first. */
export const getWeekdayNames = (): string[] => t('weekdays').split(',');

export const formatMonthName = (month: Month): string =>
  t('months').split(',')[getMonthNumber(month) - 1] ?? '';

export const formatMonth = (month: Month): string =>
  t('month', { year: getYear(month), month: formatMonthName(month) });

export function formatDay(day: Day): string {
  return t('day', { year: getYear(day), month: formatMonthName(day), day: getDayNumber(day) });
}

/** With the weekday and without the year. */
export function formatShortDay(day: Day): string {
  const weekday = getWeekdayNames()[getWeekday(day)] ?? '';
  return t('shortDay', { month: formatMonthName(day), day: getDayNumber(day), weekday });
}

export const formatInstant = (instant: Instant): string =>
  `${formatDay(getJstDay(instant))} ${getJstTime(instant)}`;
