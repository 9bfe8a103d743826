import { listReminderSubjects } from '@hakobicho/backend/repositories/reminderSubjects';
import { notifyAdmins } from '@hakobicho/backend/services/notifications/notify';
import { addMilliseconds, DAY_MS } from '@hakobicho/domain/dates';
import { buildReminderContent } from '@hakobicho/domain/notifications/reminderContent';
import { listCurrentReminders } from '@hakobicho/domain/notifications/reminders';
import type { Sample } from './business';

/** Adds the reminders that the sample's overdue invoices produced before they became overdue. */
export async function seedNotifications({ server, owner }: Sample): Promise<void> {
  const { db, now } = server.services;
  const range = { from: addMilliseconds(now(), -40 * DAY_MS), to: now().toISOString() };
  const subjects = await listReminderSubjects(db, range, owner.user.id);
  const reminders = subjects
    .filter(({ kind }) => kind === 'invoice')
    .flatMap((subject) => listCurrentReminders(subject, range));
  for (const reminder of reminders) {
    await notifyAdmins({ db, businessId: owner.businessId }, buildReminderContent(reminder));
  }
}
