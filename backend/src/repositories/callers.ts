import DataLoader from 'dataloader';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { memoizePerDb, prepareQuery } from '../database/prepared';
import { sessions, users } from '../models/accounts';
import { businesses, memberships } from '../models/businesses';

interface CallerKey {
  tokenHash: string;
  businessId: string | null;
}

const keyTable = sql`unnest(${sql.placeholder('tokenHashes')}::text[], ${sql.placeholder('businessIds')}::uuid[])
  with ordinality as key(token_hash, business_id, ordinal)`;

const callersQuery = prepareQuery((db) =>
  db
    .select({
      keyIndex: sql<number>`key.ordinal::int - 1`,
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
    .innerJoin(keyTable, eq(sessions.tokenHash, sql`key.token_hash`))
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(
      memberships,
      and(eq(memberships.userId, users.id), eq(memberships.businessId, sql`key.business_id`)),
    )
    .leftJoin(businesses, eq(businesses.id, memberships.businessId)),
);

export type Caller = Awaited<ReturnType<ReturnType<typeof callersQuery>['execute']>>[number];

async function findCallers(db: Db, keys: readonly CallerKey[]): Promise<(Caller | undefined)[]> {
  const rows = await callersQuery(db).execute({
    tokenHashes: keys.map(({ tokenHash }) => tokenHash),
    businessIds: keys.map(({ businessId }) => businessId),
  });
  const rowsByIndex = new Map(rows.map((row) => [row.keyIndex, row]));
  return keys.map((_, index) => rowsByIndex.get(index));
}

// Requests that arrive in one event-loop turn share a query. Nothing is cached, so a revocation applies at once.
const getLoader = memoizePerDb(
  (db) =>
    new DataLoader((keys: readonly CallerKey[]) => findCallers(db, keys), {
      cache: false,
      batchScheduleFn: setImmediate,
    }),
);

/** Resolves token, membership and plan together, since every request needs them. */
export function findCaller(
  db: Db,
  tokenHash: string,
  businessId: string | null,
): Promise<Caller | undefined> {
  return getLoader(db).load({ tokenHash, businessId });
}
