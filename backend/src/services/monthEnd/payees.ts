import { isDeepStrictEqual } from 'node:util';
import type { PayeeProfile, PayTerms } from '@hakobicho/domain/contract/monthEnd/payees';
import type { BusinessContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import { getPayees, type Payee, savePayee } from '../../repositories/payees';
import { assertOwnRecord } from '../driverAccess';
import { notifyBankAccountChanged } from './notifications';

export async function getPayee(context: BusinessContext, userId: string): Promise<Payee> {
  assertOwnRecord(context, { driverUserId: userId });
  return requireFound((await getPayees(context)).get(userId));
}

export function setPayeeProfile(
  outerContext: BusinessContext,
  userId: string,
  profile: PayeeProfile,
): Promise<PayeeProfile> {
  return withBusinessLock(outerContext, async (context) => {
    const before = await getPayee(context, userId);
    await savePayee(context, userId, profile);
    if (before.bankAccount && !isDeepStrictEqual(before.bankAccount, profile.bankAccount))
      await notifyBankAccountChanged(context, before);
    return profile;
  });
}

export function setPayTerms(
  outerContext: BusinessContext,
  userId: string,
  input: PayTerms,
): Promise<PayTerms> {
  const terms = {
    ...input,
    deductions: input.deductions.map((deduction) => ({ ...deduction, isRecurring: true })),
  };
  return withBusinessLock(outerContext, async (context) => {
    await savePayee(context, userId, terms);
    return terms;
  });
}
