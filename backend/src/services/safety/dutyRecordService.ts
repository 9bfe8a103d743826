import { isDeepStrictEqual } from 'node:util';
import type { DutyRecordType } from '@hakobicho/domain/contract/safety/auditExports';
import type { DutyRecord } from '@hakobicho/domain/contract/safety/common';
import type { Instant } from '@hakobicho/domain/dates';
import type { Entry } from '@hakobicho/domain/safety/recordValues';
import type { BusinessContext } from '../../core/context';
import { AppError } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import { listMembers } from '../../repositories/memberships';
import type { RecordRepository } from '../../repositories/records';
import { listPlates } from '../../repositories/vehicles';
import { assertOwnRecord, restrictToOwnRecords } from '../driverAccess';
import { appendHistory } from '../history';
import { createRecordService, type RecordService } from '../records';
import { notifyDriverChange } from './alerts';

/** Sync sets `entry`, to load it once per batch and to pass the device's time. */
export interface EntryContext extends BusinessContext {
  entry?: Entry;
}

export async function loadEntry(context: BusinessContext): Promise<Entry> {
  return {
    userId: context.user.id,
    enteredAt: context.now().toISOString(),
    members: await listMembers(context),
    vehicles: await listPlates(context),
  };
}

interface DutyRecordRules<Input, Row, Values, Built> {
  type: DutyRecordType;
  repository: RecordRepository<Row, Values>;
  buildValues(
    context: BusinessContext,
    input: Input,
    entry: Entry,
    before?: NoInfer<Row>,
  ): Built | Promise<Built>;
  getLabel(row: NoInfer<Row>): string;
  /** True for a change that is normal progress, which the history does not record. */
  isProgress?(before: NoInfer<Row>, after: NoInfer<Row>): boolean;
  /** Runs in the transaction of each create, update and delete. */
  onChange(context: BusinessContext, change: { before?: NoInfer<Row>; after?: NoInfer<Row> }): Promise<void>;
}

/** A `RecordService` in which a driver reads and writes only their own records. */
export function createDutyRecordService<
  Input,
  Row extends DutyRecord & { deletedAt: Instant | null },
  Values extends { driverUserId: string },
  Built extends Values,
>(rules: DutyRecordRules<Input, Row, Values, Built>): RecordService<Input, Row> {
  const { type, repository, getLabel, onChange } = rules;

  async function toValues(context: EntryContext, input: Input, before?: Row): Promise<Values> {
    const values = await rules.buildValues(
      context,
      input,
      context.entry ?? (await loadEntry(context)),
      before,
    );
    if (context.role !== 'admin' && values.driverUserId !== context.user.id)
      throw new AppError('forbidden', 'driverUserId must be the id of the calling driver');
    return values;
  }

  const service = createRecordService({
    type,
    repository: {
      ...repository,
      async insert(context: BusinessContext, values: Values) {
        const after = await repository.insert(context, values);
        await onChange(context, { after });
        return after;
      },
    },
    toValues,
    assertVisible: assertOwnRecord,
    getHistoryLabel: getLabel,
    async afterRemove(context, before) {
      await onChange(context, { before });
      await notifyDriverChange(context, 'deleted', getLabel(before));
    },
  });

  async function updateRecord(
    context: BusinessContext,
    id: string,
    input: Input,
    reason: string,
  ): Promise<Row> {
    const before = await service.get(context, id);
    const values = await toValues(context, input, before);
    const changed = { ...before, ...values };
    if (isDeepStrictEqual(before, changed)) return before;

    const isCorrection = !rules.isProgress?.(before, changed);
    const correctedAt = isCorrection ? context.now().toISOString() : before.correctedAt;
    const after = await repository.update(context, id, { ...values, correctedAt });
    await onChange(context, { before, after });
    if (isCorrection) {
      const label = getLabel(before);
      await appendHistory(context, { recordType: type, label, action: 'edited', before, after, reason });
      await notifyDriverChange(context, 'edited', label);
    }
    return after;
  }

  return {
    ...service,
    list: (context, query) => service.list(context, restrictToOwnRecords(context, query)),
    update: (outerContext, id, input, reason = '') =>
      withBusinessLock(outerContext, (context) => updateRecord(context, id, input, reason)),
  };
}
