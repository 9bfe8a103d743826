import { randomUUID } from 'node:crypto';
import type { Page } from '@hakobicho/domain/contract/records';
import {
  type Inquiry,
  type InquiryInput,
  type InquiryMessage,
  type InquirySummary,
  MAX_INQUIRY_MESSAGES,
} from '@hakobicho/domain/contract/team/inquiries';
import type { BusinessContext } from '../../core/context';
import { AppError, requireFound } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import { inquiryRepository } from '../../repositories/inquiries';
import type { ListQuery } from '../../repositories/records';
import { assertOwnRecord, restrictToOwnRecords } from '../driverAccess';
import { notifyInquiryClosed, notifyInquiryMessage } from './inquiryNotifications';

function createMessage({ user, now }: BusinessContext, id: string, body: string): InquiryMessage {
  return { id, userId: user.id, body, sentAt: now().toISOString() };
}

export function listInquiries(context: BusinessContext, query: ListQuery): Promise<Page<InquirySummary>> {
  return inquiryRepository.list(context, restrictToOwnRecords(context, query));
}

export async function getInquiry(context: BusinessContext, id: string): Promise<Inquiry> {
  const inquiry = await inquiryRepository.get(context, id);
  assertOwnRecord(context, inquiry);
  return inquiry;
}

/** Opens an inquiry from the caller and notifies the admins. Joins an open `withBusinessLock`. */
export function openInquiry(
  outerContext: BusinessContext,
  { id = randomUUID(), subject, body }: InquiryInput & { id?: string },
): Promise<Inquiry> {
  return withBusinessLock(outerContext, async (context) => {
    if (await inquiryRepository.find(context, id)) return getInquiry(context, id);
    const message = createMessage(context, id, body || subject);
    const inquiry = await inquiryRepository.insert(context, {
      id,
      driverUserId: context.user.id,
      subject,
      messages: [message],
      lastMessage: message,
      lastMessageAt: message.sentAt,
    });
    await notifyInquiryMessage(context, inquiry);
    return inquiry;
  });
}

export function addInquiryMessage(
  outerContext: BusinessContext,
  inquiryId: string,
  { id = randomUUID(), body }: { id?: string; body: string },
): Promise<Inquiry> {
  return withBusinessLock(outerContext, async (context) => {
    const before = await getInquiry(context, inquiryId);
    if (before.messages.some((message) => message.id === id)) return before;
    if (before.messages.length >= MAX_INQUIRY_MESSAGES)
      throw new AppError('inquiry_full', `An inquiry holds at most ${MAX_INQUIRY_MESSAGES} messages`);
    const message = createMessage(context, id, body);
    const inquiry = await inquiryRepository.update(context, inquiryId, {
      status: 'open',
      messages: [...before.messages, message],
      lastMessage: message,
      lastMessageAt: message.sentAt,
    });
    await notifyInquiryMessage(context, inquiry);
    return inquiry;
  });
}

export function closeInquiry(outerContext: BusinessContext, id: string): Promise<Inquiry> {
  return withBusinessLock(outerContext, async (context) => {
    const before = await getInquiry(context, id);
    if (before.status === 'closed') return before;
    const inquiry = await inquiryRepository.update(context, id, { status: 'closed' });
    await notifyInquiryClosed(context, inquiry);
    return inquiry;
  });
}

export function removeInquiry(outerContext: BusinessContext, id: string): Promise<void> {
  return withBusinessLock(outerContext, async (context) => {
    const inquiry = requireFound(await inquiryRepository.find(context, id));
    assertOwnRecord(context, inquiry);
    if (inquiry.driverUserId !== context.user.id)
      throw new AppError('forbidden', `Only the user who opened inquiry ${id} can delete it`);
    if (!inquiry.deletedAt) await inquiryRepository.softDelete(context, id, context.now());
  });
}
