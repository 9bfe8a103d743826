import { type Day, getDayNumber, getMonthNumber, getYear } from '../../dates';

/** `code` is the era's number in e-Tax. */
const MEIJI = { code: 1, name: '明治', firstDay: '1868-01-01' };
const LATER_ERAS = [
  { code: 5, name: '令和', firstDay: '2019-05-01' },
  { code: 4, name: '平成', firstDay: '1989-01-08' },
  { code: 3, name: '昭和', firstDay: '1926-12-25' },
  { code: 2, name: '大正', firstDay: '1912-07-30' },
];

export function toEraYear(day: Day): { code: number; name: string; year: number } {
  const { code, name, firstDay } = LATER_ERAS.find((era) => day >= era.firstDay) ?? MEIJI;
  return { code, name, year: getYear(day) - getYear(firstDay) + 1 };
}

export function formatEraMonth(day: Day): string {
  const { name, year } = toEraYear(day);
  return `${name}${year}年${getMonthNumber(day)}月`;
}

export const formatEraDay = (day: Day): string => `${formatEraMonth(day)}${getDayNumber(day)}日`;
