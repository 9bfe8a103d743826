import type { Account, User } from '@hakobicho/domain/contract/auth';
import { getEffectivePlan } from '@hakobicho/domain/plans';
import type { Services, UserContext } from '../../core/context';
import { listUserMemberships } from '../../repositories/memberships';
import { renameUser } from '../../repositories/users';

export async function getAccount({ db, now }: Services, user: User): Promise<Account> {
  const memberships = (await listUserMemberships(db, user.id)).map(({ business, ...membership }) => ({
    ...membership,
    businessId: business.id,
    businessName: business.name,
    plan: getEffectivePlan(business, now()),
  }));
  return { ...user, memberships };
}

export async function changeDisplayName(context: UserContext, displayName: string): Promise<Account> {
  return getAccount(context, await renameUser(context.db, context.user.id, displayName));
}
