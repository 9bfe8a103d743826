import { eq, gte, lte, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** A list's condition on one query field. It applies only when that field has a value. */
export type Filter = (value: Placeholder) => SQL;

export const equals =
  (column: PgColumn): Filter =>
  (value) =>
    eq(column, value);
export const atLeast =
  (column: PgColumn): Filter =>
  (value) =>
    gte(column, value);
export const atMost =
  (column: PgColumn): Filter =>
  (value) =>
    lte(column, value);
export const oneOf =
  (column: PgColumn): Filter =>
  (values) =>
    sql`${column} = any(${values})`;
export const isSet =
  (column: PgColumn): Filter =>
  (expected) =>
    sql`(${column} is not null) = ${expected}`;

const normalizeForSearch = (text: SQL): SQL => sql`translate(lower(normalize(${text}, NFKC)), ' -', '')`;

/** Finds text in any of the columns, whatever its width, letter case, spaces or hyphens. */
export function contains(...columns: PgColumn[]): Filter {
  const searchedText = normalizeForSearch(sql`concat_ws(chr(10), ${sql.join(columns, sql`, `)})`);
  return (value) => sql`strpos(${searchedText}, (select ${normalizeForSearch(sql`${value}::text`)})) > 0`;
}
