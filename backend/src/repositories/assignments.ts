import type { Client } from '@hakobicho/domain/contract/clients';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { type AssignmentRow, assignments } from '../models/assignments';
import { clients } from '../models/clients';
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

/** Every assignment by its id. */
export async function getAssignmentsWithClients(
  scope: Scope,
): Promise<Map<string | null, AssignmentRow & { client: Client }>> {
  const rows = await scope.db
    .select({ ...getTableColumns(assignments), client: clients })
    .from(assignments)
    .innerJoin(
      clients,
      and(eq(clients.businessId, assignments.businessId), eq(clients.id, assignments.clientId)),
    )
    .where(filterByTenant(scope, assignments));
  return new Map(rows.map((row) => [row.id, row]));
}
