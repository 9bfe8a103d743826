import { z } from 'zod';
import { countDaysBetween, DAY_MS, getJstDay } from '../../dates';
import { expandWeekly } from '../../team/shifts';
import { allowBlank, day, id, instant, month, optionalText, reportOnField } from '../fields';
import { pageQuery, pageSchema, withOptionalId } from '../records';
import { BUSINESS_PATH, noReply } from '../route';

const MAX_REPEAT_DAYS = 366;

const shiftInput = z
  .object({ driverUserId: id, start: instant, end: instant, note: optionalText(200) })
  .refine(({ start, end }) => end > start, reportOnField('end', 'shift_ends_before_start'))
  .refine(
    ({ start, end }) => Date.parse(end) - Date.parse(start) <= DAY_MS,
    reportOnField('end', 'shift_too_long'),
  );
export type ShiftInput = z.output<typeof shiftInput>;

export const newShiftInput = shiftInput
  .safeExtend({
    /** Repeats the shift weekly up to and including this day. */
    repeatUntil: allowBlank(day),
    /** The weekdays that get a shift, with Sunday as 0. Defaults to the weekday of `start`. */
    repeatWeekdays: z.array(z.int().min(0).max(6)).max(7).default([]),
  })
  .refine(
    ({ start, repeatUntil }) => {
      const dayCount = repeatUntil === null ? 0 : countDaysBetween(getJstDay(start), repeatUntil);
      return dayCount >= 0 && dayCount <= MAX_REPEAT_DAYS;
    },
    reportOnField('repeatUntil', 'shift_repeat_out_of_range'),
  )
  .refine(
    (input) => expandWeekly(input, input).length > 0,
    reportOnField('repeatUntil', 'shift_repeat_empty'),
  );
export type NewShiftInput = z.output<typeof newShiftInput>;

export const shift = z.object({
  id: z.string(),
  driverUserId: z.string(),
  start: z.string(),
  end: z.string(),
  note: z.string(),
  /** Shared by the shifts of one weekly repeat. */
  seriesId: z.string().nullable(),
  declinedAt: z.string().nullable(),
  declineReason: z.string(),
});
export type Shift = z.output<typeof shift>;

/** `following` also applies a change to the later shifts of the same series. */
const seriesScope = z.enum(['single', 'following']).default('single');
export type SeriesScope = z.output<typeof seriesScope>;
const scopeQuery = z.object({ scope: seriesScope });

const LIST_PATH = `${BUSINESS_PATH}/shifts`;
const ITEM_PATH = `${LIST_PATH}/:id`;

/** A driver reads only their own shifts. A shift belongs to the day on which it starts. */
export const shiftRoutes = {
  list: {
    method: 'GET',
    path: LIST_PATH,
    access: 'member',
    formerMembers: true,
    query: pageQuery.extend({ from: day.optional(), to: day.optional(), driverUserId: id.optional() }),
    reply: pageSchema(shift),
  },
  listMonth: {
    method: 'GET',
    path: `${LIST_PATH}/calendar`,
    access: 'member',
    formerMembers: true,
    query: z.object({ month }),
    reply: z.array(shift),
  },
  /** The caller's own next shifts, from yesterday's on. It takes no day, so a stored reply serves offline. */
  listUpcoming: { method: 'GET', path: `${LIST_PATH}/upcoming`, access: 'member', reply: z.array(shift) },
  /** The stored shifts that saving the body would overlap. `id` and `scope` name the shifts being edited. */
  findOverlaps: {
    method: 'POST',
    path: `${LIST_PATH}/overlaps`,
    access: 'admin',
    body: newShiftInput.safeExtend({ id: id.optional(), scope: seriesScope }),
    reply: z.array(shift),
  },
  get: { method: 'GET', path: ITEM_PATH, access: 'member', formerMembers: true, reply: shift },
  /** Replies with the first shift of the series. */
  create: {
    method: 'POST',
    path: LIST_PATH,
    access: 'admin',
    body: withOptionalId(newShiftInput),
    reply: shift,
  },
  update: {
    method: 'PUT',
    path: ITEM_PATH,
    access: 'admin',
    query: scopeQuery,
    body: shiftInput,
    reply: shift,
  },
  remove: { method: 'DELETE', path: ITEM_PATH, access: 'admin', query: scopeQuery, reply: noReply },
  decline: {
    method: 'POST',
    path: `${ITEM_PATH}/decline`,
    access: 'member',
    body: z.object({ reason: optionalText(200) }),
    reply: shift,
  },
} as const;
