import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

type Row = Record<string, unknown>;

/** Selects `columns` as one JSON value per row, which Node decodes much faster than separate columns. */
export function selectAsJson(columns: [field: string, column: PgColumn][]): SQL<Row> {
  function decodeRow(values: unknown[]): Row {
    const row: Row = {};
    columns.forEach(([field, column], index) => {
      row[field] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return row;
  }
  const columnList = sql.join(
    columns.map(([, column]) => column),
    sql`, `,
  );
  return sql`json_build_array(${columnList})`.mapWith(decodeRow);
}
