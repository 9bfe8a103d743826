import type { NameField } from '@hakobicho/domain/assistant/gaps';
import { sql } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { users } from '../models/accounts';
import { memberships } from '../models/businesses';
import { clients } from '../models/clients';
import { vehicles } from '../models/vehicles';
import { filterByTenant } from './records';

export type NamedRecord = {
  field: NameField;
  id: string;
  name: string;
  /** Disambiguates records that have the same name. */
  detail: string;
  isActive: boolean;
};

/** Every client, member and vehicle of the business, including archived ones, oldest first. */
export async function listNamedRecords(scope: Scope): Promise<NamedRecord[]> {
  const { rows } = await scope.db.execute<NamedRecord>(sql`
    select 'client' as field, id, name, address as detail, archived_at is null as "isActive", created_at
    from ${clients} where ${filterByTenant(scope, clients)}
    union all
    select 'driver', id, display_name, '', status = 'active', ${memberships.createdAt}
    from ${memberships} join ${users} on id = user_id where business_id = ${scope.businessId}
    union all
    select 'vehicle', id, plate || coalesce('（' || nullif(model, '') || '）', ''), '', archived_at is null, created_at
    from ${vehicles} where ${filterByTenant(scope, vehicles)}
    order by created_at, id`);
  return rows;
}
