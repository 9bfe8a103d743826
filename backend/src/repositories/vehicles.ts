import { vehicles } from '../models/vehicles';
import { contains, equals, isSet } from './filters';
import { createRecordRepository } from './records';

export const vehicleRepository = createRecordRepository(vehicles, {
  orderBy: [vehicles.plate],
  direction: 'asc',
  filters: {
    search: contains(vehicles.plate, vehicles.model),
    archived: isSet(vehicles.archivedAt),
    plate: equals(vehicles.plate),
  },
});
