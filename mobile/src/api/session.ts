import type { Account } from '@hakobicho/domain/contract/auth';
import { getDeviceServices } from '../services/device';
import { SIGNED_OUT, useSession } from '../store/session';
import { queryClient } from './queryClient';

export async function restoreSession(): Promise<void> {
  await useSession.persist.rehydrate();
  const token = await getDeviceServices().tokens.readToken();
  // The iOS keychain outlives an uninstall, so a token without a stored account is ignored.
  useSession.setState(token && useSession.getState().account ? { token } : SIGNED_OUT);
  if (!useSession.getState().account) await getDeviceServices().push.clearAll();
}

export async function startSession(token: string, account: Account): Promise<void> {
  await getDeviceServices().tokens.writeToken(token);
  useSession.setState({ token, account, interruption: null });
  void queryClient.invalidateQueries({ queryKey: [account.id] });
}

/** Clears the token, the cache and the scheduled reminders. Records queued offline stay on the device. */
export async function endSession(): Promise<void> {
  useSession.setState(SIGNED_OUT);
  queryClient.clear();
  const { tokens, push } = getDeviceServices();
  await Promise.all([tokens.deleteToken(), push.clearAll()]);
}
