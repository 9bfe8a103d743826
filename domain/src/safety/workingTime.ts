import { HOUR_MS, type Instant } from '../dates';

// The daily limits of the 改善基準告示, in force since 2024-04-01.
const STANDARD_DUTY_HOURS = 13;
export const MAX_DUTY_HOURS = 15;
const MIN_REST_HOURS = 9;

export type WorkingTimeWarning = 'long_duty' | 'excessive_duty' | 'short_rest';

export const countHoursBetween = (start: Instant, end: Instant): number =>
  (Date.parse(end) - Date.parse(start)) / HOUR_MS;

/** `previousEnd` is the end of the driver's previous duty. A warning never refuses a record. */
export function listWorkingTimeWarnings(
  { start, end }: { start: Instant; end: Instant },
  previousEnd: Instant | undefined,
): WorkingTimeWarning[] {
  const warnings: WorkingTimeWarning[] = [];
  const dutyHours = countHoursBetween(start, end);
  if (dutyHours > MAX_DUTY_HOURS) warnings.push('excessive_duty');
  else if (dutyHours > STANDARD_DUTY_HOURS) warnings.push('long_duty');
  if (previousEnd && countHoursBetween(previousEnd, start) < MIN_REST_HOURS) warnings.push('short_rest');
  return warnings;
}
