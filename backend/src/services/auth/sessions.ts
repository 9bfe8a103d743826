import { DAY_MS, addMilliseconds } from '@hakobicho/domain/dates';
import type { Services, UserContext } from '../../core/context';
import { AppError } from '../../core/errors';
import { generateToken, computeSha256 } from '../../core/secrets';
import { type Caller, findCaller } from '../../repositories/callers';
import { deleteExpiredCodes } from '../../repositories/mailedCodes';
import {
  deleteOtherSessions,
  deleteSession,
  deleteSessionsUnusedSince,
  insertSession,
  updateSessionLastUsedAt,
} from '../../repositories/sessions';

const MAX_IDLE_MS = 90 * DAY_MS;

export async function startSession({ db, now }: Services, userId: string): Promise<string> {
  const token = generateToken();
  await insertSession(db, { tokenHash: computeSha256(token), userId, lastUsedAt: now().toISOString() });
  return token;
}

export async function resumeSession(
  { db, now }: Services,
  tokenHash: string,
  businessId: string | null,
): Promise<Caller> {
  const caller = await findCaller(db, tokenHash, businessId);
  const idleMs = caller ? now().getTime() - Date.parse(caller.lastUsedAt) : Infinity;
  if (!caller || idleMs > MAX_IDLE_MS)
    throw new AppError('unauthorized', 'Bearer token is missing, unknown or expired');
  // `lastUsedAt` is updated at most once a day, so that most reads cause no write.
  if (idleMs > DAY_MS) await updateSessionLastUsedAt(db, tokenHash, now().toISOString());
  return caller;
}

export const endSession = ({ db, tokenHash }: UserContext): Promise<void> => deleteSession(db, tokenHash);

export function endOtherSessions({ db, user, tokenHash }: UserContext): Promise<void> {
  return deleteOtherSessions(db, user.id, tokenHash);
}

export async function deleteExpiredSecrets({ db, now }: Services): Promise<void> {
  await deleteSessionsUnusedSince(db, addMilliseconds(now(), -MAX_IDLE_MS));
  await deleteExpiredCodes(db, now().toISOString());
}
