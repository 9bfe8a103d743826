import { z } from 'zod';
import { LANGUAGES } from '../auth';
import { text } from '../fields';
import { pageQuery, pageSchema, withOptionalId } from '../records';
import { BUSINESS_PATH, fileReply, noReply } from '../route';
import { pendingAction } from './actions';
import { chatBlock } from './blocks';

export const MAX_REQUEST_LENGTH = 500;
export const CHAT_ROLES = ['user', 'assistant'] as const;

const chatMessage = z.object({
  id: z.string(),
  role: z.enum(CHAT_ROLES),
  content: z.array(chatBlock),
  createdAt: z.string(),
  action: pendingAction.nullable(),
});
export type ChatMessage = z.output<typeof chatMessage>;

const chatRequest = withOptionalId(
  z.object({ text: text(MAX_REQUEST_LENGTH), language: z.enum(LANGUAGES).default('ja') }),
);
export type ChatRequest = z.output<typeof chatRequest>;

const messages = { path: `${BUSINESS_PATH}/assistant/messages`, access: 'admin' } as const;

export const chatRoutes = {
  /** The caller's own conversation, newest first. */
  list: { ...messages, method: 'GET', query: pageQuery, reply: pageSchema(chatMessage) },
  /** Stores the request and returns the assistant's reply. */
  send: { ...messages, method: 'POST', body: chatRequest, reply: chatMessage },
  clear: { ...messages, method: 'DELETE', reply: noReply },
  file: { ...messages, method: 'GET', path: `${messages.path}/:id/file`, reply: fileReply },
} as const;
