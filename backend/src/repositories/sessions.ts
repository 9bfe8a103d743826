import type { Instant } from '@hakobicho/domain/dates';
import { and, eq, lt, ne } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { sessions } from '../models/accounts';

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
