import { z } from 'zod';
import { BUSINESS_PATH } from '../route';
import { DUTY_STEPS } from '../safety/duties';
import { shift } from './shifts';

/** Most urgent first. `returned` has ended the trip and still owes the post-duty roll-call. */
export const BOARD_STATUSES = [
  'failed',
  'not_checked_in',
  'declined',
  'returned',
  'out',
  'checked_in',
  'scheduled',
  'finished',
  'off',
] as const;
export type BoardStatus = (typeof BOARD_STATUSES)[number];

const boardStep = z.object({
  step: z.enum(DUTY_STEPS),
  /** The id of the inspection, the roll-call or the trip. */
  id: z.string(),
  at: z.string(),
  passed: z.boolean(),
});
export type BoardStep = z.output<typeof boardStep>;

const boardEntry = z.object({
  userId: z.string(),
  displayName: z.string(),
  status: z.enum(BOARD_STATUSES),
  shifts: z.array(shift),
  /** The records of the current duty and every check that failed today, oldest first. */
  steps: z.array(boardStep),
});
export type BoardEntry = z.output<typeof boardEntry>;

export const boardRoutes = {
  /** Today's status of each active member, most urgent first. */
  get: {
    method: 'GET',
    path: `${BUSINESS_PATH}/board`,
    access: 'admin',
    reply: z.object({ date: z.string(), entries: z.array(boardEntry) }),
  },
} as const;
