import type { AuditRequest } from '@hakobicho/domain/contract/safety/auditExports';
import type { DutyRecord } from '@hakobicho/domain/contract/safety/common';
import type { PrintedDocument } from '@hakobicho/domain/documents/blocks';
import { renderDocumentHtml } from '@hakobicho/domain/documents/documentHtml';
import { type AuditForm, buildAuditDocument } from '@hakobicho/domain/safety/audit/form';
import { inspectionForm } from '@hakobicho/domain/safety/audit/inspectionForm';
import { rollCallForm } from '@hakobicho/domain/safety/audit/rollCallForm';
import { tripForm } from '@hakobicho/domain/safety/audit/tripForm';
import { ApiError } from '../../api/errors';
import { getDeviceServices } from '../../services/device';
import { useMembership } from '../../store/session';
import { useUnsentRecords } from '../queue/useQueuedRecords';
import { useHeldRecords } from '../safety/useLocalRecords';

/** Returns a function that prints the matching records which the phone holds, without the network. */
export function useHeldRecordPrinter(): (request: AuditRequest) => Promise<void> {
  const { rollCalls, inspections, trips } = useHeldRecords();
  const unsentIds = new Set(useUnsentRecords().map(({ id }) => id));
  const businessName = useMembership()?.businessName ?? '';

  function buildDocument<Item>(
    form: AuditForm<Item>,
    records: (NoInfer<Item> & DutyRecord)[],
    request: AuditRequest,
  ): PrintedDocument {
    const auditedRecords = records
      .filter(({ date }) => date >= request.from && date <= request.to)
      .filter(({ driverUserId }) => !request.driverUserId || driverUserId === request.driverUserId)
      .map((record) => ({
        ...record,
        createdAt: unsentIds.has(record.id) ? null : record.enteredAt,
        deletedAt: null,
        changes: [],
      }));
    return buildAuditDocument(form, auditedRecords, {
      businessName,
      officeName: '',
      period: request,
      isPartial: true,
    });
  }

  function selectDocument(request: AuditRequest): PrintedDocument {
    if (request.type === 'roll_call') return buildDocument(rollCallForm, rollCalls, request);
    if (request.type === 'inspection') return buildDocument(inspectionForm, inspections, request);
    if (request.type === 'trip') return buildDocument(tripForm, trips, request);
    throw new ApiError('offline');
  }

  return async (request) => getDeviceServices().files.printHtml(renderDocumentHtml(selectDocument(request)));
}
