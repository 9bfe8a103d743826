import type { RollCallInput } from '@hakobicho/domain/contract/safety/rollCalls';
import { formatTimestamp } from '@hakobicho/domain/safety/audit/form';
import { ROLL_CALL_KIND_LABELS } from '@hakobicho/domain/safety/audit/rollCallForm';
import { buildRollCallValues, getInspectionStatus } from '@hakobicho/domain/safety/recordValues';
import { inspectionRepository, rollCallRepository } from '../../repositories/dutyRecords';
import { notifyFailedRollCall } from './alerts';
import { createDutyRecordService } from './dutyRecordService';

export const rollCallService = createDutyRecordService({
  type: 'roll_call',
  repository: rollCallRepository,
  async buildValues(context, input: RollCallInput, entry, before) {
    const values = buildRollCallValues(input, entry, before);
    if (values.kind === 'post' || values.inspectionStatus) return values;
    const { vehicleId, date } = values;
    const { items } = await inspectionRepository.list(context, { vehicleId, from: date, to: date, limit: 1 });
    return { ...values, inspectionStatus: getInspectionStatus(items[0]) };
  },
  getLabel: ({ at, driverName, kind }) =>
    `${formatTimestamp(at)} ${driverName} ${ROLL_CALL_KIND_LABELS[kind]}点呼`,
  async onChange(context, { after }) {
    if (after && !after.passed) await notifyFailedRollCall(context, after);
  },
});
