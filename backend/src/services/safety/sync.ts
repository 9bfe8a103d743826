import { workRecordInput } from '@hakobicho/domain/contract/monthEnd/workRecords';
import { toFieldProblems } from '@hakobicho/domain/contract/problems';
import { reasonQuery } from '@hakobicho/domain/contract/records';
import { inspectionInput } from '@hakobicho/domain/contract/safety/inspections';
import { rollCallInput } from '@hakobicho/domain/contract/safety/rollCalls';
import type { SyncError, SyncItem, SyncResult, SyncType } from '@hakobicho/domain/contract/safety/sync';
import { tripInput } from '@hakobicho/domain/contract/safety/trips';
import { type Instant, toInstant } from '@hakobicho/domain/dates';
import type { Entry } from '@hakobicho/domain/safety/recordValues';
import { toCamelCase } from 'drizzle-orm/casing';
import { z } from 'zod';
import type { BusinessContext } from '../../core/context';
import { AppError } from '../../core/errors';
import { FOREIGN_KEY_VIOLATION, getDatabaseError, isTransientError } from '../../database/errors';
import { withBusinessLock } from '../../database/scope';
import { claimSyncOperation, runInSavepoint } from '../../repositories/syncOperations';
import { workRecordService } from '../monthEnd/workRecords';
import type { RecordService } from '../records';
import { type EntryContext, loadEntry } from './dutyRecordService';
import { inspectionService } from './inspections';
import { rollCallService } from './rollCalls';
import { tripRowService } from './trips';

type ApplyItem = (context: BusinessContext, entry: Entry, item: SyncItem) => Promise<void>;

function assertBeforeRemoval({ removedAt }: BusinessContext, timestamp: Instant): void {
  if (removedAt && timestamp > removedAt)
    throw new AppError('safety_after_removal', `Item time ${timestamp} is after removedAt ${removedAt}`);
}

function defineSyncType<Input extends object, Row extends object>(
  schema: z.ZodType<Input>,
  service: RecordService<Input, Row>,
  getEventTime: (input: Input) => Instant | null,
): ApplyItem {
  return async (callerContext, entry, { id, record, recordId, isDeletion, ...item }) => {
    const enteredAt = item.enteredAt ?? entry.enteredAt;
    const isEntryTimeUnknown = item.enteredAt === undefined;
    const context: EntryContext = { ...callerContext, entry: { ...entry, enteredAt, isEntryTimeUnknown } };
    if (item.enteredAt || recordId) assertBeforeRemoval(context, enteredAt);

    if (!recordId) {
      const input = schema.parse(record);
      assertBeforeRemoval(context, getEventTime(input) ?? enteredAt);
      await service.create(context, { ...input, id });
      return;
    }
    if (!(await claimSyncOperation(context, id))) return;
    const { reason } = reasonQuery.parse(item);
    if (isDeletion) return service.remove(context, recordId, reason);
    const input = schema.parse({ ...(await service.get(context, recordId)), ...record });
    await service.update(context, recordId, input, reason);
  };
}

const APPLY_BY_TYPE: Record<SyncType, ApplyItem> = {
  roll_call: defineSyncType(rollCallInput, rollCallService, ({ at }) => at),
  inspection: defineSyncType(inspectionInput, inspectionService, ({ date }) => toInstant(date)),
  trip: defineSyncType(tripInput, tripRowService, ({ startAt }) => startAt),
  work_record: defineSyncType(workRecordInput, workRecordService, ({ date }) => toInstant(date)),
};

/** Rethrows an error that a retry may resolve, which fails the whole batch. */
function toSyncError({ log }: BusinessContext, error: unknown): SyncError {
  if (error instanceof z.ZodError)
    return { code: 'validation_failed', details: toFieldProblems(error).slice(0, 10) };
  if (error instanceof AppError) return { code: error.code, details: error.options.details ?? [] };
  const databaseError = getDatabaseError(error);
  if (databaseError?.code === FOREIGN_KEY_VIOLATION) {
    const field = toCamelCase(databaseError.constraint?.split('.')[1] ?? 'record');
    return { code: 'not_found', details: [{ field, problem: 'unknown_record' }] };
  }
  if (isTransientError(error)) throw error;
  log.error({ error }, 'A sync item failed');
  return { code: 'internal', details: [] };
}

/** Applies every item or none. It saves two round trips per item over a savepoint for each. */
async function applyAsBatch(
  context: BusinessContext,
  entry: Entry,
  items: SyncItem[],
): Promise<SyncResult[]> {
  await runInSavepoint(context, async () => {
    for (const item of items) await APPLY_BY_TYPE[item.type](context, entry, item);
  });
  return items.map(({ id }) => ({ id, status: 'saved' }));
}

async function applySeparately(
  context: BusinessContext,
  entry: Entry,
  items: SyncItem[],
): Promise<SyncResult[]> {
  const rejectedRecordIds = new Set<string>();

  async function applyItem(item: SyncItem): Promise<SyncResult> {
    const { id, recordId = id } = item;
    if (rejectedRecordIds.has(recordId)) return { id, status: 'blocked' };
    try {
      await applyAsBatch(context, entry, [item]);
      return { id, status: 'saved' };
    } catch (error) {
      rejectedRecordIds.add(recordId);
      return { id, status: 'rejected', error: toSyncError(context, error) };
    }
  }

  const results: SyncResult[] = [];
  for (const item of items) results.push(await applyItem(item));
  return results;
}

/** Applies `items` in order. A rejected item blocks only the later items for the same record. */
export function syncItems(outerContext: BusinessContext, items: SyncItem[]): Promise<SyncResult[]> {
  return withBusinessLock(outerContext, async (context) => {
    const entry = await loadEntry(context);
    return applyAsBatch(context, entry, items).catch(() => applySeparately(context, entry, items));
  });
}
