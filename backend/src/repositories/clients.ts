import { clients } from '../models/clients';
import { contains, isSet } from './filters';
import { createRecordRepository } from './records';

export const clientRepository = createRecordRepository(clients, {
  orderBy: [clients.name],
  direction: 'asc',
  filters: { search: contains(clients.name, clients.address), archived: isSet(clients.archivedAt) },
});
