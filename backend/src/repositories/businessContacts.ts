import type { BusinessContact } from '@hakobicho/domain/contract/jobs/board';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { users } from '../models/accounts';
import { businesses, memberships } from '../models/businesses';

/** The business's details with the name and e-mail address of its admin. */
export async function findBusinessContact(db: Db, businessId: string): Promise<BusinessContact | null> {
  const [contact] = await db
    .select({
      businessName: businesses.name,
      address: businesses.address,
      phone: businesses.phone,
      personName: users.displayName,
      email: users.email,
    })
    .from(memberships)
    .innerJoin(businesses, eq(businesses.id, memberships.businessId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.businessId, businessId), eq(memberships.role, 'admin')));
  return contact ?? null;
}
