import { z } from 'zod';
import { HONORIFICS } from '../invoicing/honorific';
import { MONTH_END, DEFAULT_TERMS } from '../invoicing/terms';
import { allowBlank, email, queryBoolean, optionalText, text, wholeNumber } from './fields';
import { pageQuery, defineRecordRoutes } from './records';

/** A `notice` client pays by its own 支払通知書 and receives no invoice. */
export const BILLING_METHODS = ['invoice', 'notice'] as const;

export const termsInput = z.object({
  closingDay: wholeNumber(1, MONTH_END).default(DEFAULT_TERMS.closingDay),
  paymentMonths: wholeNumber(0, 3).default(DEFAULT_TERMS.paymentMonths),
  paymentDay: wholeNumber(1, MONTH_END).default(DEFAULT_TERMS.paymentDay),
});

const clientInput = z.object({
  name: text(100),
  honorific: z.enum(HONORIFICS).default('onchu'),
  address: optionalText(200),
  email: allowBlank(email),
  billingMethod: z.enum(BILLING_METHODS).default('invoice'),
  ...termsInput.shape,
});

const client = z.object({
  id: z.string(),
  name: z.string(),
  honorific: z.enum(HONORIFICS),
  address: z.string(),
  email: z.string().nullable(),
  billingMethod: z.enum(BILLING_METHODS),
  closingDay: z.number(),
  paymentMonths: z.number(),
  paymentDay: z.number(),
  archivedAt: z.string().nullable(),
});
export type Client = z.output<typeof client>;

const routes = defineRecordRoutes({
  path: '/clients',
  read: 'admin',
  write: 'admin',
  input: clientInput,
  record: client,
  listQuery: pageQuery.extend({ search: optionalText(100), archived: queryBoolean.default(false) }),
});

export const clientRoutes = {
  ...routes,
  restore: { method: 'POST', path: `${routes.get.path}/restore`, access: 'admin', reply: client },
} as const;
