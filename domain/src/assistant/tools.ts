import { z } from 'zod';
import { METRICS } from '../contract/assistant/blocks';
import { day, taxRate, text } from '../contract/fields';
import { EXPENSE_CATEGORIES } from '../expenses/categories';

export const DIMENSIONS = ['client', 'category', 'driver', 'vehicle'] as const;
export type Dimension = (typeof DIMENSIONS)[number];

const INTERVALS = ['day', 'month', 'year'] as const;
export type Interval = (typeof INTERVALS)[number];

export const EXPORT_RECORDS = [
  'expenses',
  'invoices',
  'sales',
  'summary',
  'roll_calls',
  'inspections',
  'trips',
  'work_records',
] as const;
export type ExportRecords = (typeof EXPORT_RECORDS)[number];

export const NOTICE_KINDS = [
  'payment_reminder',
  'price_change',
  'closure',
  'bank_change',
  'address_change',
  'thanks',
  'apology',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

const name = text(400).optional().describe('The name as the user wrote it');
const category = z.enum(EXPENSE_CATEGORIES).optional();
const amount = z.number().optional().describe('Yen, as stated by the user');
const period = { from: day, to: day };
const filters = z.object({ client: name, driver: name, vehicle: name, category });
export type Filters = z.output<typeof filters>;

const query = z.object({
  unsupportedCondition: text(500)
    .optional()
    .describe('Words of the request that narrow or change the result but fit no other argument'),
  ignoredWord: text(500)
    .optional()
    .describe('A word that may or may not be a condition. The answer says that it was not applied'),
});
const figureQuery = query.extend({ ...filters.shape, metric: z.enum(METRICS), ...period });
const recordDate = day
  .optional()
  .describe('Today unless stated. Omit it when only a week or a month is stated');
const draft = z.object({
  isRevision: z.boolean().optional().describe('True when this completes or corrects the previous draft'),
});
const statedLine = z.object({
  description: text(200),
  qty: z.number(),
  unitPrice: z.number(),
  taxRate: taxRate.optional().describe('0 is an untaxed pass-through'),
});
export type StatedLine = z.output<typeof statedLine>;

/** The arguments of each tool. Both interpreters produce these, and neither computes or writes anything. */
export const TOOL_SCHEMAS = {
  total: figureQuery.describe('One figure for a period'),
  trend: figureQuery
    .extend({ interval: z.enum(INTERVALS).optional() })
    .describe('A chart of a figure over time'),
  breakdown: figureQuery
    .extend({
      by: z.enum(DIMENSIONS),
      groups: z
        .array(text(400))
        .min(1)
        .optional()
        .describe('Only these names or categories, when the user lists several'),
    })
    .describe('A figure split and ranked by a dimension'),
  compare: figureQuery
    .extend({ againstFrom: day, againstTo: day })
    .describe('A figure for a period against an earlier period'),
  unpaid: query
    .extend({
      client: name,
      isOverdueOnly: z.boolean().optional(),
      from: day.optional().describe('Only when the user states a period'),
      to: day.optional(),
      isByDueDate: z.boolean().optional().describe('The period is of the due date, not of the issue date'),
    })
    .describe('Issued invoices that are not fully paid'),
  missing_roll_calls: query.extend({ ...period, driver: name }).describe('Roll-calls that were not recorded'),
  export: query
    .extend({
      ...filters.shape,
      records: z.enum(EXPORT_RECORDS).optional(),
      format: z.enum(['csv', 'pdf']),
      ...period,
    })
    .describe('A CSV or PDF file of records'),
  add_expense: draft
    .extend({
      amount,
      category,
      date: recordDate,
      vendor: text(100).optional(),
      note: text(100).optional(),
      vehicle: name,
      isAsset: z.boolean().optional(),
    })
    .describe('Proposes one expense'),
  draft_invoice: draft
    .extend({
      client: name,
      lines: z.array(statedLine).max(50).optional(),
      isFromWork: z.boolean().optional().describe("Bills the client's unbilled work instead of stated lines"),
      taxIncluded: z.boolean().optional(),
      issueDate: day.optional(),
      dueDate: day.optional(),
      from: day.optional().describe('The first day of the work'),
      to: day.optional(),
    })
    .describe('Proposes a draft invoice'),
  record_payment: draft
    .extend({
      client: name,
      invoiceNumber: text(20).optional(),
      amount,
      isFullAmount: z.boolean().optional(),
      fee: amount,
      date: recordDate,
    })
    .describe('Proposes recording money received from a client'),
  draft_notice: draft
    .extend({
      kind: z.enum(NOTICE_KINDS).optional(),
      client: name,
      from: day.optional().describe('The first day of a closure, or the day a change takes effect'),
      to: day.optional(),
      detail: text(200).optional().describe('The new price or rate, in Japanese'),
    })
    .describe('Drafts a business letter to clients'),
  help: z
    .object({ reason: z.enum(['greeting', 'agreed', 'declined', 'unsupported', 'invalid_date', 'unknown']) })
    .describe('Anything else. Editing and deleting are unsupported; a request not to act is declined'),
};

type Intent = keyof typeof TOOL_SCHEMAS;
export type ToolCall<Name extends Intent = Intent> = {
  [Key in Name]: { intent: Key } & z.output<(typeof TOOL_SCHEMAS)[Key]>;
}[Name];

export type FigureCall = ToolCall<'total' | 'trend' | 'breakdown' | 'compare'>;
export type QueryCall = FigureCall | ToolCall<'unpaid' | 'missing_roll_calls' | 'export'>;
export type DraftCall = ToolCall<'add_expense' | 'draft_invoice' | 'record_payment' | 'draft_notice'>;

export function isFigureCall(call: ToolCall | undefined): call is FigureCall {
  return call !== undefined && 'metric' in call;
}

export function isQueryCall(call: ToolCall | undefined): call is QueryCall {
  return call !== undefined && 'unsupportedCondition' in TOOL_SCHEMAS[call.intent].shape;
}

export function isDraftCall(call: ToolCall | undefined): call is DraftCall {
  return call !== undefined && 'isRevision' in TOOL_SCHEMAS[call.intent].shape;
}

/** Undefined for an unknown `intent`, invalid `input`, or a period that ends before it starts. */
export function parseToolCall(intent: string, input: unknown): ToolCall | undefined {
  if (!Object.hasOwn(TOOL_SCHEMAS, intent)) return undefined;
  const { data } = TOOL_SCHEMAS[intent as Intent].safeParse(input);
  if (!data) return undefined;
  const call = { ...data, intent } as ToolCall;
  if ('from' in call && call.from && call.to && call.from > call.to) return undefined;
  return call.intent === 'compare' && call.againstFrom > call.againstTo ? undefined : call;
}
