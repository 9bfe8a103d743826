import type { Page, PageQuery } from '@hakobicho/domain/contract/records';
import { and, asc, desc, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { requireFound } from '../core/errors';
import { prepareQuery } from '../database/prepared';
import type { Scope } from '../database/scope';
import type { Filter } from './filters';
import { selectAsJson } from './jsonRow';
import { createPreparedInsert } from './preparedInsert';

type RecordTable = PgTable & Record<'businessId' | 'id' | 'deletedAt', PgColumn>;
type RowOf<Table extends PgTable> = Table['$inferSelect'];
type ValuesOf<Table extends PgTable> = Omit<Table['$inferInsert'], 'businessId'>;

export type ListQuery = PageQuery & Record<string, unknown>;
type List<Row> = (scope: Scope, query: ListQuery) => Promise<Page<Row>>;

interface ListOptions<Field> {
  orderBy: PgColumn[];
  direction: 'asc' | 'desc';
  /** By the name of the query field. */
  filters?: Record<string, Filter>;
  /** Reads only these fields. */
  fields?: readonly Field[];
}

/** The tenant filter: a business's records that are not deleted. */
export function filterByTenant({ businessId }: { businessId: unknown }, table: RecordTable): SQL {
  return sql`${eq(table.businessId, businessId)} and ${isNull(table.deletedAt)}`;
}

/** The scope for a prepared query, which takes `businessId` as a parameter. */
export const scopePlaceholder = { businessId: sql.placeholder('businessId') };

/** Makes a page from a query that asked for one row more than the limit. */
export function toPage<Row extends { id: unknown }>(rows: Row[], limit: number): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.id) : null };
}

/** A keyset-paged list, with one prepared statement for each combination of filters in use. */
export function createPagedList<
  Table extends RecordTable,
  Field extends keyof RowOf<Table> = keyof RowOf<Table>,
>(
  table: Table,
  { orderBy, direction, filters, fields }: ListOptions<Field>,
): List<Pick<RowOf<Table>, Field>> {
  const order = [...orderBy, table.id];
  const position = sql.join(order, sql`, `);
  const cursor: Filter = (id) =>
    sql`(${position}) ${sql.raw(direction === 'asc' ? '>' : '<')}
      (select ${position} from ${table} where ${eq(table.businessId, scopePlaceholder.businessId)} and ${eq(table.id, id)})`;
  const conditions = Object.entries({ ...filters, cursor });
  const columns = Object.entries<PgColumn>(getTableColumns(table)).filter(
    ([name]) => !fields || name === 'id' || fields.includes(name as Field),
  );

  const prepareStatement = (used: [string, Filter][]) =>
    prepareQuery((db) =>
      db
        .select({ row: selectAsJson(columns) })
        .from(table as PgTable)
        .where(
          and(
            filterByTenant(scopePlaceholder, table),
            ...used.map(([name, filter]) => filter(sql.placeholder(name))),
          ),
        )
        .orderBy(...order.map((column) => (direction === 'asc' ? asc(column) : desc(column))))
        .limit(sql.placeholder('limit')),
    );
  const statements = new Map<string, ReturnType<typeof prepareStatement>>();

  return async ({ db, businessId }, query) => {
    const used = conditions.filter(([name]) => (query[name] ?? '') !== '');
    const key = used.map(([name]) => name).join();
    const statement = statements.get(key) ?? prepareStatement(used);
    statements.set(key, statement);
    const rows = await statement(db).execute({ ...query, businessId, limit: query.limit + 1 });
    return toPage(
      rows.map(({ row }) => row as { id: string }),
      query.limit,
    ) as Page<Pick<RowOf<Table>, Field>>;
  };
}

export interface RecordRepository<Row, Values> {
  list: List<Row>;
  /** Also finds a deleted record. */
  find(scope: Scope, id: string): Promise<Row | undefined>;
  /** Fails with `not_found`. */
  get(scope: Scope, id: string): Promise<Row>;
  insert(scope: Scope, values: Values): Promise<Row>;
  update(scope: Scope, id: string, values: Partial<Values>): Promise<Row>;
  softDelete(scope: Scope, id: string, at: Date): Promise<void>;
  hardDelete(scope: Scope, id: string): Promise<void>;
}

export function createRecordRepository<Table extends RecordTable>(
  table: Table,
  listOptions: ListOptions<keyof RowOf<Table>>,
): RecordRepository<RowOf<Table>, ValuesOf<Table>> {
  const anyTable: PgTable = table;
  const insertRow = createPreparedInsert(table);
  const filterById = (scope: { businessId: unknown }, id: unknown): SQL | undefined =>
    and(eq(table.businessId, scope.businessId), eq(table.id, id));
  const byId = prepareQuery((db) =>
    db
      .select()
      .from(anyTable)
      .where(filterById(scopePlaceholder, sql.placeholder('id'))),
  );

  async function find({ db, businessId }: Scope, id: string): Promise<RowOf<Table> | undefined> {
    return (await byId(db).execute({ businessId, id }))[0];
  }

  async function update(scope: Scope, id: string, values: object): Promise<RowOf<Table>> {
    return requireFound(
      (await scope.db.update(anyTable).set(values).where(filterById(scope, id)).returning())[0],
    );
  }

  return {
    list: createPagedList(table, listOptions),
    find,
    async get(scope, id) {
      const row = await find(scope, id);
      return requireFound(row?.deletedAt ? undefined : row);
    },
    insert: ({ db, businessId }, values) => insertRow(db, { ...values, businessId }),
    update,
    softDelete: async (scope, id, at) => void (await update(scope, id, { deletedAt: at.toISOString() })),
    hardDelete: async (scope, id) => void (await scope.db.delete(anyTable).where(filterById(scope, id))),
  };
}
