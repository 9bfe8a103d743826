import { z } from 'zod';
import { ASSET_THRESHOLD } from '../../expenses/categories';
import { MAX_YEN } from '../../money';
import { isPoolEligible, isSmallAssetEligible } from '../../tax/rules/assetMethods';
import { allowBlank, day, reportOnField, text, wholeNumber, yen } from '../fields';
import { defineRecordRoutes, pageQuery } from '../records';

export const ASSET_KINDS = ['vehicle', 'equipment'] as const;
/** 定額法, 一括償却 and 少額減価償却資産. */
export const DEPRECIATION_METHODS = ['straight_line', 'pooled', 'immediate'] as const;

/** A black-plate van is 運送事業用. */
export const DEFAULT_STATUTORY_YEARS = { vehicle: 3, equipment: 5 } as const;

export const assetInput = z
  .object({
    name: text(50),
    kind: z.enum(ASSET_KINDS).default('vehicle'),
    /** Tax included. */
    cost: wholeNumber(ASSET_THRESHOLD, MAX_YEN),
    acquiredOn: day,
    statutoryYears: wholeNumber(2, 15).default(DEFAULT_STATUTORY_YEARS.vehicle),
    /** The age of a used asset when it was bought. */
    elapsedMonths: allowBlank(wholeNumber(1, 600)),
    /** The day on which a privately used asset moved into the business. */
    convertedOn: allowBlank(day),
    method: z.enum(DEPRECIATION_METHODS).default('straight_line'),
    /** Left out, a vehicle follows the interview and equipment is 100. */
    businessPercent: allowBlank(wholeNumber(1, 100)),
    supplierRegistered: z.boolean().default(true),
    disposedOn: allowBlank(day),
    salePrice: allowBlank(yen),
  })
  .refine(
    ({ acquiredOn, convertedOn }) => (convertedOn ?? acquiredOn) >= acquiredOn,
    reportOnField('convertedOn', 'tax_before_acquisition'),
  )
  .refine(
    ({ acquiredOn, convertedOn, disposedOn }) => !disposedOn || disposedOn >= (convertedOn ?? acquiredOn),
    reportOnField('disposedOn', 'tax_before_acquisition'),
  )
  .refine(
    ({ salePrice, disposedOn }) => !salePrice || disposedOn !== null,
    reportOnField('disposedOn', 'required'),
  )
  .refine(
    ({ method, cost }) => method !== 'pooled' || isPoolEligible(cost),
    reportOnField('method', 'tax_pool_limit'),
  )
  .refine(
    ({ method, cost, acquiredOn }) => method !== 'immediate' || isSmallAssetEligible(cost, acquiredOn, true),
    reportOnField('method', 'tax_small_asset_limit'),
  )
  .refine(
    ({ method, convertedOn }) => !convertedOn || method === 'straight_line',
    reportOnField('method', 'tax_converted_method'),
  );
export type AssetInput = z.output<typeof assetInput>;

const fixedAsset = z.object({
  ...assetInput.shape,
  id: z.string(),
  /** The expense that bought it, which owns the cost, the date and the supplier's registration. */
  expenseId: z.string().nullable(),
  /** False while an asset that came from an expense still has assumed settings. */
  isReviewed: z.boolean(),
});
export type FixedAsset = z.output<typeof fixedAsset>;

export const assetRoutes = defineRecordRoutes({
  path: '/fixed-assets',
  read: 'admin',
  write: 'admin',
  input: assetInput,
  record: fixedAsset,
  listQuery: pageQuery,
});
