import type { User } from '@hakobicho/domain/contract/auth';
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../database/connection';
import type { Scope } from '../database/scope';

export interface ExportedTable {
  name: string;
  rows: Record<string, unknown>[];
}

/** Derived data, store credentials, and notifications, which belong to their recipients. */
const EXCLUDED_TABLES = [
  'audit_export_jobs',
  'ledger_months',
  'notifications',
  'subscriptions',
  'sync_operations',
];
const SECRET_COLUMNS = ['token', 'link_token_hash'];
const OWNER_COLUMNS = ['business_id', 'poster_business_id', 'applicant_business_id'];

const DRIVER_TABLES = ['roll_calls', 'inspections', 'trips', 'work_records', 'shifts', 'inquiries'];
const ADMIN_ONLY_COLUMNS = ['bill_amount', 'pay_amount', 'invoice_id', 'income_id'];

async function readTable(
  db: Db,
  name: string,
  condition: SQL,
  hiddenColumns: string[],
): Promise<ExportedTable> {
  const { rows } = await db.execute<{ record: object }>(
    sql`select to_json(source) as record from ${sql.identifier(name)} source where ${condition}`,
  );
  const isVisible = ([column]: [string, unknown]): boolean => !hiddenColumns.includes(column);
  return {
    name,
    rows: rows.map(({ record }) => Object.fromEntries(Object.entries(record).filter(isVisible))),
  };
}

/** Finds the tables in the catalog, so a new record type is exported without being listed here. */
export async function* readBusinessTables({ db, businessId }: Scope): AsyncGenerator<ExportedTable> {
  yield await readTable(db, 'businesses', sql`id = ${businessId}`, []);
  const { rows: tables } = await db.execute<{ name: string; column: string }>(sql`
    select table_name as name, column_name as column from information_schema.columns
    where table_schema = 'public' and column_name in ${OWNER_COLUMNS} and table_name not in ${EXCLUDED_TABLES}`);
  for (const { name, column } of tables) {
    yield await readTable(db, name, sql`${sql.identifier(column)} = ${businessId}`, SECRET_COLUMNS);
  }
}

/** The rows about `user` in any business, limited to what that user may read. */
export async function* readPersonalTables(db: Db, { id, email }: User): AsyncGenerator<ExportedTable> {
  const conditions = {
    users: sql`id = ${id}`,
    memberships: sql`user_id = ${id}`,
    notifications: sql`user_id = ${id}`,
    payees: sql`user_id = ${id}`,
    payment_statements: sql`driver_user_id = ${id} and sent_at is not null`,
    contracts: sql`counterparty_email = ${email} and status = 'signed'`,
    ...Object.fromEntries(DRIVER_TABLES.map((name) => [name, sql`driver_user_id = ${id}`])),
  };
  for (const [name, condition] of Object.entries(conditions)) {
    yield await readTable(db, name, condition, [...SECRET_COLUMNS, ...ADMIN_ONLY_COLUMNS]);
  }
}
