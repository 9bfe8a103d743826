import type { InputOf } from '@hakobicho/domain/contract/route';
import type { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import { createFieldError } from '../core/errors';
import { vehicleRepository } from '../repositories/vehicles';
import { createArchiveService } from './archiving';
import { createRecordService } from './records';

export const vehicleService = {
  ...createRecordService({
    type: 'vehicle',
    repository: vehicleRepository,
    async toValues(context, input: InputOf<typeof vehicleRoutes.update>['body'], before) {
      const { items } = await vehicleRepository.list(context, { plate: input.plate, limit: 1 });
      if (items.some(({ id }) => id !== before?.id)) throw createFieldError('plate', 'plate_taken');
      return input;
    },
  }),
  ...createArchiveService(vehicleRepository),
};
