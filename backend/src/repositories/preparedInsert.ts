import { getTableColumns, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { requireFound } from '../core/errors';
import type { Db } from '../database/connection';
import { prepareQuery } from '../database/prepared';

type Row = Record<string, unknown>;

/** A single-row insert, with one prepared statement for each combination of fields in use. */
export function createPreparedInsert(table: PgTable): (db: Db, values: Row) => Promise<Row> {
  const columns = Object.entries<PgColumn>(getTableColumns(table));
  const prepareStatement = (fields: string[]) =>
    prepareQuery((db) => {
      const placeholders = fields.map((field) => [field, sql`${sql.placeholder(field)}`] as const);
      return db.insert(table).values(Object.fromEntries(placeholders)).returning();
    });
  const statements = new Map<string, ReturnType<typeof prepareStatement>>();

  return async (db, values) => {
    const parameters: Row = {};
    for (const [field, column] of columns) {
      const value = values[field];
      // Encoded here because Drizzle would store a null placeholder of a jsonb column as JSON null.
      if (value !== undefined) parameters[field] = value === null ? null : column.mapToDriverValue(value);
    }
    const fields = Object.keys(parameters);
    const key = fields.join();
    const statement = statements.get(key) ?? prepareStatement(fields);
    statements.set(key, statement);
    return requireFound((await statement(db).execute(parameters))[0]);
  };
}
