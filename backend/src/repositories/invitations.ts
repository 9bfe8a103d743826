import type { Instant } from '@hakobicho/domain/dates';
import { and, eq, getTableColumns, gt, isNull, type SQL } from 'drizzle-orm';
import type { Db } from '../database/connection';
import type { Scope } from '../database/scope';
import { businesses } from '../models/businesses';
import { invitations } from '../models/invitations';
import { isSet } from './filters';
import { createRecordRepository, filterByTenant } from './records';

export type InvitationRow = typeof invitations.$inferSelect;
export type ReceivedInvitationRow = InvitationRow & { businessName: string };

export const invitationRepository = createRecordRepository(invitations, {
  orderBy: [invitations.createdAt],
  direction: 'desc',
  filters: { isAccepted: isSet(invitations.acceptedAt) },
});

/** The pending and the expired invitations of a business. */
export function listUnacceptedInvitations(scope: Scope): Promise<InvitationRow[]> {
  return scope.db
    .select()
    .from(invitations)
    .where(and(filterByTenant(scope, invitations), isNull(invitations.acceptedAt)));
}

/** Has no tenant filter: an invitee is not yet a member of the business. */
function selectAcrossBusinesses(db: Db, condition: SQL | undefined): Promise<ReceivedInvitationRow[]> {
  return db
    .select({ ...getTableColumns(invitations), businessName: businesses.name })
    .from(invitations)
    .innerJoin(businesses, eq(businesses.id, invitations.businessId))
    .where(condition)
    .orderBy(invitations.createdAt);
}

export async function findInvitationByToken(
  db: Db,
  token: string,
): Promise<ReceivedInvitationRow | undefined> {
  return (await selectAcrossBusinesses(db, eq(invitations.token, token)))[0];
}

export function listPendingInvitationsByEmail(
  db: Db,
  email: string,
  now: Instant,
): Promise<ReceivedInvitationRow[]> {
  const { acceptedAt, deletedAt, expiresAt } = invitations;
  return selectAcrossBusinesses(
    db,
    and(eq(invitations.email, email), isNull(acceptedAt), isNull(deletedAt), gt(expiresAt, now)),
  );
}
