import { z } from 'zod';
import { allowBlank, day, id, reportOnField, wholeNumber } from '../fields';
import { withOptionalId } from '../records';
import { BUSINESS_PATH, fileReply } from '../route';

export const DUTY_RECORD_TYPES = ['roll_call', 'inspection', 'trip'] as const;
export type DutyRecordType = (typeof DUTY_RECORD_TYPES)[number];

export const isDutyRecordType = (type: unknown): type is DutyRecordType =>
  DUTY_RECORD_TYPES.some((name) => name === type);

/** Only an admin can export the types after `DUTY_RECORD_TYPES`. */
export const AUDIT_TYPES = [...DUTY_RECORD_TYPES, 'safety_manager', 'driver_register', 'accident'] as const;
export type AuditType = (typeof AUDIT_TYPES)[number];

export const auditRequest = z
  .object({
    type: z.enum(AUDIT_TYPES),
    from: day,
    to: day,
    format: z.enum(['pdf', 'csv']).default('pdf'),
    /** Applies to `DUTY_RECORD_TYPES`. A driver always gets only their own records. */
    driverUserId: allowBlank(id),
  })
  .refine(({ from, to }) => to >= from, reportOnField('to', 'before_start'));
export type AuditRequest = z.output<typeof auditRequest>;

export const AUDIT_JOB_STATUSES = ['running', 'done', 'failed'] as const;

const auditJob = z.object({
  id: z.string(),
  status: z.enum(AUDIT_JOB_STATUSES),
  /** Between 0 and 1. */
  progress: z.number(),
  recordCount: z.number(),
  /** The finished file can be fetched in this many chunks. */
  chunkCount: z.number(),
});
export type AuditJob = z.output<typeof auditJob>;

const access = { access: 'member', formerMembers: true } as const;
const JOBS_PATH = `${BUSINESS_PATH}/audit-export-jobs` as const;

export const auditExportRoutes = {
  download: {
    ...access,
    method: 'GET',
    path: `${BUSINESS_PATH}/audit-export`,
    query: auditRequest,
    reply: fileReply,
  },
  /** The same file built in the background, for clients with a short request timeout. */
  startJob: {
    ...access,
    method: 'POST',
    path: JOBS_PATH,
    body: withOptionalId(auditRequest),
    reply: auditJob,
  },
  getJob: { ...access, method: 'GET', path: `${JOBS_PATH}/:id`, reply: auditJob },
  getJobFile: {
    ...access,
    method: 'GET',
    path: `${JOBS_PATH}/:id/file`,
    query: z.object({ chunkIndex: wholeNumber(0, 10_000).optional() }),
    reply: fileReply,
  },
} as const;
