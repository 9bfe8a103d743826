import { z } from 'zod';
import { id, month } from '../fields';
import { BUSINESS_PATH } from '../route';

export const MAX_ISSUED_DOCUMENTS = 200;

const documentType = z.enum(['invoice', 'income', 'statement']);
export type DocumentType = z.output<typeof documentType>;

const warning = z.enum([
  'late_work',
  'overlap',
  'zero_rate',
  'due_date_late',
  'negative_transfer',
  'incomplete',
]);
export type ClosingWarning = z.output<typeof warning>;

/** One client's unbilled work, or one driver's unpaid work. */
const openWork = z.object({
  /** The id of the client or the driver. */
  partyId: z.string(),
  name: z.string(),
  documentType,
  period: z.object({ from: z.string(), to: z.string() }),
  /** False before the closing day. */
  isClosed: z.boolean(),
  recordCount: z.number(),
  /** With tax and tolls, before deductions. */
  total: z.number(),
  warnings: z.array(warning),
});
export type OpenWork = z.output<typeof openWork>;

const draft = z.object({
  id: z.string(),
  documentType,
  name: z.string(),
  period: openWork.shape.period,
  total: z.number(),
  /** False while a problem prevents issuing it. */
  isReady: z.boolean(),
  /** An invoice whose client has an e-mail address. */
  isMailable: z.boolean(),
  warnings: z.array(warning),
});
export type ClosingDraft = z.output<typeof draft>;

const driverDay = z.object({ driverUserId: z.string(), date: z.string() });
export type DriverDay = z.output<typeof driverDay>;

const overview = z.object({
  month: z.string(),
  hasAssignments: z.boolean(),
  clients: z.array(openWork),
  drivers: z.array(openWork),
  shiftsWithoutWork: z.array(driverDay),
  /** Days on which a driver has several unbilled records of one assignment. */
  repeatedWork: z.array(driverDay),
  /** Days with a record that names no assignment, and so has no price. */
  unassignedWork: z.array(driverDay),
  drafts: z.array(draft),
});
export type ClosingOverview = z.output<typeof overview>;

const draftInput = z.object({
  month,
  /** Ids of clients and drivers. Left out, it is all whose period has closed. */
  partyIds: z.array(id).max(1000).optional(),
  /** Dates each document on its closing day instead of today. */
  isDatedAtClosing: z.boolean().default(false),
});
export type DraftInput = z.output<typeof draftInput>;

const issueInput = z.object({
  documents: z.array(z.object({ documentType, id })).min(1).max(MAX_ISSUED_DOCUMENTS),
  /** Also mails each invoice whose client has an e-mail address. */
  shouldMail: z.boolean().default(false),
});
export type IssueInput = z.output<typeof issueInput>;

const issueResult = z.object({
  /** Invoices that were issued but whose mail failed. */
  failedMails: z.array(z.object({ id: z.string(), clientName: z.string() })),
});
export type IssueResult = z.output<typeof issueResult>;

const path = `${BUSINESS_PATH}/month-end` as const;

export const closingRoutes = {
  overview: {
    method: 'GET',
    path,
    access: 'admin',
    /** Left out, `month` is the previous one while that has work or drafts left, and else the current one. */
    query: z.object({ month: month.optional() }),
    reply: overview,
  },
  draft: { method: 'POST', path: `${path}/drafts`, access: 'admin', body: draftInput, reply: overview },
  issue: { method: 'POST', path: `${path}/issue`, access: 'admin', body: issueInput, reply: issueResult },
} as const;
