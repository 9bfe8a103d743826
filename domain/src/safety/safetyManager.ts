import type { SafetyManager } from '../contract/safety/safetyManagers';
import type { Day } from '../dates';
import { addYears } from './years';

/** Operators who filed their 経営届出 by 2025-03-31 must have appointed a manager by this day. */
export const APPOINTMENT_DEADLINE: Day = '2027-03-31';

const REFRESHER_INTERVAL_YEARS = 2;

type Appointment = Pick<SafetyManager, 'appointedOn' | 'refreshers' | 'isOperationsManager' | 'dismissedOn'>;

/** The day by which the next 定期講習 is due, or null for a manager who needs none. */
export function getRefresherDueDay(manager: Appointment): Day | null {
  if (manager.dismissedOn || manager.isOperationsManager) return null;
  const latestDay = manager.refreshers.reduce(
    (latest, { completedOn }) => (completedOn > latest ? completedOn : latest),
    manager.appointedOn,
  );
  return addYears(latestDay, REFRESHER_INTERVAL_YEARS);
}

/** The course, or a refresher after it, must fall in the two years before the appointment. */
export function isQualified(manager: Appointment & Pick<SafetyManager, 'courseCompletedOn'>): boolean {
  const { appointedOn, courseCompletedOn, refreshers, isOperationsManager } = manager;
  if (isOperationsManager) return true;
  if (!courseCompletedOn) return false;
  const earliestDay = addYears(appointedOn, -REFRESHER_INTERVAL_YEARS);
  const courseDays = [courseCompletedOn, ...refreshers.map(({ completedOn }) => completedOn)];
  return courseDays.some((day) => day >= earliestDay && day <= appointedOn);
}
