import type { clientRoutes } from '@hakobicho/domain/contract/clients';
import type { InputOf } from '@hakobicho/domain/contract/route';
import { clientRepository } from '../repositories/clients';
import { renameClientOnDrafts } from '../repositories/invoices';
import { createArchiveService } from './archiving';
import { createRecordService } from './records';

export const clientService = {
  ...createRecordService({
    type: 'client',
    repository: clientRepository,
    async toValues(context, input: InputOf<typeof clientRoutes.update>['body'], before) {
      if (before) await renameClientOnDrafts(context, before.id, input.name);
      return input;
    },
  }),
  ...createArchiveService(clientRepository),
};
