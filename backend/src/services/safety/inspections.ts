import type { InspectionInput } from '@hakobicho/domain/contract/safety/inspections';
import { formatSlashedDay } from '@hakobicho/domain/dates';
import { buildInspectionValues } from '@hakobicho/domain/safety/recordValues';
import { inspectionRepository } from '../../repositories/dutyRecords';
import { notifyFailedInspection } from './alerts';
import { createDutyRecordService } from './dutyRecordService';

export const inspectionService = createDutyRecordService({
  type: 'inspection',
  repository: inspectionRepository,
  buildValues: (_, input: InspectionInput, entry, before) => buildInspectionValues(input, entry, before),
  getLabel: ({ date, plate }) => `${formatSlashedDay(date)} ${plate} 日常点検`,
  async onChange(context, { after }) {
    if (after && !after.passed) await notifyFailedInspection(context, after);
  },
});
