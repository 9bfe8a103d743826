import { z } from 'zod';
import { allowBlank, day, optionalText, reportOnField, text } from '../fields';
import { defineRecordRoutes, pageQuery } from '../records';

export const MAX_REFRESHERS = 30;

const fields = z.object({
  name: text(50),
  birthDate: allowBlank(day),
  officeName: optionalText(100),
  courseCompletedOn: allowBlank(day),
  appointedOn: day,
  /** The day of the 届出 at the 運輸支局. */
  filedOn: allowBlank(day),
  refreshers: z
    .array(z.object({ completedOn: day }))
    .max(MAX_REFRESHERS)
    .default([]),
  /** A serving 運行管理者 needs neither course. */
  isOperationsManager: z.boolean().default(false),
  dismissedOn: allowBlank(day),
});

export const safetyManagerInput = fields.refine(
  ({ appointedOn, dismissedOn }) => dismissedOn === null || dismissedOn >= appointedOn,
  reportOnField('dismissedOn', 'before_start'),
);

const safetyManager = fields.extend({ id: z.string() });
export type SafetyManager = z.output<typeof safetyManager>;

export const safetyManagerRoutes = defineRecordRoutes({
  path: '/safety-managers',
  read: 'admin',
  write: 'admin',
  input: safetyManagerInput,
  record: safetyManager,
  listQuery: pageQuery,
});
