import { z } from 'zod';
import { id, instant } from '../fields';
import { BUSINESS_PATH } from '../route';

const SYNC_TYPES = ['roll_call', 'inspection', 'trip', 'work_record'] as const;
export type SyncType = (typeof SYNC_TYPES)[number];

const MAX_SYNC_ITEMS = 1000;

/** `record` and `reason` are validated per item, so that one invalid item cannot fail its batch. */
export const syncItem = z.object({
  /** Identifies the operation and, without `recordId`, the record that it creates. */
  id,
  type: z.enum(SYNC_TYPES),
  /** With `recordId`, a field that is left out keeps its value. */
  record: z.record(z.string(), z.unknown()),
  recordId: id.optional(),
  /** Deletes `recordId`. */
  isDeletion: z.boolean().optional(),
  reason: z.string().optional(),
  /** The device's time when the user saved the item. */
  enteredAt: instant.optional(),
});
export type SyncItem = z.output<typeof syncItem>;

export const syncError = z.object({
  code: z.string(),
  details: z.array(z.object({ field: z.string(), problem: z.string() })),
});
export type SyncError = z.output<typeof syncError>;

const syncResult = z.object({
  id: z.string(),
  /** A repeated item is `saved`. `blocked` follows a rejected item for the same record. */
  status: z.enum(['saved', 'rejected', 'blocked']),
  error: syncError.optional(),
});
export type SyncResult = z.output<typeof syncResult>;

export const syncRoutes = {
  push: {
    method: 'POST',
    path: `${BUSINESS_PATH}/sync`,
    access: 'member',
    formerMembers: true,
    maxBytes: 10 * 1024 * 1024,
    body: z.object({ items: z.array(syncItem).max(MAX_SYNC_ITEMS) }),
    reply: z.object({ results: z.array(syncResult) }),
  },
} as const;
