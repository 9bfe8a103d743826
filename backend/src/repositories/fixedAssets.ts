import type { FixedAsset } from '@hakobicho/domain/contract/tax/assets';
import { buildAssetRegister } from '@hakobicho/domain/tax/books/assetRegister';
import { and, eq } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { expenses } from '../models/expenses';
import { fixedAssets } from '../models/tax';
import { createRecordRepository, filterByTenant } from './records';

export const fixedAssetRepository = createRecordRepository(fixedAssets, {
  orderBy: [fixedAssets.acquiredOn],
  direction: 'asc',
});

/** The stored assets together with the expenses that are marked as assets. */
export async function listAssetRegister(scope: Scope): Promise<FixedAsset[]> {
  const { db } = scope;
  const storedAssets = await db
    .select()
    .from(fixedAssets)
    .where(filterByTenant(scope, fixedAssets))
    .orderBy(fixedAssets.createdAt, fixedAssets.id);
  const purchases = await db
    .select()
    .from(expenses)
    .where(and(filterByTenant(scope, expenses), eq(expenses.isAsset, true)))
    .orderBy(expenses.createdAt, expenses.id);
  return buildAssetRegister(storedAssets, purchases);
}
