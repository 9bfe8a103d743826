import type { PendingAction } from '@hakobicho/domain/contract/assistant/actions';
import type { BusinessContext } from '../../core/context';
import { AppError } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import type { PendingActionRow } from '../../models/chat';
import { pendingActionRepository, toPendingAction } from '../../repositories/chat';
import { sendExternalMail } from '../externalMail';
import { applyAction } from './actionWrites';
import { getOwnMessage } from './history';

export async function getAction(context: BusinessContext, id: string): Promise<PendingAction> {
  const row = await pendingActionRepository.get(context, id);
  await getOwnMessage(context, row.messageId);
  return toPendingAction(row);
}

async function updateAction(
  context: BusinessContext,
  id: string,
  values: Partial<PendingActionRow>,
): Promise<PendingAction> {
  return toPendingAction(await pendingActionRepository.update(context, id, values));
}

/** An unexpected error, such as a lost connection, is rethrown so that Confirm can be retried. */
function markFailed(context: BusinessContext, id: string, error: unknown): Promise<PendingAction> {
  if (!(error instanceof AppError)) throw error;
  return updateAction(context, id, { status: 'failed', failureCode: error.code, recordId: null });
}

async function runAction(context: BusinessContext, action: PendingAction): Promise<PendingAction> {
  try {
    // The savepoint undoes a partial write and keeps the outer transaction usable.
    const recordId = await context.db.transaction((db) => applyAction({ ...context, db }, action));
    return await updateAction(context, action.id, { status: 'confirmed', recordId });
  } catch (error) {
    return markFailed(context, action.id, error);
  }
}

/** Runs a proposed action. Every later call returns the outcome of the first. */
export async function confirmAction(outerContext: BusinessContext, id: string): Promise<PendingAction> {
  const { action, isFirstRun } = await withBusinessLock(outerContext, async (context) => {
    const current = await getAction(context, id);
    if (current.status === 'cancelled')
      throw new AppError('wrong_state', `Cannot confirm action ${id} with status cancelled`);
    if (!current.isComplete) throw new AppError('action_incomplete', `Action ${id} has missing fields`);
    if (current.status !== 'proposed') return { action: current, isFirstRun: false };
    return { action: await runAction(context, current), isFirstRun: true };
  });
  if (!isFirstRun || action.status !== 'confirmed' || action.kind !== 'draft_notice') return action;

  // Mail goes out after the commit, so that only one request can send it.
  const { to, subject, body } = action.payload;
  try {
    await sendExternalMail(outerContext, { to, subject, text: body });
    return action;
  } catch (error) {
    return markFailed(outerContext, id, error);
  }
}

export function cancelAction(outerContext: BusinessContext, id: string): Promise<PendingAction> {
  return withBusinessLock(outerContext, async (context) => {
    const action = await getAction(context, id);
    if (action.status === 'cancelled') return action;
    if (action.status !== 'proposed')
      throw new AppError('wrong_state', `Cannot cancel action ${id} with status ${action.status}`);
    return updateAction(context, id, { status: 'cancelled' });
  });
}
