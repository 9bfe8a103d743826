import type { ContractTemplate } from '../terms';
import { SERVICES_BODY } from './services';
import { TRANSPORT_BODY } from './transport';
import { VEHICLE_LEASE_BODY } from './vehicleLease';

/** Clauses cite 契約要項 for every variable term, so editing the terms never rewrites an edited body. */
export const TEMPLATE_BODIES: Record<ContractTemplate, string> = {
  services: SERVICES_BODY,
  transport: TRANSPORT_BODY,
  vehicle_lease: VEHICLE_LEASE_BODY,
};
