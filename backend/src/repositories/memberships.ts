import type { Member, Role } from '@hakobicho/domain/contract/members';
import { eq } from 'drizzle-orm';
import type { Db } from '../database/connection';
import type { Scope } from '../database/scope';
import { users } from '../models/accounts';
import { businesses, memberships } from '../models/businesses';
import type { BusinessRow } from './businesses';

const { role, status, userId } = memberships;

export function listUserMemberships(
  db: Db,
  user: string,
): Promise<(Pick<Member, 'role' | 'status'> & { business: BusinessRow })[]> {
  return db
    .select({ role, status, business: businesses })
    .from(memberships)
    .innerJoin(businesses, eq(businesses.id, memberships.businessId))
    .where(eq(userId, user))
    .orderBy(role, memberships.createdAt);
}

export function listMembers({ db, businessId }: Scope): Promise<Member[]> {
  return db
    .select({ userId, displayName: users.displayName, role, status })
    .from(memberships)
    .innerJoin(users, eq(users.id, userId))
    .where(eq(memberships.businessId, businessId))
    .orderBy(role, memberships.createdAt);
}

/** A former member who joins again keeps their role and their earlier records. */
export async function addMember(
  { db, businessId }: Scope,
  member: { userId: string; role: Role },
): Promise<void> {
  await db
    .insert(memberships)
    .values({ ...member, businessId })
    .onConflictDoUpdate({
      target: [memberships.businessId, userId],
      set: { status: 'active', removedAt: null },
    });
}
