import { sortBy } from '@hakobicho/domain/collections';
import type { AssignmentInput } from '@hakobicho/domain/contract/monthEnd/assignments';
import type { BusinessContext } from '../../core/context';
import { createFieldError } from '../../core/errors';
import type { AssignmentRow } from '../../models/assignments';
import { assignmentRepository } from '../../repositories/assignments';
import { workRecordRepository } from '../../repositories/workRecords';
import { createArchiveService } from '../archiving';
import { createRecordService } from '../records';

/** Rates may change at any time, because documents keep their own prices. */
async function assertClientAndUnitChangeable(
  context: BusinessContext,
  before: AssignmentRow,
  input: AssignmentInput,
): Promise<void> {
  const changedField = (['clientId', 'unit'] as const).find((field) => input[field] !== before[field]);
  if (!changedField) return;
  const lockedWork = await workRecordRepository.list(context, {
    assignmentId: before.id,
    isLocked: true,
    limit: 1,
  });
  if (lockedWork.items.length > 0) throw createFieldError(changedField, 'assignment_in_use');
}

export const assignmentService = {
  ...createRecordService({
    type: 'assignment',
    repository: assignmentRepository,
    async toValues(context, input: AssignmentInput, before) {
      if (before) await assertClientAndUnitChangeable(context, before, input);
      return { ...input, rates: sortBy(input.rates, ({ from }) => from ?? '') };
    },
  }),
  ...createArchiveService(assignmentRepository),
};
