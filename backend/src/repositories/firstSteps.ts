import type { FirstSteps } from '@hakobicho/domain/contract/dashboard';
import { eq, sql } from 'drizzle-orm';
import { requireFound } from '../core/errors';
import { prepareQuery } from '../database/prepared';
import type { Scope } from '../database/scope';
import { businesses } from '../models/businesses';
import { clients } from '../models/clients';
import { rollCalls } from '../models/dutyRecords';
import { vehicles } from '../models/vehicles';
import { scopePlaceholder, filterByTenant } from './records';

const stepsQuery = prepareQuery((db) =>
  db
    .select({
      issuer: sql<boolean>`${businesses.address} <> '' and ${businesses.bankInfo} <> ''`,
      vehicle: sql<boolean>`exists (select from ${vehicles} where ${filterByTenant(scopePlaceholder, vehicles)})`,
      client: sql<boolean>`exists (select from ${clients} where ${filterByTenant(scopePlaceholder, clients)})`,
      rollCall: sql<boolean>`exists (select from ${rollCalls} where ${filterByTenant(scopePlaceholder, rollCalls)})`,
    })
    .from(businesses)
    .where(eq(businesses.id, scopePlaceholder.businessId)),
);

export async function getFirstSteps({ db, businessId }: Scope): Promise<FirstSteps> {
  return requireFound((await stepsQuery(db).execute({ businessId }))[0]);
}
