import { inquiries } from '../models/inquiries';
import { equals } from './filters';
import { createRecordRepository } from './records';

export const inquiryRepository = createRecordRepository(inquiries, {
  orderBy: [inquiries.lastMessageAt],
  direction: 'desc',
  filters: { status: equals(inquiries.status), driverUserId: equals(inquiries.driverUserId) },
  fields: ['driverUserId', 'subject', 'status', 'lastMessage'],
});
