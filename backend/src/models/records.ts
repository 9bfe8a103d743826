import { getTableName } from 'drizzle-orm';
import {
  foreignKey,
  type ForeignKeyBuilder,
  type PgColumn,
  primaryKey,
  type PrimaryKeyBuilder,
  uuid,
} from 'drizzle-orm/pg-core';
import { businessId, memberships } from './businesses';
import { createdAt, instant } from './columns';

/** The columns of every record that belongs to a business. */
export const recordColumns = () => ({
  businessId: businessId(),
  id: uuid().notNull().defaultRandom(),
  createdAt: createdAt(),
  deletedAt: instant(),
});

interface Owned {
  businessId: PgColumn;
}

interface Keyed extends Owned {
  id: PgColumn;
}

/** Ids are unique within a business, so a client-generated id cannot collide with another business's. */
export function recordPrimaryKey(table: Keyed): PrimaryKeyBuilder {
  return primaryKey({ columns: [table.businessId, table.id] });
}

/** A reference that can only reach the same business. A violation is reported under the field in its name. */
export function tenantForeignKey(table: Owned, column: PgColumn, target: Keyed): ForeignKeyBuilder {
  return foreignKey({
    name: `${getTableName(column.table)}.${column.name}`,
    columns: [table.businessId, column],
    foreignColumns: [target.businessId, target.id],
  });
}

export function memberForeignKey(table: Owned, column: PgColumn): ForeignKeyBuilder {
  return tenantForeignKey(table, column, { businessId: memberships.businessId, id: memberships.userId });
}
