import { z } from 'zod';
import { day, reportOnField } from '../fields';
import { BUSINESS_PATH } from '../route';

/** All before tax, without tolls. */
const figures = z.object({
  sales: z.number(),
  pay: z.number(),
  /** Royalty and lease charged to drivers. */
  charges: z.number(),
  margin: z.number(),
  /** The parts of `sales` and `pay` that come from work on no issued or sent document yet. */
  pendingSales: z.number(),
  pendingPay: z.number(),
});
export type MarginFigures = z.output<typeof figures>;

/** `id` is null for amounts that no work record ties to a client or a driver. */
const row = figures.extend({ id: z.string().nullable(), name: z.string() });
export type MarginRow = z.output<typeof row>;

const report = z.object({ total: figures, clients: z.array(row), drivers: z.array(row) });
export type MarginReport = z.output<typeof report>;

export const marginReportRoutes = {
  get: {
    method: 'GET',
    path: `${BUSINESS_PATH}/margin-report`,
    access: 'admin',
    query: z
      .object({ from: day, to: day })
      .refine(({ from, to }) => from <= to, reportOnField('to', 'before_start')),
    reply: report,
  },
} as const;
