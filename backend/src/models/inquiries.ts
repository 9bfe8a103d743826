import { INQUIRY_STATUSES, type InquiryMessage } from '@hakobicho/domain/contract/team/inquiries';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { memberForeignKey, recordColumns, recordPrimaryKey } from './records';

export const inquiries = pgTable(
  'inquiries',
  {
    ...recordColumns(),
    driverUserId: uuid().notNull(),
    subject: text().notNull(),
    status: text({ enum: INQUIRY_STATUSES }).notNull().default('open'),
    messages: jsonb().$type<InquiryMessage[]>().notNull(),
    /** Copies of the last element of `messages` and its time, so that a list never reads whole threads. */
    lastMessage: jsonb().$type<InquiryMessage>().notNull(),
    lastMessageAt: instant().notNull(),
  },
  (table) => [
    recordPrimaryKey(table),
    memberForeignKey(table, table.driverUserId),
    index().on(table.businessId, table.lastMessageAt, table.id),
  ],
);
