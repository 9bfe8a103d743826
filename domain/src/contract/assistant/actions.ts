import { z } from 'zod';
import { EXPENSE_CATEGORIES } from '../../expenses/categories';
import { invoiceRoutes } from '../invoices';
import { BUSINESS_PATH } from '../route';

export const ACTION_STATUSES = ['proposed', 'confirmed', 'cancelled', 'failed'] as const;

const invoicePayload = invoiceRoutes.get.reply
  .pick({
    clientId: true,
    clientName: true,
    honorific: true,
    issueDate: true,
    dueDate: true,
    taxIncluded: true,
    lines: true,
    notes: true,
  })
  .extend({
    /** Set when the lines are the client's unbilled work up to this day. */
    workThrough: z.string().nullable(),
  });

const expensePayload = z.object({
  date: z.string().nullable(),
  vendor: z.string(),
  amount: z.number().nullable(),
  tax: z.number().nullable(),
  category: z.enum(EXPENSE_CATEGORIES).nullable(),
  vehicleId: z.string().nullable(),
  vehicleName: z.string().nullable(),
  isAsset: z.boolean(),
  note: z.string(),
});

const paymentPayload = z.object({
  clientName: z.string().nullable(),
  invoice: z.object({ id: z.string(), number: z.string(), amountDue: z.number() }).nullable(),
  amount: z.number().nullable(),
  fee: z.number(),
  date: z.string().nullable(),
});

const noticePayload = z.object({
  clientId: z.string(),
  to: z.string(),
  subject: z.string(),
  body: z.string(),
  /** For a payment reminder, the client's unpaid balance when it was drafted. */
  unpaidBalance: z.number().nullable(),
});

/** A payload is exactly what Confirm saves or sends. A null field is still missing. */
const proposal = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('draft_invoice'), payload: invoicePayload }),
  z.object({ kind: z.literal('add_expense'), payload: expensePayload }),
  z.object({ kind: z.literal('record_payment'), payload: paymentPayload }),
  z.object({ kind: z.literal('draft_notice'), payload: noticePayload }),
]);
export type Proposal = z.output<typeof proposal>;
export type Payload<Kind extends Proposal['kind']> = Extract<Proposal, { kind: Kind }>['payload'];

export const pendingAction = proposal.and(
  z.object({
    id: z.string(),
    messageId: z.string(),
    status: z.enum(ACTION_STATUSES),
    /** An incomplete action can be cancelled but not confirmed. */
    isComplete: z.boolean(),
    /** The error code that made the action fail. */
    failureCode: z.string().nullable(),
    /** Once confirmed: the invoice, the expense, or the client that was mailed. */
    recordId: z.string().nullable(),
  }),
);
export type PendingAction = z.output<typeof pendingAction>;

const ACTION_PATH = `${BUSINESS_PATH}/pending-actions/:id` as const;
const action = { access: 'admin', reply: pendingAction } as const;

export const pendingActionRoutes = {
  get: { ...action, method: 'GET', path: ACTION_PATH },
  confirm: { ...action, method: 'POST', path: `${ACTION_PATH}/confirm`, feature: 'assistant_writes' },
  cancel: { ...action, method: 'POST', path: `${ACTION_PATH}/cancel` },
} as const;
