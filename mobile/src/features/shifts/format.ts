import { getJstDay, getJstTime } from '@hakobicho/domain/dates';
import type { Interval } from '@hakobicho/domain/team/shifts';
import { formatShortDay } from '../../i18n/format';
import { t } from '../../i18n/messages/shifts';

export function formatShiftTime({ start, end }: Interval): string {
  const isOvernight = getJstDay(start) !== getJstDay(end);
  return t(isOvernight ? 'overnightRange' : 'timeRange', { start: getJstTime(start), end: getJstTime(end) });
}

export const formatShiftDay = ({ start }: Interval): string => formatShortDay(getJstDay(start));
