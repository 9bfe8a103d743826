import { z } from 'zod';
import { id, optionalText } from '../fields';
import { pageQuery, pageSchema } from '../records';
import { BUSINESS_PATH, noReply } from '../route';
import { boardRoutes } from './board';

export const REPORT_REASONS = ['misleading', 'illegal', 'abusive', 'spam', 'other'] as const;

export const reportInput = z.object({ reason: z.enum(REPORT_REASONS), details: optionalText(1000) });
export type ReportInput = z.output<typeof reportInput>;

/** Blocks the poster of `jobId`, or with `applicationId` an applicant to one's own job. */
const blockInput = z.object({ jobId: id, applicationId: id.optional() });
export type BlockInput = z.output<typeof blockInput>;

const block = z.object({ id: z.string(), blockedName: z.string(), createdAt: z.string() });

const BLOCKS_PATH = `${BUSINESS_PATH}/blocks`;

export const moderationRoutes = {
  report: {
    method: 'POST',
    path: `${boardRoutes.get.path}/report`,
    access: 'admin',
    body: reportInput,
    reply: noReply,
  },
  listBlocks: {
    method: 'GET',
    path: BLOCKS_PATH,
    access: 'admin',
    query: pageQuery,
    reply: pageSchema(block),
  },
  block: { method: 'POST', path: BLOCKS_PATH, access: 'admin', body: blockInput, reply: noReply },
  unblock: { method: 'DELETE', path: `${BLOCKS_PATH}/:id`, access: 'admin', reply: noReply },
} as const;
