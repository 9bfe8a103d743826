import { isDeepStrictEqual } from 'node:util';
import type { Page } from '@hakobicho/domain/contract/records';
import type { Instant } from '@hakobicho/domain/dates';
import type { LedgerEntry } from '@hakobicho/domain/ledger/entry';
import type { BusinessContext } from '../core/context';
import { requireFound } from '../core/errors';
import { withBusinessLock } from '../database/scope';
import { postEntries, repostEntries } from '../repositories/ledger';
import type { ListQuery, RecordRepository } from '../repositories/records';
import { appendHistory } from './history';

export interface RecordService<Input, Row, Summary = Row> {
  list(context: BusinessContext, query: ListQuery): Promise<Page<Summary>>;
  get(context: BusinessContext, id: string): Promise<Row>;
  /** Repeating an id returns the record that it made the first time. */
  create(context: BusinessContext, input: Input & { id?: string }): Promise<Row>;
  update(context: BusinessContext, id: string, input: Input, reason?: string): Promise<Row>;
  remove(context: BusinessContext, id: string, reason?: string): Promise<void>;
}

interface RecordRules<Input, Row, Values> {
  /** Names the record type in the ledger and the history. */
  type: string;
  repository: RecordRepository<Row, Values>;
  toValues: (
    context: BusinessContext,
    input: Input,
    before?: Row,
  ) => NoInfer<Values> | Promise<NoInfer<Values>>;
  /** Throws when the caller may not read the record. Runs on get, update, remove and a repeated create. */
  assertVisible?: (context: BusinessContext, row: NoInfer<Row>) => void;
  /** Throws when the record may no longer be changed or deleted. */
  assertChangeable?: (context: BusinessContext, row: Row) => void | Promise<void>;
  /** Given for money records, which post in the same transaction. */
  buildEntries?: (row: Row) => LedgerEntry[];
  /** Given for records that the law says to keep: edits and deletions go to the history under this label. */
  getHistoryLabel?: (row: Row) => string;
  /** Runs in the transaction that deletes the record. */
  afterRemove?: (context: BusinessContext, row: Row) => Promise<void>;
}

export function createRecordService<Input, Row extends { id: string; deletedAt: Instant | null }, Values>(
  rules: RecordRules<Input, Row, Values>,
): RecordService<Input, Row> {
  const { type, repository, toValues, assertVisible, assertChangeable, buildEntries, getHistoryLabel } =
    rules;

  async function recordChange(
    context: BusinessContext,
    reason: string,
    before: Row,
    after?: Row,
  ): Promise<void> {
    if (buildEntries) await repostEntries(context, type, before.id, after ? buildEntries(after) : []);
    if (!getHistoryLabel) return;
    const action = after ? 'edited' : 'deleted';
    await appendHistory(context, {
      recordType: type,
      label: getHistoryLabel(before),
      action,
      before,
      after,
      reason,
    });
  }

  return {
    list: repository.list,
    async get(context, id) {
      const row = await repository.get(context, id);
      assertVisible?.(context, row);
      return row;
    },
    create: (outerContext, input) =>
      withBusinessLock(outerContext, async (context) => {
        const existing = input.id && (await repository.find(context, input.id));
        if (existing) {
          assertVisible?.(context, existing);
          return existing;
        }
        const row = await repository.insert(context, { ...(await toValues(context, input)), id: input.id });
        if (buildEntries) await postEntries(context, type, [{ id: row.id, entries: buildEntries(row) }]);
        return row;
      }),
    update: (outerContext, id, input, reason = '') =>
      withBusinessLock(outerContext, async (context) => {
        const before = await repository.get(context, id);
        assertVisible?.(context, before);
        await assertChangeable?.(context, before);
        const after = await repository.update(context, id, await toValues(context, input, before));
        if (!isDeepStrictEqual(before, after)) await recordChange(context, reason, before, after);
        return after;
      }),
    remove: (outerContext, id, reason = '') =>
      withBusinessLock(outerContext, async (context) => {
        const before = requireFound(await repository.find(context, id));
        assertVisible?.(context, before);
        if (before.deletedAt) return;
        await assertChangeable?.(context, before);
        await repository.softDelete(context, id, context.now());
        await recordChange(context, reason, before);
        await rules.afterRemove?.(context, before);
      }),
  };
}
