import { listReminderSubjects } from '@hakobicho/backend/repositories/reminderSubjects';
import { notifyAdmins } from '@hakobicho/backend/services/notifications/notify';
import { addMilliseconds, DAY_MS } from '@hakobicho/domain/dates';
import { buildReminderContent } from '@hakobicho/domain/notifications/reminderContent';
import { listCurrentReminders } from '@hakobicho/domain/notifications/reminders';
import type { Sample } from './business';

/** Adds the latest reminder of each unpaid invoice. A sweep would skip those that are already overdue. */
export async function seedNotifications({ server, owner }: Sample): Promise<void> {
  const { db, now } = server.services;
  const range = { from: addMilliseconds(now(), -40 * DAY_MS), to: now().toISOString() };
  const subjects = await listReminderSubjects(db, range, owner.user.id);
  const reminders = subjects
    .filter(({ kind }) => kind === 'invoice')
    .flatMap((subject) => listCurrentReminders(subject, range).slice(-1));
  for (const reminder of reminders) {
    await notifyAdmins({ db, businessId: owner.businessId }, buildReminderContent(reminder));
  }
}
