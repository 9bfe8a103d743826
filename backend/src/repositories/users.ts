import type { User } from '@hakobicho/domain/contract/auth';
import { eq } from 'drizzle-orm';
import { requireFound } from '../core/errors';
import type { Db } from '../database/connection';
import { users } from '../models/accounts';

export async function findUserByEmail(db: Db, email: string): Promise<User | undefined> {
  return (await db.select().from(users).where(eq(users.email, email)))[0];
}

/** An existing user with `email` is returned with their `displayName` unchanged. */
export async function findOrCreateUser(db: Db, email: string, displayName: string): Promise<User> {
  await db.insert(users).values({ email, displayName }).onConflictDoNothing();
  return requireFound(await findUserByEmail(db, email));
}

export async function renameUser(db: Db, id: string, displayName: string): Promise<User> {
  return requireFound((await db.update(users).set({ displayName }).where(eq(users.id, id)).returning())[0]);
}
