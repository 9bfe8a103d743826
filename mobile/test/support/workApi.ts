import { assignmentRoutes } from '@hakobicho/domain/contract/monthEnd/assignments';
import { payeeRoutes } from '@hakobicho/domain/contract/monthEnd/payees';
import { workRecordRoutes } from '@hakobicho/domain/contract/monthEnd/workRecords';
import { DEFAULT_TERMS } from '@hakobicho/domain/invoicing/terms';

/** Serves assignments, work records and one driver's payee settings. */
export function handleWorkRoutes(api, account) {
  const assignments = api.handleRecords(assignmentRoutes, (body) => ({ ...body, archivedAt: null }));
  // Registered first, because `/work-records/:id` also matches this path.
  api.handleRoute(workRecordRoutes.options, () => ({
    assignments: [...assignments.values()],
    lastAssignmentIds: {},
  }));
  const workRecords = api.handleRecords(workRecordRoutes, (body) => ({
    driverUserId: account.id,
    ...body,
    isLocked: false,
  }));

  const payee = { ...DEFAULT_TERMS, deductions: [], invoiceRegNo: null, bankAccount: null };
  api.handleRoute(payeeRoutes.profile, () => payee);
  api.handleRoute(payeeRoutes.terms, () => payee);
  api.handleRoute(payeeRoutes.setProfile, ({ body }) => Object.assign(payee, body));
  api.handleRoute(payeeRoutes.setTerms, ({ body }) => Object.assign(payee, body));
  return { assignments, workRecords, payee };
}
