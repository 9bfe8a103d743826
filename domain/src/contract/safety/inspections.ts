import { z } from 'zod';
import { allowBlank, day, instant, optionalText, queryBoolean, reportOnField } from '../fields';
import { defineRecordRoutes } from '../records';
import { allowFormerMemberReads, dutyInputFields, dutyListQuery, dutyRecord } from './common';

/** The checks of 自動車点検基準 別表第1 that apply to a kei van, in ten groups. */
export const INSPECTION_KEYS = [
  'brake_pedal',
  'brake_fluid',
  'parking_brake',
  'tires',
  'battery',
  'engine_bay',
  'engine_running',
  'lights',
  'wipers',
  'previous_defect',
] as const;
export type InspectionKey = (typeof INSPECTION_KEYS)[number];

const key = z.enum(INSPECTION_KEYS);

const itemInput = z
  .object({ key, ok: z.boolean('safety_item_unchecked'), note: optionalText(200) })
  .refine(({ ok, note }) => ok || note !== '', reportOnField('note', 'safety_defect_note_required'));

function hasEachKeyOnce(items: { key: string }[]): boolean {
  const keyCount = new Set(items.map((item) => item.key)).size;
  return items.length === INSPECTION_KEYS.length && keyCount === INSPECTION_KEYS.length;
}

export const inspectionInput = z.object({
  ...dutyInputFields,
  date: day,
  /** Ignored unless it falls on `date`. */
  inspectedAt: allowBlank(instant),
  items: z.array(itemInput).refine(hasEachKeyOnce, 'safety_items_incomplete'),
  repairNote: optionalText(500),
});
export type InspectionInput = z.output<typeof inspectionInput>;

export const inspection = dutyRecord.extend({
  inspectedAt: z.string().nullable(),
  items: z.array(z.object({ key, ok: z.boolean(), note: z.string() })),
  repairNote: z.string(),
  passed: z.boolean(),
});
export type Inspection = z.output<typeof inspection>;

export const inspectionRoutes = allowFormerMemberReads(
  defineRecordRoutes({
    path: '/inspections',
    read: 'member',
    write: 'member',
    input: inspectionInput,
    record: inspection,
    listQuery: dutyListQuery.extend({ passed: queryBoolean.optional() }),
  }),
);
