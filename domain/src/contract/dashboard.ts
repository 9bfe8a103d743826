import { z } from 'zod';
import { month } from './fields';
import { BUSINESS_PATH } from './route';

const figures = z.object({
  /** Invoice totals plus `otherIncome`. */
  sales: z.number(),
  /** The part of sales that has no invoice. */
  otherIncome: z.number(),
  /** The part of sales that is 立替金 on invoices. */
  passThrough: z.number(),
  expenses: z.number(),
  profit: z.number(),
});
export type Figures = z.output<typeof figures>;

const monthFigures = figures.extend({ month: z.string() });
const dashboard = monthFigures.extend({ months: z.array(monthFigures) });
export type Dashboard = z.output<typeof dashboard>;

const firstSteps = z.object({
  issuer: z.boolean(),
  vehicle: z.boolean(),
  client: z.boolean(),
  rollCall: z.boolean(),
});
export type FirstSteps = z.output<typeof firstSteps>;

const receivables = z.object({ count: z.number(), amount: z.number(), overdueCount: z.number() });
export type Receivables = z.output<typeof receivables>;

const read = { method: 'GET', access: 'admin' } as const;

export const dashboardRoutes = {
  get: {
    ...read,
    path: `${BUSINESS_PATH}/dashboard`,
    query: z.object({ month: month.optional() }),
    reply: dashboard,
  },
  firstSteps: { ...read, path: `${BUSINESS_PATH}/first-steps`, reply: firstSteps },
  receivables: { ...read, path: `${BUSINESS_PATH}/receivables`, reply: receivables },
} as const;
