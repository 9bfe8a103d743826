import type { Member, Role } from '@hakobicho/domain/contract/members';
import type { Driver } from '@hakobicho/domain/contract/team/drivers';
import type { Instant } from '@hakobicho/domain/dates';
import { and, eq } from 'drizzle-orm';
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

export type MemberRow = Member & Driver;

export function listMembers({ db, businessId }: Scope): Promise<MemberRow[]> {
  const { displayName, email } = users;
  const { createdAt: joinedAt, removedAt } = memberships;
  return db
    .select({ userId, displayName, email, role, status, joinedAt, removedAt })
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

export async function markMemberRemoved(
  { db, businessId }: Scope,
  memberUserId: string,
  removedAt: Instant,
): Promise<void> {
  await db
    .update(memberships)
    .set({ status: 'removed', removedAt })
    .where(and(eq(memberships.businessId, businessId), eq(userId, memberUserId)));
}
