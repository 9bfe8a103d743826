import { sortBy } from '../../collections';
import { type Inspection, INSPECTION_KEYS } from '../../contract/safety/inspections';
import { formatSlashedDay, getJstTime, type Instant, toInstant } from '../../dates';
import { type Cell, joinLines } from '../../documents/blocks';
import { getInspectionTime } from '../duties';
import { INSPECTION_ITEMS } from '../inspectionItems';
import type { RecordValues } from '../recordValues';
import { type Audited, type AuditField, formatTrailMarks, toCell } from './form';
import { defineMonthlyForm, formatRowDay } from './monthlyForm';

type Values = RecordValues<Inspection>;

const getEventTime = ({ inspectedAt, date }: Values): Instant => inspectedAt ?? toInstant(date);
const formatTime = ({ inspectedAt }: Values): string => (inspectedAt ? getJstTime(inspectedAt) : '');
const formatVerdict = ({ passed }: Values): string => (passed ? '合格' : '不合格');

function formatNotes({ items }: Values): string {
  return joinLines(...items.map(({ key, note }) => note && `${INSPECTION_ITEMS[key].label}: ${note}`));
}

function buildRow(inspection: Audited<Values>): Cell[] {
  const { date, driverName, items, passed, repairNote } = inspection;
  return [
    toCell(inspection, formatRowDay(date) + formatTime(inspection)),
    toCell(inspection, driverName),
    ...items.map(({ ok }) => toCell(inspection, ok ? '○' : '×', !ok)),
    toCell(inspection, formatVerdict(inspection), !passed),
    joinLines(
      formatNotes(inspection),
      repairNote && `処置: ${repairNote}`,
      formatTrailMarks(inspection, getEventTime(inspection)),
    ),
  ];
}

/** Where an item's label may wrap in its narrow column. */
const WORD_BOUNDARY = /・|(?<=の|駐車)/g;
const ITEMS = INSPECTION_KEYS.map((key) => INSPECTION_ITEMS[key]);

export const inspectionForm = defineMonthlyForm<Values>({
  title: '日常点検表',
  subject: 'vehicle',
  columns: [
    { label: '点検日時', width: 6.4 },
    { label: '点検者', width: 5.6 },
    ...ITEMS.map(({ label }) => ({
      label: label.replace(WORD_BOUNDARY, '\n'),
      width: 4.3,
      align: 'center' as const,
      group: '点検項目（○ 良、× 否）',
    })),
    { label: '判定', width: 3, align: 'center' },
    { label: '異状の内容・処置・備考', width: 15 },
  ],
  getEventTime,
  buildRows: (inspections) =>
    sortBy(inspections, (inspection) => inspection.date + getInspectionTime(inspection)).map(buildRow),
  legend: ITEMS.map(({ label, criteria }) => `${label}: ${criteria}`).join(' ／ '),
  fields: [
    ['点検日', ({ date }) => formatSlashedDay(date)],
    ['点検時刻', formatTime],
    ['車両番号', ({ plate }) => plate],
    ['点検者', ({ driverName }) => driverName],
    ...ITEMS.map(({ label }, index): AuditField<Values> => [
      label,
      ({ items }) => (items[index]?.ok ? '良' : '否'),
    ]),
    ['判定', formatVerdict],
    ['異状の内容', formatNotes],
    ['処置', ({ repairNote }) => repairNote],
  ],
});
