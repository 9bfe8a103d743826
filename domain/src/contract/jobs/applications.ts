import { z } from 'zod';
import { pageQuery, pageSchema } from '../records';
import { BUSINESS_PATH } from '../route';
import { advert, jobRoutes } from './jobs';

export const APPLICATION_STATUSES = ['pending', 'accepted', 'rejected'] as const;

export const application = z.object({
  id: z.string(),
  jobId: z.string(),
  applicantBusinessId: z.string(),
  applicantName: z.string(),
  message: z.string(),
  status: z.enum(APPLICATION_STATUSES),
  withdrawnAt: z.string().nullable(),
  createdAt: z.string(),
});
export type Application = z.output<typeof application>;

export function getApplicationState({
  status,
  withdrawnAt,
}: Application): Application['status'] | 'withdrawn' {
  return withdrawnAt ? 'withdrawn' : status;
}

const sentApplication = application.extend({ job: advert });
export type SentApplication = z.output<typeof sentApplication>;

const RECEIVED_PATH = `${jobRoutes.get.path}/applications` as const;
const list = { method: 'GET', access: 'admin', query: pageQuery } as const;
const decision = { method: 'POST', access: 'admin', reply: application } as const;

export const applicationRoutes = {
  listSent: { ...list, path: `${BUSINESS_PATH}/applications`, reply: pageSchema(sentApplication) },
  listReceived: { ...list, path: RECEIVED_PATH, reply: pageSchema(application) },
  accept: { ...decision, path: `${RECEIVED_PATH}/:applicationId/accept` },
  reject: { ...decision, path: `${RECEIVED_PATH}/:applicationId/reject` },
} as const;
