import type { PendingAction } from '@hakobicho/domain/contract/assistant/actions';
import { and, desc, eq, inArray, isNotNull } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { type ChatMessageRow, chatMessages, type PendingActionRow, pendingActions } from '../models/chat';
import { equals } from './filters';
import { createRecordRepository, filterByTenant } from './records';

export const chatMessageRepository = createRecordRepository(chatMessages, {
  orderBy: [chatMessages.createdAt],
  direction: 'desc',
  filters: { userId: equals(chatMessages.userId), requestId: equals(chatMessages.requestId) },
});

export const pendingActionRepository = createRecordRepository(pendingActions, {
  orderBy: [pendingActions.createdAt],
  direction: 'desc',
});

/** `kind` and `payload` are written together from one `Proposal`, which the column types cannot express. */
export const toPendingAction = (row: PendingActionRow): PendingAction => row as PendingAction;

export async function listMessageActions(scope: Scope, messageIds: string[]): Promise<PendingAction[]> {
  const rows = await scope.db
    .select()
    .from(pendingActions)
    .where(and(filterByTenant(scope, pendingActions), inArray(pendingActions.messageId, messageIds)));
  return rows.map(toPendingAction);
}

export interface LatestToolCall extends Pick<ChatMessageRow, 'toolCall' | 'createdAt'> {
  action: Pick<PendingAction, 'id' | 'status'> | null;
}

export async function findLatestToolCall(scope: Scope, userId: string): Promise<LatestToolCall | undefined> {
  const [row] = await scope.db
    .select({
      toolCall: chatMessages.toolCall,
      createdAt: chatMessages.createdAt,
      action: { id: pendingActions.id, status: pendingActions.status },
    })
    .from(chatMessages)
    .leftJoin(
      pendingActions,
      and(filterByTenant(scope, pendingActions), eq(pendingActions.messageId, chatMessages.id)),
    )
    .where(
      and(
        filterByTenant(scope, chatMessages),
        eq(chatMessages.userId, userId),
        isNotNull(chatMessages.toolCall),
      ),
    )
    .orderBy(desc(chatMessages.createdAt))
    .limit(1);
  return row;
}

export async function deleteChatMessages(scope: Scope, userId: string): Promise<void> {
  await scope.db
    .delete(chatMessages)
    .where(and(filterByTenant(scope, chatMessages), eq(chatMessages.userId, userId)));
}
