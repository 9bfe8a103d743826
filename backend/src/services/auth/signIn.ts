import type { Account, Language } from '@hakobicho/domain/contract/auth';
import type { PublicContext } from '../../core/context';
import { findOrCreateUser, findUserByEmail } from '../../repositories/users';
import { getAccount } from './account';
import { redeemCode, sendCode } from './mailedCodes';
import { startSession } from './sessions';
import { buildCodeMail, unknownAddressMail } from './signInMails';

const purpose = 'sign_in';

/** Registers when a name is given. The response never reveals whether the address is registered. */
export async function requestSignInCode(
  context: PublicContext,
  { email, displayName, language }: { email: string; displayName?: string; language: Language },
): Promise<void> {
  const canSignIn = displayName !== undefined || (await findUserByEmail(context.db, email)) !== undefined;
  await sendCode(
    context,
    { purpose, email, displayName },
    (code) => (canSignIn ? buildCodeMail(code) : unknownAddressMail)[language],
  );
}

export async function signIn(
  context: PublicContext,
  { email, code }: { email: string; code: string },
): Promise<{ token: string; user: Account }> {
  const { displayName } = await redeemCode(context, { purpose, email }, code);
  const user = await findOrCreateUser(context.db, email, displayName ?? email);
  return { token: await startSession(context, user.id), user: await getAccount(context, user) };
}
