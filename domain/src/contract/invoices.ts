import { z } from 'zod';
import { HONORIFICS } from '../invoicing/honorific';
import { INVOICE_FILTERS, INVOICE_STATUSES } from '../invoicing/status';
import { calculateTotals } from '../invoicing/totals';
import { MAX_YEN, calculatePrice, STANDARD_RATE } from '../money';
import { defaultNumber } from './defaultNumber';
import {
  allowBlank,
  day,
  decimal,
  email,
  id,
  optionalText,
  reportOnField,
  signedYen,
  taxRate,
  text,
  wholeNumber,
  yen,
} from './fields';
import { pageSchema, pageQuery, reasonQuery, defineRecordRoutes, withOptionalId } from './records';
import { BUSINESS_PATH, fileReply } from './route';

export const MAX_INVOICE_LINES = 500;

const honorific = z.enum(HONORIFICS);

export const pricedLineInput = z.object({
  qty: decimal(0.001, 9_999_999, 3),
  /** Negative for a discount. */
  unitPrice: signedYen,
  /** 0 marks an untaxed pass-through (立替金). */
  taxRate: taxRate.default(STANDARD_RATE),
});

export const lineInput = pricedLineInput
  .extend({ description: text(200), workFrom: allowBlank(day), workTo: allowBlank(day) })
  .refine(
    ({ workFrom, workTo }) => !workFrom || !workTo || workFrom <= workTo,
    reportOnField('workTo', 'before_start'),
  )
  .refine(
    (line) => Math.abs(calculatePrice(line.qty, line.unitPrice)) <= MAX_YEN,
    reportOnField('unitPrice', 'total_too_large'),
  );

export const invoiceInput = z
  .object({
    clientId: allowBlank(id),
    /** Left out, it is the client's. */
    honorific: honorific.optional(),
    issueDate: day,
    dueDate: day,
    taxIncluded: z.boolean().default(false),
    lines: z.array(lineInput).max(MAX_INVOICE_LINES).default([]),
    notes: optionalText(1000),
  })
  .refine(({ issueDate, dueDate }) => issueDate <= dueDate, reportOnField('dueDate', 'before_issue'))
  .refine(
    (draft) => calculateTotals(draft).rates.every(({ gross }) => gross >= 0),
    reportOnField('lines', 'total_negative'),
  )
  .refine((draft) => calculateTotals(draft).total <= MAX_YEN, reportOnField('lines', 'total_too_large'));
export type InvoiceInput = z.output<typeof invoiceInput>;

export const invoiceLine = z.object({
  description: z.string(),
  qty: z.number(),
  unitPrice: z.number(),
  taxRate,
  workFrom: z.string(),
  workTo: z.string(),
});
export type InvoiceLine = z.output<typeof invoiceLine>;

const paymentInput = z
  .object({
    amount: yen,
    /** A bank fee that the client took off, settled with the payment. */
    fee: defaultNumber(yen, 0),
    /** Left out, it is today. */
    date: day.optional(),
  })
  .refine(({ amount, fee }) => amount + fee > 0, reportOnField('amount', 'too_small:1'));
export type PaymentInput = z.output<typeof paymentInput>;

const payment = z.object({
  id: z.string(),
  date: z.string(),
  amount: z.number(),
  fee: z.number(),
  reversedAt: z.string().nullable(),
  receiptHonorific: honorific.nullable(),
});
export type Payment = z.output<typeof payment>;

const summary = z.object({
  id: z.string(),
  clientId: z.string().nullable(),
  clientName: z.string(),
  number: z.string().nullable(),
  status: z.enum(INVOICE_STATUSES),
  issueDate: z.string(),
  dueDate: z.string(),
  total: z.number(),
  paidAmount: z.number(),
});
export type InvoiceSummary = z.output<typeof summary>;
export const INVOICE_SUMMARY_FIELDS = summary.keyof().options;

const invoice = summary.extend({
  honorific,
  taxIncluded: z.boolean(),
  lines: z.array(invoiceLine),
  notes: z.string(),
  subtotal: z.number(),
  taxByRate: z.record(z.string(), z.number()),
  pdfPath: z.string().nullable(),
  mailedAt: z.string().nullable(),
  payments: z.array(payment),
});
export type Invoice = z.output<typeof invoice>;

const mailInput = z.object({ to: email.optional(), message: optionalText(2000) });
export type InvoiceMailInput = z.output<typeof mailInput>;

const numbering = z.object({ year: wholeNumber(2000, 2100), nextNumber: wholeNumber(1, 999_999) });
export type InvoiceNumbering = z.output<typeof numbering>;

const routes = defineRecordRoutes({
  path: '/invoices',
  read: 'admin',
  write: 'admin',
  input: invoiceInput,
  record: invoice,
  listQuery: pageQuery.extend({
    status: z.enum(INVOICE_FILTERS).optional(),
    clientId: id.optional(),
    search: optionalText(100),
  }),
});

const itemPath = routes.get.path;
const action = { method: 'POST', access: 'admin', reply: invoice } as const;
const numberingRoute = {
  path: `${BUSINESS_PATH}/invoice-numbering`,
  access: 'admin',
  reply: numbering,
} as const;

export const invoiceRoutes = {
  ...routes,
  list: { ...routes.list, reply: pageSchema(summary) },
  issue: { ...action, path: `${itemPath}/issue` },
  void: { ...action, path: `${itemPath}/void`, query: reasonQuery },
  pdf: { method: 'GET', path: `${itemPath}/pdf`, access: 'admin', reply: fileReply },
  mail: { ...action, path: `${itemPath}/mail`, body: withOptionalId(mailInput) },
  recordPayment: { ...action, path: `${itemPath}/payments`, body: withOptionalId(paymentInput) },
  reversePayment: { ...action, path: `${itemPath}/payments/:paymentId/reverse`, query: reasonQuery },
  paymentReceipt: {
    ...action,
    path: `${itemPath}/payments/:paymentId/receipt`,
    body: z.object({ honorific: honorific.optional() }),
    reply: fileReply,
  },
  numbering: { ...numberingRoute, method: 'GET', query: numbering.pick({ year: true }) },
  setNumbering: { ...numberingRoute, method: 'PUT', body: numbering },
} as const;
