import type {
  AssignmentOption,
  WorkOptions,
  WorkRecord,
  WorkRecordInput,
} from '@hakobicho/domain/contract/monthEnd/workRecords';
import { formatSlashedDay } from '@hakobicho/domain/dates';
import type { BusinessContext } from '../../core/context';
import { AppError } from '../../core/errors';
import { listAllAssignments } from '../../repositories/assignments';
import {
  getLastAssignmentIds,
  listUsedAssignmentIds,
  workRecordRepository,
} from '../../repositories/workRecords';
import { assertOwnRecord, restrictToOwnRecords } from '../driverAccess';
import { createRecordService, type RecordService } from '../records';

const service = createRecordService({
  type: 'work_record',
  repository: workRecordRepository,
  toValues(context, input: WorkRecordInput, before) {
    const driverUserId = input.driverUserId ?? before?.driverUserId ?? context.user.id;
    if (context.role !== 'admin' && driverUserId !== context.user.id)
      throw new AppError('forbidden', 'driverUserId must be the id of the calling driver');
    return { ...input, driverUserId };
  },
  assertVisible: assertOwnRecord,
  assertChangeable(_, { id, isLocked }) {
    if (isLocked) throw new AppError('work_locked', `Work record ${id} is linked to a document`);
  },
  getHistoryLabel: ({ date, deliveries, hours }) => `${formatSlashedDay(date)} ${deliveries}個 ${hours}時間`,
});

export const workRecordService: RecordService<WorkRecordInput, WorkRecord> = {
  ...service,
  list: (context, query) => service.list(context, restrictToOwnRecords(context, query)),
};

/** A removed driver gets only the assignments that their own records name. */
async function listVisibleAssignments(context: BusinessContext): Promise<AssignmentOption[]> {
  const assignments = await listAllAssignments(context);
  if (!context.removedAt) return assignments;
  const usedIds = await listUsedAssignmentIds(context, context.user.id);
  return assignments.filter(({ id }) => usedIds.includes(id));
}

export async function getWorkOptions(context: BusinessContext): Promise<WorkOptions> {
  const { role, user } = context;
  return {
    assignments: await listVisibleAssignments(context),
    lastAssignmentIds: await getLastAssignmentIds(context, role === 'admin' ? undefined : user.id),
  };
}
