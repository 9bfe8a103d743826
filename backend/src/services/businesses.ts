import type { Business, BusinessInput } from '@hakobicho/domain/contract/businesses';
import type { Member } from '@hakobicho/domain/contract/members';
import { getEffectivePlan } from '@hakobicho/domain/plans';
import type { BusinessContext, Services, UserContext } from '../core/context';
import { AppError, requireFound } from '../core/errors';
import { runInTransaction } from '../database/connection';
import { type BusinessRow, getBusiness, insertBusiness, updateBusiness } from '../repositories/businesses';
import { addMember, listMembers, listUserMemberships } from '../repositories/memberships';

const MAX_OWNED_BUSINESSES = 10;

function toBusiness({ now }: Services, business: BusinessRow): Business {
  return { ...business, plan: getEffectivePlan(business, now()) };
}

export function createBusiness(
  context: UserContext,
  input: BusinessInput & { id?: string },
): Promise<Business> {
  return runInTransaction(context.db, async (db) => {
    const created = await insertBusiness(db, input);
    const owned = (await listUserMemberships(db, context.user.id)).filter(({ role }) => role === 'admin');
    if (!created)
      return toBusiness(
        context,
        requireFound(owned.find(({ business }) => business.id === input.id)).business,
      );
    if (owned.length >= MAX_OWNED_BUSINESSES) {
      throw new AppError('business_limit', `One account owns at most ${MAX_OWNED_BUSINESSES} businesses`);
    }
    await addMember({ db, businessId: created.id }, { userId: context.user.id, role: 'admin' });
    return created;
  });
}

export async function readBusiness(context: BusinessContext): Promise<Business> {
  return toBusiness(context, await getBusiness(context));
}

export async function changeBusiness(context: BusinessContext, input: BusinessInput): Promise<Business> {
  return toBusiness(context, await updateBusiness(context, input));
}

export async function listVisibleMembers(context: BusinessContext): Promise<Member[]> {
  const members = await listMembers(context);
  if (context.role === 'admin') return members;
  return members.filter(({ userId, role }) => role === 'admin' || userId === context.user.id);
}
