import { addMonths, type Day, getDayInMonth, getDayNumber, getMonth } from '../dates';

export function addYears(day: Day, yearCount: number): Day {
  return getDayInMonth(addMonths(getMonth(day), 12 * yearCount), getDayNumber(day));
}
