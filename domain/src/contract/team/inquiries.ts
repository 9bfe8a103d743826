import { z } from 'zod';
import { optionalText, text } from '../fields';
import { pageQuery, pageSchema, withOptionalId } from '../records';
import { BUSINESS_PATH, noReply } from '../route';

export const INQUIRY_STATUSES = ['open', 'closed'] as const;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_INQUIRY_MESSAGES = 200;

export const inquiryInput = z.object({ subject: text(100), body: optionalText(MAX_MESSAGE_LENGTH) });
export type InquiryInput = z.output<typeof inquiryInput>;

const inquiryMessageInput = z.object({ body: text(MAX_MESSAGE_LENGTH) });

const message = z.object({ id: z.string(), userId: z.string(), body: z.string(), sentAt: z.string() });
export type InquiryMessage = z.output<typeof message>;

const inquirySummary = z.object({
  id: z.string(),
  driverUserId: z.string(),
  subject: z.string(),
  status: z.enum(INQUIRY_STATUSES),
  lastMessage: message,
});
export type InquirySummary = z.output<typeof inquirySummary>;

const inquiry = inquirySummary.extend({ messages: z.array(message) });
export type Inquiry = z.output<typeof inquiry>;

const LIST_PATH = `${BUSINESS_PATH}/inquiries`;
const ITEM_PATH = `${LIST_PATH}/:id`;

/** A driver reaches only their own inquiries. */
export const inquiryRoutes = {
  list: {
    method: 'GET',
    path: LIST_PATH,
    access: 'member',
    formerMembers: true,
    query: pageQuery.extend({ status: z.enum(INQUIRY_STATUSES).optional() }),
    reply: pageSchema(inquirySummary),
  },
  get: { method: 'GET', path: ITEM_PATH, access: 'member', formerMembers: true, reply: inquiry },
  create: {
    method: 'POST',
    path: LIST_PATH,
    access: 'member',
    body: withOptionalId(inquiryInput),
    reply: inquiry,
  },
  /** Reopens a closed inquiry. */
  addMessage: {
    method: 'POST',
    path: `${ITEM_PATH}/messages`,
    access: 'member',
    body: withOptionalId(inquiryMessageInput),
    reply: inquiry,
  },
  close: { method: 'POST', path: `${ITEM_PATH}/close`, access: 'admin', reply: inquiry },
  /** Only the driver who opened the inquiry may delete it. */
  remove: { method: 'DELETE', path: ITEM_PATH, access: 'member', reply: noReply },
} as const;
