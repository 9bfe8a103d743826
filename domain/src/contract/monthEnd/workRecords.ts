import { z } from 'zod';
import { WORK_UNITS } from '../../monthEnd/rates';
import { allowBlank, day, decimal, id, optionalText, queryBoolean, wholeNumber } from '../fields';
import { defaultNumber } from '../defaultNumber';
import { defineRecordRoutes, pageQuery } from '../records';

export const workRecordInput = z.object({
  /** Left out, it is the caller. A driver can name only themselves. */
  driverUserId: id.optional(),
  date: day,
  deliveries: defaultNumber(wholeNumber(0, 9999), 0),
  hours: defaultNumber(decimal(0, 24, 2), 0),
  note: optionalText(500),
  assignmentId: allowBlank(id),
  /** Priced only when the assignment's unit is `run`. */
  runs: defaultNumber(wholeNumber(0, 99), 1),
  /** Tolls that the driver paid, passed through untaxed. */
  tolls: defaultNumber(wholeNumber(0, 999_999), 0),
});
export type WorkRecordInput = z.output<typeof workRecordInput>;

/** Holds no rate or price, because drivers read it. */
const workRecord = z.object({
  id: z.string(),
  driverUserId: z.string(),
  date: z.string(),
  deliveries: z.number(),
  hours: z.number(),
  note: z.string(),
  assignmentId: z.string().nullable(),
  runs: z.number(),
  tolls: z.number(),
  /** True while an invoice, an income record or a statement contains this work. */
  isLocked: z.boolean(),
});
export type WorkRecord = z.output<typeof workRecord>;

const assignmentOption = z.object({
  id: z.string(),
  name: z.string(),
  unit: z.enum(WORK_UNITS),
  archivedAt: z.string().nullable(),
});
export type AssignmentOption = z.output<typeof assignmentOption>;

const workOptions = z.object({
  assignments: z.array(assignmentOption),
  /** The assignment of each member's latest record, by user id. A driver receives only their own. */
  lastAssignmentIds: z.record(z.string(), z.string()),
});
export type WorkOptions = z.output<typeof workOptions>;

const routes = defineRecordRoutes({
  path: '/work-records',
  read: 'member',
  write: 'member',
  input: workRecordInput,
  record: workRecord,
  listQuery: pageQuery.extend({
    driverUserId: id.optional(),
    from: allowBlank(day),
    to: allowBlank(day),
    hasAssignment: queryBoolean.optional(),
  }),
});

export const workRecordRoutes = {
  ...routes,
  list: { ...routes.list, formerMembers: true },
  get: { ...routes.get, formerMembers: true },
  options: {
    method: 'GET',
    path: `${routes.list.path}/options`,
    access: 'member',
    formerMembers: true,
    reply: workOptions,
  },
} as const;
