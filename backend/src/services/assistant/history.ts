import { buildNoticeDocument } from '@hakobicho/domain/assistant/notices';
import type { ChatMessage } from '@hakobicho/domain/contract/assistant/chat';
import type { Page, PageQuery } from '@hakobicho/domain/contract/records';
import type { FileReply } from '@hakobicho/domain/contract/route';
import { toPdfFile } from '../../adapters/pdf';
import type { BusinessContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import type { ChatMessageRow } from '../../models/chat';
import { chatMessageRepository, deleteChatMessages, listMessageActions } from '../../repositories/chat';
import { buildExportFile } from './exportFiles';

export async function listChatMessages(
  context: BusinessContext,
  query: PageQuery & { requestId?: string },
): Promise<Page<ChatMessage>> {
  const page = await chatMessageRepository.list(context, { ...query, userId: context.user.id });
  const actions = await listMessageActions(
    context,
    page.items.map(({ id }) => id),
  );
  const items = page.items.map((message) => ({
    ...message,
    action: actions.find(({ messageId }) => messageId === message.id) ?? null,
  }));
  return { ...page, items };
}

export async function getReplyTo(context: BusinessContext, requestId: string): Promise<ChatMessage> {
  const { items } = await listChatMessages(context, { requestId, limit: 1 });
  return requireFound(items[0]);
}

/** Another admin's message is `not_found`. */
export async function getOwnMessage(context: BusinessContext, id: string): Promise<ChatMessageRow> {
  const message = await chatMessageRepository.get(context, id);
  return requireFound(message.userId === context.user.id ? message : undefined);
}

/** An export is built from the records as they are now, so it never holds a deleted one. */
export async function getMessageFile(context: BusinessContext, id: string): Promise<FileReply> {
  const source = requireFound((await getOwnMessage(context, id)).fileSource);
  if ('exportQuery' in source) return buildExportFile(context, source.exportQuery);
  return toPdfFile(source.notice.subject, await context.pdf.render(buildNoticeDocument(source.notice)));
}

export function clearChatHistory(outerContext: BusinessContext): Promise<void> {
  return withBusinessLock(outerContext, (context) => deleteChatMessages(context, context.user.id));
}
