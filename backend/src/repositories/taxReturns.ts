import type { TaxAnswers } from '@hakobicho/domain/contract/tax/answers';
import { and, eq, sql } from 'drizzle-orm';
import { requireFound } from '../core/errors';
import type { Scope } from '../database/scope';
import { type TaxReturnRow, taxReturns } from '../models/tax';

export function listTaxReturns({ db, businessId }: Scope): Promise<TaxReturnRow[]> {
  return db.select().from(taxReturns).where(eq(taxReturns.businessId, businessId)).orderBy(taxReturns.year);
}

/** Merges `answers` section by section in one statement, so that concurrent saves keep each other's sections. */
export async function mergeTaxAnswers(
  { db, businessId }: Scope,
  year: number,
  answers: TaxAnswers,
): Promise<TaxAnswers> {
  const [row] = await db
    .insert(taxReturns)
    .values({ businessId, year, answers })
    .onConflictDoUpdate({
      target: [taxReturns.businessId, taxReturns.year],
      set: { answers: sql`${taxReturns.answers} || excluded.answers` },
    })
    .returning({ answers: taxReturns.answers });
  return requireFound(row).answers;
}

export async function updateTaxReturn(
  { db, businessId }: Scope,
  year: number,
  values: Partial<TaxReturnRow>,
): Promise<TaxReturnRow> {
  const ofYear = and(eq(taxReturns.businessId, businessId), eq(taxReturns.year, year));
  return requireFound((await db.update(taxReturns).set(values).where(ofYear).returning())[0]);
}
