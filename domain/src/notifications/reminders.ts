import { addMilliseconds, type Day, DAY_MS, HOUR_MS, type Instant, MINUTE_MS, toInstant } from '../dates';

interface ReminderRule {
  /** How long before `dueAt` each reminder fires, in descending order. */
  leadTimesMs: number[];
  /** How long after `dueAt` the last reminder stays current. */
  graceMs: number;
}

const DAILY_REMINDER_TIME = '09:00';
const REST_OF_DAY_MS = 15 * HOUR_MS;

function defineDayRule(...leadDays: number[]): ReminderRule {
  return { leadTimesMs: leadDays.map((dayCount) => dayCount * DAY_MS), graceMs: REST_OF_DAY_MS };
}

/** The one rule behind both the phone's alerts and the notification list. */
const REMINDER_RULES = {
  shift: { leadTimesMs: [30 * MINUTE_MS], graceMs: 0 },
  invoice: defineDayRule(3, 0),
  vehicle_shaken: defineDayRule(30, 7, 0),
  vehicle_insurance: defineDayRule(30, 7, 0),
  manager_appointment: defineDayRule(60, 30, 7, 0),
  manager_refresher: defineDayRule(60, 30, 7, 0),
  trial: { leadTimesMs: [2 * DAY_MS], graceMs: 0 },
} satisfies Record<string, ReminderRule>;

export type ReminderKind = keyof typeof REMINDER_RULES;
export const REMINDER_KINDS = Object.keys(REMINDER_RULES) as ReminderKind[];

/** A record with a `dueAt`, for which reminders fire. */
export interface ReminderSubject {
  kind: ReminderKind;
  businessId: string;
  /** The recipient. Without it, the admins are reminded. */
  userId?: string;
  id: string;
  dueAt: Instant;
  /** Names the subject in the reminder's text. */
  label?: string;
}

export interface Reminder {
  subject: ReminderSubject;
  fireAt: Instant;
}

export interface TimeRange {
  from: Instant;
  to: Instant;
}

/** The `dueAt` of a subject that has a day but no time. */
export const getDueTime = (day: Day): Instant => toInstant(day, DAILY_REMINDER_TIME);

/** Bounds the `dueAt` of the subjects for which `listCurrentReminders` can return anything in `range`. */
export function getDueRange(kind: ReminderKind, range: TimeRange): TimeRange {
  const { leadTimesMs, graceMs } = REMINDER_RULES[kind];
  return {
    from: addMilliseconds(range.from, -graceMs),
    to: addMilliseconds(range.to, Math.max(...leadTimesMs)),
  };
}

export function listReminders(subject: ReminderSubject): Reminder[] {
  return REMINDER_RULES[subject.kind].leadTimesMs.map((leadTimeMs) => ({
    subject,
    fireAt: addMilliseconds(subject.dueAt, -leadTimeMs),
  }));
}

/**
 * The reminders that are current at any time in `range`. A reminder is current from when it fires until the
 * next one does, so a subject that is entered late gets only the latest, while a long `range` misses none.
 */
export function listCurrentReminders(subject: ReminderSubject, range: TimeRange): Reminder[] {
  const reminders = listReminders(subject);
  const subjectEndsAt = addMilliseconds(subject.dueAt, REMINDER_RULES[subject.kind].graceMs);
  return reminders.filter(({ fireAt }, index) => {
    const endsAt = reminders[index + 1]?.fireAt ?? subjectEndsAt;
    return fireAt <= range.to && endsAt > range.from;
  });
}
