import { z } from 'zod';
import { calculateTotals } from '../../invoicing/totals';
import { MAX_YEN } from '../../money';
import { allowBlank, day, id, optionalText, reportOnField, text } from '../fields';
import { overlap } from '../incomes';
import { invoiceLine, lineInput, MAX_INVOICE_LINES } from '../invoices';
import { defineRecordRoutes, pageQuery, reasonQuery } from '../records';
import { fileReply } from '../route';
import { BANK_FEE_PATTERN, deduction, deductionsInput } from './deductions';

export const STATEMENT_STATUSES = ['draft', 'sent'] as const;
export const STATEMENT_FILTERS = ['draft', 'unpaid', 'paid', 'void'] as const;
export type StatementFilter = (typeof STATEMENT_FILTERS)[number];

const payLineInput = lineInput.refine(
  ({ description, unitPrice }) => unitPrice >= 0 || !BANK_FEE_PATTERN.test(description),
  reportOnField('description', 'deduction_is_bank_fee'),
);

export const statementInput = z
  .object({
    driverUserId: id,
    periodStart: day,
    periodEnd: day,
    /** Left out, it is today. */
    issueDate: allowBlank(day),
    /** Left out, it follows the driver's terms. */
    dueDate: allowBlank(day),
    /** Priced before tax. A line without days covers the period, and tax rate 0 marks tolls. */
    lines: z.array(payLineInput).min(1).max(MAX_INVOICE_LINES),
    deductions: deductionsInput.default([]),
    notes: optionalText(1000),
  })
  .refine(
    ({ periodStart, periodEnd }) => periodStart <= periodEnd,
    reportOnField('periodEnd', 'before_start'),
  )
  .refine(
    ({ periodStart, dueDate }) => !dueDate || periodStart <= dueDate,
    reportOnField('dueDate', 'before_start'),
  )
  .refine(
    ({ lines }) => calculateTotals({ lines, taxIncluded: false }).rates.every(({ gross }) => gross >= 0),
    reportOnField('lines', 'total_negative'),
  )
  .refine(
    ({ lines }) => calculateTotals({ lines, taxIncluded: false }).total <= MAX_YEN,
    reportOnField('lines', 'total_too_large'),
  );
export type StatementInput = z.output<typeof statementInput>;

export const statement = z.object({
  id: z.string(),
  driverUserId: z.string(),
  driverName: z.string(),
  /** As printed. Null on a draft. */
  driverRegNo: z.string().nullable(),
  number: z.string().nullable(),
  status: z.enum(STATEMENT_STATUSES),
  periodStart: z.string(),
  periodEnd: z.string(),
  issueDate: z.string(),
  dueDate: z.string(),
  lines: z.array(invoiceLine),
  deductions: z.array(deduction),
  /** The amount to transfer. */
  total: z.number(),
  notes: z.string(),
  sentAt: z.string().nullable(),
  confirmedAt: z.string().nullable(),
  questionedAt: z.string().nullable(),
  inquiryId: z.string().nullable(),
  /** The transfer date of the last 全銀 file that contained it. */
  transferDate: z.string().nullable(),
  paidDate: z.string().nullable(),
  voidedAt: z.string().nullable(),
  /** The number of the void statement that this one corrects. */
  replacedNumber: z.string().nullable(),
  replacementId: z.string().nullable(),
});
export type Statement = z.output<typeof statement>;

const booking = z.object({
  /** The driver's own business whose books hold the statement. */
  bookedBusinessId: z.string().nullable(),
  /** Every business of which the driver is the admin. */
  businesses: z.array(z.object({ id: z.string(), name: z.string(), overlaps: z.array(overlap) })),
});
export type Booking = z.output<typeof booking>;

const routes = defineRecordRoutes({
  path: '/payment-statements',
  read: 'member',
  write: 'admin',
  input: statementInput,
  record: statement,
  listQuery: pageQuery.extend({ driverUserId: id.optional(), filter: z.enum(STATEMENT_FILTERS).optional() }),
});

const itemPath = routes.get.path;
const adminAction = { method: 'POST', access: 'admin', reply: statement } as const;
// A driver's last statement usually arrives after their removal, and silence would count as confirmation.
const driverAction = { method: 'POST', access: 'member', formerMembers: true, reply: statement } as const;
const bookingRoute = {
  path: `${itemPath}/booking`,
  access: 'member',
  formerMembers: true,
  reply: booking,
} as const;

export const statementRoutes = {
  ...routes,
  list: { ...routes.list, formerMembers: true },
  get: { ...routes.get, formerMembers: true },
  pdf: { method: 'GET', path: `${itemPath}/pdf`, access: 'member', formerMembers: true, reply: fileReply },
  send: { ...adminAction, path: `${itemPath}/send` },
  void: { ...adminAction, path: `${itemPath}/void`, query: reasonQuery },
  /** Voids the statement and returns a draft copy, which takes over its work records. */
  reissue: { ...adminAction, path: `${itemPath}/reissue`, query: reasonQuery },
  reversePayment: { ...adminAction, path: `${itemPath}/reverse-payment`, query: reasonQuery },
  confirm: { ...driverAction, path: `${itemPath}/confirm` },
  question: { ...driverAction, path: `${itemPath}/question`, body: z.object({ message: text(2000) }) },
  booking: { ...bookingRoute, method: 'GET' },
  book: { ...bookingRoute, method: 'POST', body: z.object({ targetBusinessId: id }) },
} as const;
