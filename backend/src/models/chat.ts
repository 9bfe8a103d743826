import type { Notice } from '@hakobicho/domain/assistant/notices';
import type { ToolCall } from '@hakobicho/domain/assistant/tools';
import { ACTION_STATUSES, type Proposal } from '@hakobicho/domain/contract/assistant/actions';
import type { ChatBlock } from '@hakobicho/domain/contract/assistant/blocks';
import { CHAT_ROLES } from '@hakobicho/domain/contract/assistant/chat';
import type { ExportQuery } from '@hakobicho/domain/assistant/queries';
import { boolean, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { memberForeignKey, recordColumns, recordPrimaryKey, tenantForeignKey } from './records';

/** What the file of a message is built from when it is opened. */
export type FileSource = { exportQuery: ExportQuery } | { notice: Notice };

export const chatMessages = pgTable(
  'chat_messages',
  {
    ...recordColumns(),
    userId: uuid().notNull(),
    role: text({ enum: CHAT_ROLES }).notNull(),
    content: jsonb().$type<ChatBlock[]>().notNull(),
    /** On a reply, the user's message that it answers. */
    requestId: uuid(),
    /** On a reply, the call that a follow-up refers to. */
    toolCall: jsonb().$type<ToolCall>(),
    fileSource: jsonb().$type<FileSource>(),
  },
  (table) => [
    recordPrimaryKey(table),
    memberForeignKey(table, table.userId).onDelete('cascade'),
    unique().on(table.businessId, table.requestId),
    index().on(table.businessId, table.userId, table.createdAt, table.id),
  ],
);
export type ChatMessageRow = typeof chatMessages.$inferSelect;

export const pendingActions = pgTable(
  'pending_actions',
  {
    ...recordColumns(),
    messageId: uuid().notNull(),
    kind: text().$type<Proposal['kind']>().notNull(),
    payload: jsonb().$type<Proposal['payload']>().notNull(),
    status: text({ enum: ACTION_STATUSES }).notNull().default('proposed'),
    isComplete: boolean().notNull(),
    failureCode: text(),
    recordId: uuid(),
  },
  (table) => [
    recordPrimaryKey(table),
    tenantForeignKey(table, table.messageId, chatMessages).onDelete('cascade'),
    unique().on(table.businessId, table.messageId),
  ],
);
export type PendingActionRow = typeof pendingActions.$inferSelect;
