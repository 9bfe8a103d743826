import { and, eq, sql } from 'drizzle-orm';
import { prepareQuery } from '../database/prepared';
import type { Scope } from '../database/scope';
import { vehicles } from '../models/vehicles';
import { contains, equals, isSet } from './filters';
import { createRecordRepository, filterByTenant, scopePlaceholder } from './records';

export const vehicleRepository = createRecordRepository(vehicles, {
  orderBy: [vehicles.plate],
  direction: 'asc',
  filters: {
    search: contains(vehicles.plate, vehicles.model),
    archived: isSet(vehicles.archivedAt),
    plate: equals(vehicles.plate),
  },
});

/** Includes archived vehicles, which a queued record may name. */
export function listPlates(scope: Scope): Promise<{ id: string; plate: string }[]> {
  return scope.db
    .select({ id: vehicles.id, plate: vehicles.plate })
    .from(vehicles)
    .where(filterByTenant(scope, vehicles));
}

const odometerUpdate = prepareQuery((db) =>
  db
    .update(vehicles)
    .set({ odometerKm: sql`greatest(${vehicles.odometerKm}, ${sql.placeholder('readingKm')})` })
    .where(and(filterByTenant(scopePlaceholder, vehicles), eq(vehicles.id, sql.placeholder('id')))),
);

/** Never lowers the odometer, so a trip that is entered late leaves it alone. */
export async function advanceOdometer(
  { db, businessId }: Scope,
  id: string,
  readingKm: number,
): Promise<void> {
  await odometerUpdate(db).execute({ businessId, id, readingKm });
}
