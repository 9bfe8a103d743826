import { z } from 'zod';
import { IMPORT_KINDS } from '../../imports/fields';
import { queryBoolean, wholeNumber } from '../fields';
import { BUSINESS_PATH, fileReply } from '../route';

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 10_000;
export const MAX_IMPORT_COLUMNS = 100;
/** The header is among this many non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

const MAX_EXCEL_ROW_NUMBER = 1_048_576;

const kindQuery = z.object({ kind: z.enum(IMPORT_KINDS) });

/** A parameter that is left out takes the value that `inspect` suggests. */
const layoutQuery = kindQuery.extend({
  sheetIndex: wholeNumber(0, 999).optional(),
  /** Numbered as a spreadsheet shows it. 0 means that there is no header. */
  headerRow: wholeNumber(0, MAX_EXCEL_ROW_NUMBER).optional(),
});
export type LayoutQuery = z.output<typeof layoutQuery>;

const importQuery = layoutQuery.extend({
  /** The zero-based column of each field. */
  mapping: z
    .string()
    .regex(/^[a-zA-Z]+:\d{1,2}(,[a-zA-Z]+:\d{1,2})*$/)
    .meta({ examples: ['plate:0,model:2'] })
    .optional(),
  /** Imports identical income or expense rows separately, such as the two tolls of a round trip. */
  keepsRepeats: queryBoolean.default(false),
});
export type ImportQuery = z.output<typeof importQuery>;

const sheetRow = z.object({ rowNumber: z.number(), cells: z.array(z.string()) });
export type SheetRow = z.output<typeof sheetRow>;

const importLayout = z.object({
  sheetNames: z.array(z.string()),
  sheetIndex: z.number(),
  headerRow: z.number(),
  /** The sheet's first non-empty rows, with long cells shortened. */
  firstRows: z.array(sheetRow),
  mapping: z.record(z.string(), z.number()),
  rowCount: z.number(),
});
export type ImportLayout = z.output<typeof importLayout>;

/** `field` is null for a problem of the whole row, and `value` is the text of the cell. */
const rowProblem = z.object({ field: z.string().nullable(), problem: z.string(), value: z.string() });
export type RowProblem = z.output<typeof rowProblem>;

const failedRow = z.object({ rowNumber: z.number(), summary: z.string(), problems: z.array(rowProblem) });
export type FailedRow = z.output<typeof failedRow>;

const importReport = z.object({
  validCount: z.number(),
  /** The sum of the valid income or expense rows. */
  totalAmount: z.number().nullable(),
  /** The first valid rows, as they are stored. */
  sampleRows: z.array(z.record(z.string(), z.unknown())),
  failedRows: z.array(failedRow),
  /** Invitations whose mail failed. They can be resent. */
  unsentMailCount: z.number(),
});
export type ImportReport = z.output<typeof importReport>;

const PATH = `${BUSINESS_PATH}/imports` as const;
const UPLOAD = {
  method: 'POST',
  access: 'admin',
  feature: 'import',
  upload: true,
  maxBytes: MAX_IMPORT_BYTES,
} as const;

/** Each step uploads the file again, so the API stores nothing between them. */
export const importRoutes = {
  inspect: { ...UPLOAD, path: `${PATH}/inspect`, query: layoutQuery, reply: importLayout },
  preview: { ...UPLOAD, path: `${PATH}/preview`, query: importQuery, reply: importReport },
  commit: { ...UPLOAD, path: PATH, query: importQuery, reply: importReport },
  template: { method: 'GET', path: `${PATH}/template`, access: 'admin', query: kindQuery, reply: fileReply },
} as const;
