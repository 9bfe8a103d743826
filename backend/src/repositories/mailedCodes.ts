import { CODE_RULES } from '@hakobicho/domain/contract/auth';
import type { Instant } from '@hakobicho/domain/dates';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { mailedCodes } from '../models/accounts';

export type MailedCode = typeof mailedCodes.$inferSelect;

/** A new code cancels the one before it. */
export async function replaceCode(db: Db, code: MailedCode): Promise<void> {
  await db
    .insert(mailedCodes)
    .values(code)
    .onConflictDoUpdate({ target: [mailedCodes.purpose, mailedCodes.email], set: code });
}

/** Increments `attempts` before comparing, so concurrent requests gain no extra attempts. A match deletes the code. */
export async function consumeCode(
  db: Db,
  attempt: Pick<MailedCode, 'purpose' | 'email' | 'codeHash'>,
  now: Instant,
): Promise<MailedCode | undefined> {
  const addressed = and(eq(mailedCodes.purpose, attempt.purpose), eq(mailedCodes.email, attempt.email));
  const counted = await db
    .update(mailedCodes)
    .set({ attempts: sql`${mailedCodes.attempts} + 1` })
    .where(and(addressed, lt(mailedCodes.attempts, CODE_RULES.attempts), gt(mailedCodes.expiresAt, now)));
  if (!counted.rowCount) return undefined;
  return (
    await db
      .delete(mailedCodes)
      .where(and(addressed, eq(mailedCodes.codeHash, attempt.codeHash)))
      .returning()
  )[0];
}

export async function deleteExpiredCodes(db: Db, now: Instant): Promise<void> {
  await db.delete(mailedCodes).where(lt(mailedCodes.expiresAt, now));
}
