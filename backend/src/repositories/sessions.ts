import type { Instant } from '@hakobicho/domain/dates';
import { and, eq, lt, ne, sql } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { prepareQuery } from '../database/prepared';
import { sessions, users } from '../models/accounts';
import { businesses, memberships } from '../models/businesses';

const callerQuery = prepareQuery((db) =>
  db
    .select({
      lastUsedAt: sessions.lastUsedAt,
      id: users.id,
      email: users.email,
      displayName: users.displayName,
      role: memberships.role,
      status: memberships.status,
      removedAt: memberships.removedAt,
      plan: businesses.plan,
      planExpiresAt: businesses.planExpiresAt,
      trialEndsAt: businesses.trialEndsAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(
      memberships,
      and(eq(memberships.userId, users.id), eq(memberships.businessId, sql.placeholder('businessId'))),
    )
    .leftJoin(businesses, eq(businesses.id, memberships.businessId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

export type Caller = Awaited<ReturnType<ReturnType<typeof callerQuery>['execute']>>[number];

/** Token, membership and plan in one query, since every request needs them. */
export async function findCaller(
  db: Db,
  tokenHash: string,
  businessId: string | null,
): Promise<Caller | undefined> {
  return (await callerQuery(db).execute({ tokenHash, businessId }))[0];
}

export async function insertSession(db: Db, session: typeof sessions.$inferInsert): Promise<void> {
  await db.insert(sessions).values(session);
}

export async function updateSessionLastUsedAt(db: Db, tokenHash: string, lastUsedAt: Instant): Promise<void> {
  await db.update(sessions).set({ lastUsedAt }).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSession(db: Db, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteOtherSessions(db: Db, userId: string, currentTokenHash: string): Promise<void> {
  await db.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, currentTokenHash)));
}

export async function deleteSessionsUnusedSince(db: Db, timestamp: Instant): Promise<void> {
  await db.delete(sessions).where(lt(sessions.lastUsedAt, timestamp));
}
