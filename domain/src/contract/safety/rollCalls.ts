import { z } from 'zod';
import { allowBlank, decimal, id, instant, optionalText, queryBoolean } from '../fields';
import { defineRecordRoutes } from '../records';
import { allowFormerMemberReads, dutyInputFields, dutyListQuery, dutyRecord } from './common';

export const ROLL_CALL_KINDS = ['pre', 'post'] as const;
export const ROLL_CALL_METHODS = ['in_person', 'phone'] as const;
export const INSPECTION_STATUSES = ['passed', 'failed', 'not_done'] as const;

export const alcoholReading = decimal(0, 9.999, 3);

export const rollCallInput = z.object({
  ...dutyInputFields,
  kind: z.enum(ROLL_CALL_KINDS),
  /** Defaults to the time of saving. */
  at: allowBlank(instant),
  method: z.enum(ROLL_CALL_METHODS),
  methodDetail: optionalText(100),
  alcoholMgL: alcoholReading,
  detectorUsed: z.boolean().refine((isUsed) => isUsed, 'safety_detector_required'),
  /** Smell, complexion or voice suggests alcohol, whatever the reading. */
  alcoholSigns: z.boolean().default(false),
  health: optionalText(200),
  illness: z.boolean().default(false),
  fatigue: z.boolean().default(false),
  sleepShortage: z.boolean().default(false),
  /** Pre-duty only. Defaults to the result of the vehicle's latest inspection of the day. */
  inspectionStatus: allowBlank(z.enum(INSPECTION_STATUSES)),
  instructions: optionalText(500),
  vehicleRoadStatus: optionalText(500),
  handoverNotice: optionalText(500),
  otherNotes: optionalText(500),
  /** Defaults to the caller, unless `conductorName` names someone who has no account. */
  conductorUserId: allowBlank(id),
  conductorName: optionalText(50),
});
export type RollCallInput = z.output<typeof rollCallInput>;

export const rollCall = dutyRecord.extend({
  kind: z.enum(ROLL_CALL_KINDS),
  at: z.string(),
  method: z.enum(ROLL_CALL_METHODS),
  methodDetail: z.string(),
  alcoholMgL: z.number(),
  detectorUsed: z.boolean(),
  alcoholSigns: z.boolean(),
  health: z.string(),
  illness: z.boolean(),
  fatigue: z.boolean(),
  sleepShortage: z.boolean(),
  inspectionStatus: z.enum(INSPECTION_STATUSES).nullable(),
  instructions: z.string(),
  vehicleRoadStatus: z.string(),
  handoverNotice: z.string(),
  otherNotes: z.string(),
  conductorUserId: z.string().nullable(),
  conductorName: z.string(),
  /** The red flag: 0.15 mg/L or more. */
  flagged: z.boolean(),
  /** False reads 運行不可. */
  passed: z.boolean(),
});
export type RollCall = z.output<typeof rollCall>;

export const rollCallRoutes = allowFormerMemberReads(
  defineRecordRoutes({
    path: '/roll-calls',
    read: 'member',
    write: 'member',
    input: rollCallInput,
    record: rollCall,
    listQuery: dutyListQuery.extend({
      kind: z.enum(ROLL_CALL_KINDS).optional(),
      passed: queryBoolean.optional(),
    }),
  }),
);
