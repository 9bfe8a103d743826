import { splitIntoChunks } from '@hakobicho/domain/collections';
import type { Language } from '@hakobicho/domain/contract/auth';
import type { ScheduledReminder } from '@hakobicho/domain/contract/notifications/notifications';
import { addMilliseconds, DAY_MS } from '@hakobicho/domain/dates';
import { buildDeviceSchedule } from '@hakobicho/domain/notifications/deviceSchedule';
import { buildReminderContent } from '@hakobicho/domain/notifications/reminderContent';
import { listCurrentReminders } from '@hakobicho/domain/notifications/reminders';
import type { Services, UserContext } from '../../core/context';
import { listReminderSubjects } from '../../repositories/reminderSubjects';
import { findLastSweepTime, saveLastSweepTime } from '../../repositories/reminderSweeps';
import { notifyInBulk } from './notify';

const SWEEP_BATCH_SIZE = 1000;
const SCHEDULE_HORIZON_MS = 366 * DAY_MS;

/**
 * Adds every reminder that has been current since the last completed sweep, which covers downtime.
 * Deduplication keys make concurrent and repeated sweeps add each one once.
 */
export async function sweepReminders({ db, now }: Services): Promise<void> {
  const startedAt = now().toISOString();
  const lastSweepTime = await findLastSweepTime(db);
  const range = {
    from: lastSweepTime && lastSweepTime < startedAt ? lastSweepTime : startedAt,
    to: startedAt,
  };
  const subjects = await listReminderSubjects(db, range);
  for (const batch of splitIntoChunks(subjects, SWEEP_BATCH_SIZE)) {
    const reminders = batch.flatMap((subject) => listCurrentReminders(subject, range));
    await notifyInBulk(
      db,
      reminders.map((reminder) => ({
        ...buildReminderContent(reminder),
        businessId: reminder.subject.businessId,
        userId: reminder.subject.userId,
      })),
    );
  }
  await saveLastSweepTime(db, startedAt);
}

export async function getDeviceSchedule(
  { db, user, now }: UserContext,
  language: Language,
): Promise<ScheduledReminder[]> {
  const from = now().toISOString();
  const subjects = await listReminderSubjects(
    db,
    { from, to: addMilliseconds(from, SCHEDULE_HORIZON_MS) },
    user.id,
  );
  return buildDeviceSchedule(subjects, from, language);
}
