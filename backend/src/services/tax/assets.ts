import type { AssetInput, FixedAsset } from '@hakobicho/domain/contract/tax/assets';
import { formatYen } from '@hakobicho/domain/money';
import type { BusinessContext } from '../../core/context';
import { AppError, requireFound } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import { fixedAssetRepository, listAssetRegister } from '../../repositories/fixedAssets';
import { toPage } from '../../repositories/records';
import { createRecordService, type RecordService } from '../records';

const storedAssetService = createRecordService({
  type: 'fixed_asset',
  repository: fixedAssetRepository,
  toValues: (_, input: AssetInput & { expenseId?: string | null }) => input,
  getHistoryLabel: ({ name, cost }) => `${name} ${formatYen(cost)}`,
});

async function findAsset(context: BusinessContext, id: string): Promise<FixedAsset | undefined> {
  return (await listAssetRegister(context)).find((asset) => asset.id === id);
}

async function getAsset(context: BusinessContext, id: string): Promise<FixedAsset> {
  return requireFound(await findAsset(context, id));
}

/** An asset that comes from an expense has the expense's id, and gets its row when it is first edited. */
export const assetService: RecordService<AssetInput, FixedAsset> = {
  async list(context, { cursor, limit }) {
    const assets = await listAssetRegister(context);
    return toPage(assets.slice(assets.findIndex(({ id }) => id === cursor) + 1), limit);
  },
  get: getAsset,
  create: async (context, input) => getAsset(context, (await storedAssetService.create(context, input)).id),
  update: (outerContext, id, input, reason) =>
    withBusinessLock(outerContext, async (context) => {
      const { expenseId } = await getAsset(context, id);
      if (await fixedAssetRepository.find(context, id))
        await storedAssetService.update(context, id, input, reason);
      else await storedAssetService.create(context, { ...input, id, expenseId });
      return getAsset(context, id);
    }),
  remove: (outerContext, id, reason) =>
    withBusinessLock(outerContext, async (context) => {
      const expenseId = (await findAsset(context, id))?.expenseId;
      if (expenseId)
        throw new AppError('tax_asset_from_expense', `Asset ${id} is linked to expense ${expenseId}`);
      await storedAssetService.remove(context, id, reason);
    }),
};
