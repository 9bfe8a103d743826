import { z } from 'zod';
import { WORK_UNITS } from '../../monthEnd/rates';
import { defaultNumber } from '../defaultNumber';
import { allowBlank, day, id, optionalText, queryBoolean, reportOnField, text, wholeNumber } from '../fields';
import { defineRecordRoutes, pageQuery } from '../records';

export const MAX_RATES = 50;

const unitPrice = wholeNumber(0, 999_999);
const rateInput = z.object({
  from: allowBlank(day),
  billRate: unitPrice,
  payRate: defaultNumber(unitPrice, 0),
});

export const assignmentInput = z
  .object({
    name: text(100),
    clientId: id,
    unit: z.enum(WORK_UNITS),
    rates: z.array(rateInput).min(1).max(MAX_RATES),
  })
  .refine(
    ({ rates }) => new Set(rates.map(({ from }) => from)).size === rates.length,
    reportOnField('rates', 'rate_date_repeated'),
  );
export type AssignmentInput = z.output<typeof assignmentInput>;

const assignment = z.object({
  id: z.string(),
  name: z.string(),
  clientId: z.string(),
  unit: z.enum(WORK_UNITS),
  rates: z.array(z.object({ from: z.string().nullable(), billRate: z.number(), payRate: z.number() })),
  archivedAt: z.string().nullable(),
});
export type Assignment = z.output<typeof assignment>;

const routes = defineRecordRoutes({
  path: '/assignments',
  read: 'admin',
  write: 'admin',
  input: assignmentInput,
  record: assignment,
  listQuery: pageQuery.extend({ search: optionalText(100), archived: queryBoolean.default(false) }),
});

export const assignmentRoutes = {
  ...routes,
  restore: { method: 'POST', path: `${routes.get.path}/restore`, access: 'admin', reply: assignment },
} as const;
