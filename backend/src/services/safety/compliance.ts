import type { accidentInput } from '@hakobicho/domain/contract/safety/accidents';
import type { driverRegisterInput } from '@hakobicho/domain/contract/safety/driverRegisters';
import type { safetyManagerInput } from '@hakobicho/domain/contract/safety/safetyManagers';
import { formatSlashedDay, getJstDay } from '@hakobicho/domain/dates';
import type { z } from 'zod';
import {
  accidentRepository,
  driverRegisterRepository,
  getNextRegisterNumber,
  safetyManagerRepository,
} from '../../repositories/safetyCompliance';
import { createRecordService } from '../records';

export const safetyManagerService = createRecordService({
  type: 'safety_manager',
  repository: safetyManagerRepository,
  toValues: (_, input: z.output<typeof safetyManagerInput>) => input,
  getHistoryLabel: ({ name }) => name,
});

export const driverRegisterService = createRecordService({
  type: 'driver_register',
  repository: driverRegisterRepository,
  toValues: async (context, input: z.output<typeof driverRegisterInput>, before) => ({
    ...input,
    number: before?.number ?? (await getNextRegisterNumber(context)),
  }),
  getHistoryLabel: ({ name }) => name,
});

export const accidentService = createRecordService({
  type: 'accident',
  repository: accidentRepository,
  toValues: (_, input: z.output<typeof accidentInput>) => ({ ...input, date: getJstDay(input.occurredAt) }),
  getHistoryLabel: ({ date, driverName }) => `${formatSlashedDay(date)} ${driverName}`,
});
