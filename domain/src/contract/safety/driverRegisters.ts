import { z } from 'zod';
import { allowBlank, day, decimal, optionalText, reportOnField, text, time } from '../fields';
import { defineRecordRoutes, pageQuery } from '../records';

/** The drivers who need special guidance and an aptitude test: 初任, 高齢 and 事故惹起. */
export const SPECIAL_DRIVER_KINDS = ['new_driver', 'elderly', 'accident'] as const;
export const GUIDANCE_KINDS = ['general', ...SPECIAL_DRIVER_KINDS] as const;
export const MAX_REGISTER_ENTRIES = 200;

const guidance = z.object({
  kind: z.enum(GUIDANCE_KINDS),
  date: day,
  time: allowBlank(time),
  hours: allowBlank(decimal(0, 99, 2)),
  place: text(100),
  content: text(500),
  instructor: text(50),
});

const aptitudeTest = z.object({ kind: z.enum(SPECIAL_DRIVER_KINDS), date: day, provider: optionalText(100) });

const fields = z.object({
  name: text(50),
  address: optionalText(200),
  birthDate: allowBlank(day),
  firstDutyOn: allowBlank(day),
  guidance: z.array(guidance).max(MAX_REGISTER_ENTRIES).default([]),
  aptitudeTests: z.array(aptitudeTest).max(MAX_REGISTER_ENTRIES).default([]),
  leftOn: allowBlank(day),
  leftReason: optionalText(200),
});

export const driverRegisterInput = fields.refine(
  ({ leftOn, leftReason }) => leftOn === null || leftReason !== '',
  reportOnField('leftReason', 'required'),
);

const driverRegister = fields.extend({ id: z.string(), number: z.number(), createdAt: z.string() });
export type DriverRegister = z.output<typeof driverRegister>;

export const driverRegisterRoutes = defineRecordRoutes({
  path: '/driver-registers',
  read: 'admin',
  write: 'admin',
  input: driverRegisterInput,
  record: driverRegister,
  listQuery: pageQuery,
});
