import type { Scope } from '../database/scope';
import { type AssignmentRow, assignments } from '../models/assignments';
import { contains, isSet } from './filters';
import { createRecordRepository, filterByTenant } from './records';

export const assignmentRepository = createRecordRepository(assignments, {
  orderBy: [assignments.name],
  direction: 'asc',
  filters: { search: contains(assignments.name), archived: isSet(assignments.archivedAt) },
});

/** Includes archived assignments. */
export function listAllAssignments(scope: Scope): Promise<AssignmentRow[]> {
  return scope.db
    .select()
    .from(assignments)
    .where(filterByTenant(scope, assignments))
    .orderBy(assignments.name);
}
