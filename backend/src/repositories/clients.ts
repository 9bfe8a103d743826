import type { Scope } from '../database/scope';
import { clients } from '../models/clients';
import { contains, isSet } from './filters';
import { createRecordRepository, filterByTenant } from './records';

export const clientRepository = createRecordRepository(clients, {
  orderBy: [clients.name],
  direction: 'asc',
  filters: { search: contains(clients.name, clients.address), archived: isSet(clients.archivedAt) },
});

/** Includes archived clients. */
export function listClientNames(scope: Scope): Promise<{ id: string; name: string }[]> {
  return scope.db
    .select({ id: clients.id, name: clients.name })
    .from(clients)
    .where(filterByTenant(scope, clients));
}
