import type { Language } from '../contract/auth';
import type { ScheduledReminder } from '../contract/notifications/notifications';
import type { Instant } from '../dates';
import { buildReminderContent } from './reminderContent';
import { listReminders, type Reminder, type ReminderSubject } from './reminders';

/** iOS keeps at most 64 pending notifications for an app. */
const MAX_SCHEDULED_REMINDERS = 60;

interface ReminderGroup {
  first: Reminder;
  otherCount: number;
}

/** Most invoices fall due at month-end. One alert for each would crowd the shifts out of the schedule. */
function groupSimultaneousReminders(reminders: Reminder[]): ReminderGroup[] {
  const groups = new Map<string, ReminderGroup>();
  for (const reminder of reminders) {
    const key = [reminder.subject.businessId, reminder.subject.kind, reminder.fireAt].join();
    const group = groups.get(key);
    if (group) group.otherCount += 1;
    else groups.set(key, { first: reminder, otherCount: 0 });
  }
  return [...groups.values()];
}

function toScheduledReminder({ first, otherCount }: ReminderGroup, language: Language): ScheduledReminder {
  const { title, body, targetRoute, targetId = null } = buildReminderContent(first);
  const common = { fireAt: first.fireAt, businessId: first.subject.businessId, title: title[language] };
  if (otherCount === 0) return { ...common, body: body[language], targetRoute, targetId };
  const suffix = { ja: `（ほか${otherCount}件）`, en: ` (and ${otherCount} more)` };
  return { ...common, body: body[language] + suffix[language], targetRoute: 'Notifications', targetId: null };
}

/** The next alerts after `now` that a phone should schedule, earliest first. */
export function buildDeviceSchedule(
  subjects: ReminderSubject[],
  now: Instant,
  language: Language,
): ScheduledReminder[] {
  const upcoming = subjects.flatMap(listReminders).filter(({ fireAt }) => fireAt > now);
  return groupSimultaneousReminders(upcoming)
    .sort((left, right) => Date.parse(left.first.fireAt) - Date.parse(right.first.fireAt))
    .slice(0, MAX_SCHEDULED_REMINDERS)
    .map((group) => toScheduledReminder(group, language));
}
