import { eq } from 'drizzle-orm';
import { requireFound } from '../core/errors';
import type { Db } from '../database/connection';
import type { Scope } from '../database/scope';
import { businesses } from '../models/businesses';

export type BusinessRow = typeof businesses.$inferSelect;
type Values = typeof businesses.$inferInsert;

export async function getBusiness({ db, businessId }: Scope): Promise<BusinessRow> {
  return requireFound((await db.select().from(businesses).where(eq(businesses.id, businessId)))[0]);
}

/** Returns undefined when `values.id` already exists. */
export async function insertBusiness(db: Db, values: Values): Promise<BusinessRow | undefined> {
  return (await db.insert(businesses).values(values).onConflictDoNothing().returning())[0];
}

export async function updateBusiness(
  { db, businessId }: Scope,
  values: Partial<Values>,
): Promise<BusinessRow> {
  return requireFound(
    (await db.update(businesses).set(values).where(eq(businesses.id, businessId)).returning())[0],
  );
}
