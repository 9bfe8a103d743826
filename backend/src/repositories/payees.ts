import type { PayeeProfile, PayTerms } from '@hakobicho/domain/contract/monthEnd/payees';
import type { Remitter } from '@hakobicho/domain/contract/monthEnd/transfers';
import { DEFAULT_TERMS } from '@hakobicho/domain/invoicing/terms';
import { eq } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { payees, remitters } from '../models/payees';
import { listMembers, type MemberRow } from './memberships';

type PayeeSettings = PayeeProfile & PayTerms;
export type Payee = MemberRow & PayeeSettings;

const DEFAULT_SETTINGS: PayeeSettings = {
  ...DEFAULT_TERMS,
  invoiceRegNo: null,
  bankAccount: null,
  deductions: [],
};

/** Every current and former member by user id, with default settings where none are saved. */
export async function getPayees(scope: Scope): Promise<Map<string, Payee>> {
  const rows = await scope.db.select().from(payees).where(eq(payees.businessId, scope.businessId));
  const settingsByUserId = new Map(rows.map((row) => [row.userId, row]));
  const members = await listMembers(scope);
  return new Map(
    members.map((member) => [
      member.userId,
      { ...member, ...(settingsByUserId.get(member.userId) ?? DEFAULT_SETTINGS) },
    ]),
  );
}

export async function savePayee(
  { db, businessId }: Scope,
  userId: string,
  settings: Partial<PayeeSettings>,
): Promise<void> {
  await db
    .insert(payees)
    .values({ ...settings, businessId, userId })
    .onConflictDoUpdate({ target: [payees.businessId, payees.userId], set: settings });
}

export async function findRemitter({ db, businessId }: Scope): Promise<Remitter | undefined> {
  return (await db.select().from(remitters).where(eq(remitters.businessId, businessId)))[0];
}

export async function saveRemitter({ db, businessId }: Scope, remitter: Remitter): Promise<Remitter> {
  await db
    .insert(remitters)
    .values({ ...remitter, businessId })
    .onConflictDoUpdate({ target: remitters.businessId, set: remitter });
  return remitter;
}
