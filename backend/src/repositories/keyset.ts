import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

interface Keyset {
  orderBy: SQL[];
  /** Undefined for the first page. */
  filterAfter: (cursor: string | undefined) => SQL | undefined;
}

/** Keyset paging for a list that spans businesses. `cursorColumn` must be unique in its table. */
export function defineKeyset(
  direction: 'asc' | 'desc',
  sortColumns: PgColumn[],
  cursorColumn: PgColumn,
): Keyset {
  const columns = [...sortColumns, cursorColumn];
  const position = sql.join(columns, sql`, `);
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    orderBy: columns.map((column) => sql`${column} ${sql.raw(direction)}`),
    filterAfter: (cursor) =>
      cursor === undefined
        ? undefined
        : sql`(${position}) ${operator} (select ${position} from ${cursorColumn.table} where ${cursorColumn} = ${cursor})`,
  };
}
