import { z } from 'zod';
import { pageSchema, pageQuery } from './records';
import { BUSINESS_PATH } from './route';

export const HISTORY_ACTIONS = ['edited', 'deleted', 'voided', 'reversed'] as const;
export type HistoryAction = (typeof HISTORY_ACTIONS)[number];

const snapshot = z.record(z.string(), z.unknown());

const historyEntry = z.object({
  id: z.string(),
  recordType: z.string(),
  recordId: z.string(),
  /** Names the record for people, such as its day and vendor. */
  label: z.string(),
  action: z.enum(HISTORY_ACTIONS),
  before: snapshot,
  after: snapshot.nullable(),
  reason: z.string(),
  userName: z.string(),
  createdAt: z.string(),
});
export type HistoryEntry = z.output<typeof historyEntry>;

export const historyRoutes = {
  list: {
    method: 'GET',
    path: `${BUSINESS_PATH}/history`,
    access: 'admin',
    query: pageQuery,
    reply: pageSchema(historyEntry),
  },
} as const;
