import { groupBy } from '../../collections';
import type { ConsumptionMethod } from '../../contract/tax/preview';
import { sumBy } from '../../money';
import { applyPercent, multiplyRoundingDown, roundDownTo, roundPayable } from './arithmetic';
import {
  applyNationalRate,
  extractNationalTax,
  mapRates,
  type RateAmounts,
  removeTax,
  sumRates,
  type TaxedRate,
} from './rateAmounts';

/** みなし仕入率 by business class. */
const DEEMED_PERCENTS = { 1: 90, 2: 80, 3: 70, 4: 60, 5: 50, 6: 40 };
export const RELIEF_PERCENTS = { special20: 80, special30: 70 };
export const TRANSPORT_CLASS = 5;
const ASSET_SALE_CLASS = 4;

export const SIMPLIFIED_SALES_LIMIT = 50_000_000;
/** Above this, 本則 must apportion the credit, which is not implemented. */
export const FULL_CREDIT_SALES_LIMIT = 500_000_000;

type GrossAmounts = Partial<RateAmounts>;

interface TransitionalPurchase {
  rate: TaxedRate;
  creditPercent: number;
  amount: number;
}

/** Amounts include tax. A missing amount is 0. */
export interface ConsumptionTaxInput {
  businessClass?: keyof typeof DEEMED_PERCENTS;
  sales?: GrossAmounts;
  /** The part of `sales` that comes from selling fixed assets. */
  assetSales?: GrossAmounts;
  salesReturns?: GrossAmounts;
  badDebts?: GrossAmounts;
  purchases?: GrossAmounts;
  purchaseReturns?: GrossAmounts;
  transitionalPurchases?: TransitionalPurchase[];
  interimNational?: number;
  interimLocal?: number;
}

/** `national`, `local` and `totalPayable` are negative for a refund. */
export interface ConsumptionTax {
  method: ConsumptionMethod;
  netSales: RateAmounts;
  taxBase: RateAmounts;
  outputTax: RateAmounts;
  salesReturnTax: RateAmounts;
  badDebtTax: RateAmounts;
  purchaseCredit: RateAmounts;
  transitionalCredit: RateAmounts;
  inputCredit: RateAmounts;
  national: number;
  local: number;
  totalPayable: number;
}

export function sumPurchasesByRate(purchases: TransitionalPurchase[]): RateAmounts {
  return mapRates((rate) => sumBy(purchases, (purchase) => (purchase.rate === rate ? purchase.amount : 0)));
}

/** Splits gross sales into the main business and asset sales, which 簡易課税 puts in different classes. */
export function splitSalesByClass({
  sales,
  assetSales,
}: ConsumptionTaxInput): Record<'main' | 'assets', RateAmounts> {
  const assets = mapRates((rate) => assetSales?.[rate] ?? 0);
  return { assets, main: mapRates((rate) => (sales?.[rate] ?? 0) - assets[rate]) };
}

function calculateTransitionalCredit(purchases: TransitionalPurchase[]): RateAmounts {
  const credits = [...groupBy(purchases, ({ creditPercent }) => creditPercent)].map(([percent, group]) =>
    extractNationalTax(sumPurchasesByRate(group), percent),
  );
  return mapRates((rate) => sumBy(credits, (credit) => credit[rate]));
}

/** With two classes, 原則計算 weights each class's percentage by its tax. */
function calculateSimplifiedCredit(input: ConsumptionTaxInput, creditBase: RateAmounts): RateAmounts {
  const mainPercent = DEEMED_PERCENTS[input.businessClass ?? TRANSPORT_CLASS];
  const { main, assets } = splitSalesByClass(input);
  const [mainTax, assetTax] = [extractNationalTax(main), extractNationalTax(assets)];
  return mapRates((rate) => {
    if (assetTax[rate] === 0) return applyPercent(creditBase[rate], mainPercent);
    const deemedTax =
      applyPercent(mainTax[rate], mainPercent) +
      applyPercent(assetTax[rate], DEEMED_PERCENTS[ASSET_SALE_CLASS]);
    return multiplyRoundingDown(creditBase[rate], deemedTax, mainTax[rate] + assetTax[rate]);
  });
}

/** The 割戻し method: each step is taken per rate on the year's totals. */
export function calculateConsumptionTax(
  method: ConsumptionMethod,
  input: ConsumptionTaxInput,
): ConsumptionTax {
  const netSales = removeTax(input.sales);
  const taxBase = mapRates((rate) => roundDownTo(netSales[rate], 1000));
  const outputTax = applyNationalRate(taxBase);
  const salesReturnTax = extractNationalTax(input.salesReturns);
  const badDebtTax = extractNationalTax(input.badDebts);
  const [purchaseTax, purchaseReturnTax] = [
    extractNationalTax(input.purchases),
    extractNationalTax(input.purchaseReturns),
  ];
  const purchaseCredit = mapRates((rate) => purchaseTax[rate] - purchaseReturnTax[rate]);
  const transitionalCredit = calculateTransitionalCredit(input.transitionalPurchases ?? []);

  function calculateInputCredit(): RateAmounts {
    if (method === 'general') return mapRates((rate) => purchaseCredit[rate] + transitionalCredit[rate]);
    const creditBase = mapRates((rate) => Math.max(0, outputTax[rate] - salesReturnTax[rate]));
    if (method === 'simplified') return calculateSimplifiedCredit(input, creditBase);
    return mapRates((rate) => applyPercent(creditBase[rate], RELIEF_PERCENTS[method]));
  }

  const inputCredit = calculateInputCredit();
  const national = roundPayable(
    sumRates(outputTax) - sumBy([salesReturnTax, badDebtTax, inputCredit], sumRates),
  );
  const local = roundPayable(multiplyRoundingDown(national, 22, 78));
  return {
    method,
    netSales,
    taxBase,
    outputTax,
    salesReturnTax,
    badDebtTax,
    purchaseCredit,
    transitionalCredit,
    inputCredit,
    national,
    local,
    totalPayable: national + local - (input.interimNational ?? 0) - (input.interimLocal ?? 0),
  };
}
