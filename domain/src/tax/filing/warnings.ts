import type { TaxWarning } from '../../contract/tax/preview';
import { formatYen, sumBy } from '../../money';
import { type AssetYear, getSaleProceeds } from '../books/assetYears';
import { applyPercent } from '../rules/arithmetic';
import { FULL_CREDIT_SALES_LIMIT } from '../rules/consumptionTax';
import { sumRates } from '../rules/rateAmounts';
import { FILING_CALENDAR } from '../years';
import { isConsumptionDraft, type TaxCalculation } from './calculation';
import { METHOD_NAMES } from './defaults';
import { LEDGER_CHECKS, type WarningCheck } from './ledgerWarnings';
import { RECORD_CHECKS } from './recordWarnings';

const CAPITAL_GAIN_ALLOWANCE = 500_000;

const formatAssetNames = (assetYears: AssetYear[]): string =>
  assetYears.map(({ asset }) => asset.name).join('・');

const checkEstimateYear: WarningCheck = ({ source: { year } }) => {
  const message = {
    ja: `${year}年分は見込みの計算です。税制と様式が確定していないため、申告には使えません。`,
    en: `${year} is an estimate. Its rules and forms are not final, so do not file these figures.`,
  };
  return FILING_CALENDAR[year].isEstimate && { code: 'estimate', severity: 'danger', target: null, message };
};

const checkLateFiling: WarningCheck = ({ settings: { isLate, isBlue } }) => {
  const message = {
    ja: `申告期限を過ぎています。${isBlue ? '青色申告特別控除は10万円までになります。' : ''}延滞税や加算税は計算に含まれません。`,
    en: `The deadline has passed. ${isBlue ? 'The blue deduction is limited to ¥100,000. ' : ''}Penalties and interest are not included.`,
  };
  return isLate && { code: 'late', severity: 'caution', target: 'filing', message };
};

const checkConsumptionDraft: WarningCheck = (calculation) => {
  const message = {
    ja: '消費税の申告書は下書きです。簡易課税の届出を出していると税額が増えます。届出がないことを確かめて「本則課税」を選んでください。',
    en: 'The consumption tax return is a draft: an election for the simplified method would raise the tax. Check that you made none, then choose the general method.',
  };
  return (
    isConsumptionDraft(calculation) && {
      code: 'consumption_draft',
      severity: 'danger',
      target: 'consumption',
      message,
    }
  );
};

const checkOverriddenChoice: WarningCheck = ({ settings: { consumption } }) => {
  if (!consumption.isChoiceOverridden || !consumption.method) return false;
  const { ja, en } = METHOD_NAMES[consumption.method];
  const message = {
    ja: `売上が基準を超えているため、選んだ消費税の区分ではなく${ja}で計算しました。2年前の売上を入力すると正しく判定できます。`,
    en: `Sales are above the limit for the status you chose, so ${en} applies. Enter your sales of two years earlier to settle this.`,
  };
  return { code: 'method_overridden', severity: 'danger', target: 'consumption', message };
};

const checkExemptButRegistered: WarningCheck = ({ settings: { consumption } }) => {
  const message = {
    ja: '免税と答えていますが、インボイスの登録があります。登録日からは消費税の申告が必要です。',
    en: 'You answered exempt, but you are a registered invoice issuer. You must file from the registration date.',
  };
  return (
    consumption.isRegistered &&
    !consumption.method && {
      code: 'exempt_but_registered',
      severity: 'danger',
      target: 'consumption',
      message,
    }
  );
};

const checkMissingBaseSales: WarningCheck = ({ source: { year }, settings: { consumption } }) => {
  const message = {
    ja: `消費税の申告書の「基準期間の課税売上高」は空欄です。${year - 2}年に売上があった方は入力してください。`,
    en: `The base-period sales on the consumption tax return are blank. Enter them if you had sales in ${year - 2}.`,
  };
  const isMissing = consumption.method !== null && consumption.enteredBaseSales === null;
  return isMissing && { code: 'base_sales_missing', severity: 'info', target: 'consumption', message };
};

const checkSalesLimit: WarningCheck = ({ consumptionTax }) => {
  const isOverLimit =
    consumptionTax?.method === 'general' && sumRates(consumptionTax.netSales) > FULL_CREDIT_SALES_LIMIT;
  const message = {
    ja: '課税売上高が5億円を超える場合の消費税の計算には対応していません。税理士に相談してください。',
    en: 'Consumption tax on sales above ¥500 million is not covered. Consult a tax accountant.',
  };
  return isOverLimit && { code: 'sales_over_limit', severity: 'danger', target: null, message };
};

const checkAssetSales: WarningCheck = ({ books }) => {
  const soldAssets = books.assetYears.filter(
    (assetYear) => getSaleProceeds(assetYear) > 0 || assetYear.disposedValue > 1,
  );
  if (soldAssets.length === 0) return false;
  const names = formatAssetNames(soldAssets);
  const gain = sumBy(
    soldAssets,
    (sold) => getSaleProceeds(sold) - applyPercent(sold.disposedValue, sold.businessPercent),
  );
  const amount = formatYen(Math.abs(gain));
  if (gain > CAPITAL_GAIN_ALLOWANCE) {
    const message = {
      ja: `${names}の売却益${amount}は50万円を超えるため、譲渡所得の申告が必要です。この申告書には含まれていません。このまま提出せず、作成コーナーで追加してください。`,
      en: `The gain of ${amount} on ${names} is above ¥500,000 and must be declared as a capital gain. This return omits it: add it on the agency’s site before you file.`,
    };
    return { code: 'asset_gain_taxable', severity: 'danger', target: 'assets', message };
  }
  const message =
    gain >= 0
      ? {
          ja: `${names}の売却益${amount}は、譲渡所得の特別控除（50万円）の範囲内のため所得に入れていません。`,
          en: `The gain of ${amount} on ${names} is within the ¥500,000 allowance and is not in your income.`,
        }
      : {
          ja: `${names}の売却・処分による損失${amount}は差し引いていません。申告すると税額が減る場合があります。`,
          en: `The loss of ${amount} on disposing of ${names} is not deducted. Declaring it may lower your tax.`,
        };
  return { code: 'asset_disposed', severity: 'info', target: 'assets', message };
};

const checkUnreviewedAssets: WarningCheck = ({ books }) => {
  const names = formatAssetNames(books.assetYears.filter(({ asset }) => !asset.isReviewed));
  const message = {
    ja: `経費から登録された資産（${names}）は、新品として減価償却しています。種類と耐用年数を確認してください。`,
    en: `Assets that came from expenses (${names}) are depreciated as new. Check their kind and useful life.`,
  };
  return names !== '' && { code: 'assets_unreviewed', severity: 'caution', target: 'assets', message };
};

const checkRefusedWriteOffs: WarningCheck = ({ books }) => {
  const names = formatAssetNames(books.assetYears.filter(({ isMethodOverridden }) => isMethodOverridden));
  const message = {
    ja: `${names}は定額法で計算しました。全額を経費にできるのは、青色申告で年300万円までです。`,
    en: `${names}: straight line applies. A full write-off needs a blue return and is capped at ¥3 million a year.`,
  };
  return names !== '' && { code: 'write_off_refused', severity: 'caution', target: 'assets', message };
};

const checkSelfMedication: WarningCheck = ({ incomeTax }) => {
  const message = {
    ja: 'セルフメディケーション税制の明細書は作成されません。別に作って提出してください。',
    en: 'The self-medication statement is not generated. Prepare and submit it separately.',
  };
  return (
    incomeTax.deductions.selfMedication > 0 && {
      code: 'self_medication',
      severity: 'caution',
      target: 'deductions',
      message,
    }
  );
};

const checkMissingBalances: WarningCheck = ({ source, settings }) => {
  const message = {
    ja: '事業用の口座やローンの残高は0円として貸借対照表を作りました。税額には影響しません。',
    en: 'The balance sheet assumes no business bank account or loan. This does not affect the tax.',
  };
  return (
    settings.isBlue &&
    !settings.hasSimpleBooks &&
    !source.answers.balances && { code: 'balances_missing', severity: 'info', target: 'balances', message }
  );
};

const CHECKS = [
  checkEstimateYear,
  checkOverriddenChoice,
  checkConsumptionDraft,
  checkExemptButRegistered,
  checkSalesLimit,
  checkAssetSales,
  checkLateFiling,
  checkUnreviewedAssets,
  checkRefusedWriteOffs,
  checkSelfMedication,
  ...RECORD_CHECKS,
  ...LEDGER_CHECKS,
  checkMissingBaseSales,
  checkMissingBalances,
];

export function listWarnings(calculation: TaxCalculation): TaxWarning[] {
  return CHECKS.flatMap((check) => check(calculation) || []);
}
