import { groupBy, sortBy } from '@hakobicho/domain/collections';
import type { AuditType } from '@hakobicho/domain/contract/safety/auditExports';
import type { PrintedDocument } from '@hakobicho/domain/documents/blocks';
import {
  accidentForm,
  driverRegisterForm,
  safetyManagerForm,
} from '@hakobicho/domain/safety/audit/complianceForms';
import { listCsvFields } from '@hakobicho/domain/safety/audit/csvRows';
import {
  type Audited,
  type AuditForm,
  type AuditHeader,
  type AuditTrail,
  buildAuditDocument,
} from '@hakobicho/domain/safety/audit/form';
import { inspectionForm } from '@hakobicho/domain/safety/audit/inspectionForm';
import { rollCallForm } from '@hakobicho/domain/safety/audit/rollCallForm';
import { tripForm } from '@hakobicho/domain/safety/audit/tripForm';
import type { Scope } from '../../database/scope';
import { inspections, rollCalls, trips } from '../../models/dutyRecords';
import { type DutyFilter, listInPeriod } from '../../repositories/dutyRecords';
import { listRecordChanges } from '../../repositories/recordChanges';
import {
  listAccidentsInPeriod,
  listManagersInPeriod,
  listRegistersInPeriod,
} from '../../repositories/safetyCompliance';

type CsvRow = (string | number | null)[];

interface AuditSource {
  title: string;
  csvHeader: CsvRow;
  loadCsvRows(scope: Scope, filter: DutyFilter): Promise<CsvRow[]>;
  loadDocument(scope: Scope, filter: DutyFilter, header: AuditHeader): Promise<PrintedDocument>;
}

function defineSource<Item>(
  type: AuditType,
  form: AuditForm<Item>,
  listRows: (scope: Scope, filter: DutyFilter) => Promise<(NoInfer<Item> & Omit<AuditTrail, 'changes'>)[]>,
): AuditSource {
  async function loadRecords(scope: Scope, filter: DutyFilter): Promise<Audited<Item>[]> {
    const rows = await listRows(scope, { ...filter, includesDeleted: true });
    const changes = await listRecordChanges(
      scope,
      type,
      rows.map(({ id }) => id),
    );
    const changesByRecord = groupBy(changes, ({ recordId }) => recordId);
    return rows.map((row) => Object.assign(row, { changes: changesByRecord.get(row.id) ?? [] }));
  }

  const csvFields = listCsvFields(form);
  return {
    title: form.title,
    csvHeader: csvFields.map(([label]) => label),
    loadCsvRows: async (scope, filter) =>
      (await loadRecords(scope, filter)).map((record) => csvFields.map(([, getValue]) => getValue(record))),
    loadDocument: async (scope, filter, header) =>
      buildAuditDocument(form, await loadRecords(scope, filter), header),
  };
}

export const AUDIT_SOURCES: Record<AuditType, AuditSource> = {
  roll_call: defineSource('roll_call', rollCallForm, async (scope, filter) =>
    sortBy(await listInPeriod(scope, rollCalls, filter), ({ at }) => at),
  ),
  inspection: defineSource('inspection', inspectionForm, async (scope, filter) =>
    sortBy(await listInPeriod(scope, inspections, filter), ({ date, enteredAt }) => date + enteredAt),
  ),
  trip: defineSource('trip', tripForm, async (scope, filter) =>
    sortBy(await listInPeriod(scope, trips, filter), ({ startAt }) => startAt),
  ),
  safety_manager: defineSource('safety_manager', safetyManagerForm, listManagersInPeriod),
  driver_register: defineSource('driver_register', driverRegisterForm, listRegistersInPeriod),
  accident: defineSource('accident', accidentForm, listAccidentsInPeriod),
};
