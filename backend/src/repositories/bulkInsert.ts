import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Scope } from '../database/scope';

/**
 * An insert of any number of rows as one JSON parameter, since a statement takes only 65,535.
 * A column that no row names gets its default; one that only some rows name is null in the others.
 */
export function buildBulkInsert<Table extends PgTable>(
  { businessId }: Scope,
  table: Table,
  rows: Omit<Table['$inferInsert'], 'businessId'>[],
): SQL {
  const columns = Object.entries<PgColumn>(getTableColumns(table)).filter(
    ([field]) =>
      field !== 'businessId' && rows.some((row: Record<string, unknown>) => row[field] !== undefined),
  );
  const names = sql.raw(columns.map(([field]) => `"${toSnakeCase(field)}"`).join());
  const types = sql.raw(columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`).join());
  return sql`insert into ${table} (business_id, ${names})
    select ${businessId}, * from json_to_recordset(${JSON.stringify(rows)}) as given(${types})`;
}
