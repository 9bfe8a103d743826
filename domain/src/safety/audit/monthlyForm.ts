import { groupBy, sortBy } from '../../collections';
import type { DutyRecord } from '../../contract/safety/common';
import {
  type Day,
  getDayNumber,
  getMonth,
  getMonthNumber,
  getWeekday,
  getYear,
  type Instant,
} from '../../dates';
import type { Block, Cell, Column } from '../../documents/blocks';
import type { RecordValues } from '../recordValues';
import { type Audited, type AuditField, type AuditForm, buildChangeBlocks, formatOperator } from './form';

const SUBJECTS = {
  driver: { idField: 'driverUserId', nameField: 'driverName', label: '運転者名' },
  vehicle: { idField: 'vehicleId', nameField: 'plate', label: '車両番号' },
} as const;

interface MonthlyLayout<Item> {
  title: string;
  fields: AuditField<Item>[];
  subject: keyof typeof SUBJECTS;
  columns: Column[];
  getEventTime: (record: Item) => Instant;
  buildRows(records: Audited<Item>[]): Cell[][];
  legend?: string;
}

export const formatRowDay = (day: Day): string =>
  `${getMonthNumber(day)}/${getDayNumber(day)}（${'日月火水木金土'.charAt(getWeekday(day))}）`;

/** A landscape form with one sheet for each driver or vehicle and month. */
export function defineMonthlyForm<Item extends RecordValues<DutyRecord>>(
  layout: MonthlyLayout<Item>,
): AuditForm<Item> {
  const { title, fields, columns, legend, getEventTime } = layout;
  const { idField, nameField, label } = SUBJECTS[layout.subject];
  const getSheetKey = (record: Item): string =>
    `${getMonth(record.date)} ${record[nameField]} ${record[idField]}`;
  return {
    title,
    fields,
    getEventTime,
    landscape: true,
    buildBlocks: (records, header) =>
      [...groupBy(sortBy(records, getSheetKey), getSheetKey).values()].flatMap((sheetRecords): Block[] => {
        const [first] = sheetRecords;
        const heading = `${title}（${getYear(first.date)}年${getMonthNumber(first.date)}月）`;
        return [
          { type: 'pageBreak' },
          { type: 'text', size: 'large', bold: true, text: heading },
          { type: 'text', text: `${formatOperator(header)}／${label}: ${first[nameField]}` },
          { type: 'table', dense: true, columns, rows: layout.buildRows(sheetRecords) },
          ...(legend ? [{ type: 'text', size: 'small', text: legend } as const] : []),
          ...buildChangeBlocks(fields, sheetRecords),
        ];
      }),
  };
}
