import type { User } from '@hakobicho/domain/contract/auth';
import { and, eq, ne } from 'drizzle-orm';
import type { Db } from '../database/connection';
import type { Scope } from '../database/scope';
import { mailedCodes, sessions, users } from '../models/accounts';
import { businesses, memberships } from '../models/businesses';
import { contracts } from '../models/contracts';
import { invitations } from '../models/invitations';
import { notifications } from '../models/notifications';
import { payees } from '../models/payees';

/** Deletes a business with its records, except signed contracts, which the counterparty keeps. */
export async function deleteBusiness({ db, businessId }: Scope): Promise<void> {
  await db.delete(businesses).where(eq(businesses.id, businessId));
  await db.delete(contracts).where(and(eq(contracts.businessId, businessId), ne(contracts.status, 'signed')));
}

/** While another business's records reference the user, the row stays with only its display name. */
export async function deleteUser(db: Db, { id, email }: User): Promise<void> {
  await db.delete(sessions).where(eq(sessions.userId, id));
  await db.delete(mailedCodes).where(eq(mailedCodes.email, email));
  await db.delete(notifications).where(eq(notifications.userId, id));
  await db.delete(invitations).where(eq(invitations.email, email));
  await db.update(payees).set({ bankAccount: null }).where(eq(payees.userId, id));
  if ((await db.$count(memberships, eq(memberships.userId, id))) === 0) {
    await db.delete(users).where(eq(users.id, id));
  } else {
    await db
      .update(users)
      .set({ email: `${id}@deleted.invalid` })
      .where(eq(users.id, id));
  }
}
