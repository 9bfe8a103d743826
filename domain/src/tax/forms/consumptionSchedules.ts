import { sumAmounts } from '../../money';
import { ASSET_ACCOUNTS } from '../books/accounts';
import type { JournalEntry } from '../books/journalEntry';
import type { TaxCalculation } from '../filing/calculation';
import {
  type ConsumptionTax,
  type ConsumptionTaxInput,
  RELIEF_PERCENTS,
  splitSalesByClass,
  sumPurchasesByRate,
} from '../rules/consumptionTax';
import { extractNationalTax, mapRates, removeTax, sumRates } from '../rules/rateAmounts';
import { defineSection, type FormSection, getPayablePart, getRefundPart, type LineDefinition } from './form';

/** 付表1-3 (`DS`) and 付表4-3 (`DU`), which differ only in their elements. */
function buildTaxByRateSchedule(prefix: 'DS' | 'DU', tax: ConsumptionTax): FormSection {
  const isGeneral = prefix === 'DS';
  return defineSection(
    `付表${isGeneral ? 1 : 4}-3 税率別消費税額計算表 兼 地方消費税の課税標準となる消費税額計算表`,
    [
      ['1', '課税標準額', `${prefix}B00000`, tax.taxBase],
      ['1-1', '課税資産の譲渡等の対価の額', isGeneral ? 'DSC00010' : 'DUC00000', tax.netSales],
      ['2', '消費税額', `${prefix}D00000`, tax.outputTax],
      ['4', '控除対象仕入税額', `${prefix}F00010`, tax.inputCredit],
      ['7', '控除税額小計', isGeneral ? 'DSF00210' : 'DUF00130', tax.inputCredit],
      ['8', '控除不足還付税額', `${prefix}G00000`, getRefundPart(tax.national)],
      ['9', '差引税額', `${prefix}H00000`, getPayablePart(tax.national)],
      ['10', '地方消費税の課税標準 控除不足還付税額', `${prefix}I00010`, getRefundPart(tax.national)],
      ['11', '地方消費税の課税標準 差引税額', `${prefix}I00020`, getPayablePart(tax.national)],
      ['12', '譲渡割額 還付額', `${prefix}J00010`, getRefundPart(tax.local)],
      ['13', '譲渡割額 納税額', `${prefix}J00020`, getPayablePart(tax.local)],
    ],
  );
}

function buildPurchaseSchedule(input: ConsumptionTaxInput, tax: ConsumptionTax): FormSection {
  const netSales = sumRates(tax.netSales);
  return defineSection('付表2-3 課税売上割合・控除対象仕入税額等の計算表', [
    ['1', '課税売上額（税抜き）', 'DTB00010', tax.netSales],
    ['4', '課税資産の譲渡等の対価の額（1＋2＋3）', 'DTB00070', netSales],
    ['5', '課税資産の譲渡等の対価の額（4の金額）', 'DTC00010', netSales],
    ['7', '資産の譲渡等の対価の額（5＋6）', 'DTC00030', netSales],
    ['8', '課税売上割合（4／7）は100％'],
    [
      '9',
      '課税仕入れに係る支払対価の額（税込み）',
      'DTE00010',
      mapRates((rate) => input.purchases?.[rate] ?? 0),
    ],
    ['10', '課税仕入れに係る消費税額', 'DTE00050', tax.purchaseCredit],
    [
      '11',
      '適格請求書発行事業者以外の者から行った課税仕入れに係る支払対価の額（経過措置・税込み）',
      'DTE00270',
      sumPurchasesByRate(input.transitionalPurchases ?? []),
    ],
    ['12', '経過措置により課税仕入れに係る消費税額とみなされる額', 'DTE00310', tax.transitionalCredit],
    ['17', '課税仕入れ等の税額の合計額', 'DTE00230', tax.inputCredit],
    ['18', '課税売上高が5億円以下、かつ、課税売上割合が95％以上の場合', 'DTF00000', tax.inputCredit],
    ['26', '控除対象仕入税額', 'DTI00010', tax.inputCredit, 'total'],
  ]);
}

export const hasAssetSales = (input: ConsumptionTaxInput): boolean =>
  sumRates(splitSalesByClass(input).assets) > 0;

function buildDeemedCreditSchedule(input: ConsumptionTaxInput, tax: ConsumptionTax): FormSection {
  const { main, assets } = splitSalesByClass(input);
  const [mainSales, assetSales] = [removeTax(main), removeTax(assets)];
  const [mainTax, assetTax] = [extractNationalTax(main), extractNationalTax(assets)];
  const creditLines: LineDefinition[] = hasAssetSales(input)
    ? [
        [
          '6',
          '事業区分別の課税売上高（税抜き）の合計額',
          'DVD00020',
          mapRates((rate) => mainSales[rate] + assetSales[rate]),
        ],
        ['10', '第四種事業（固定資産の売却）', '', assetSales],
        ['11', '第五種事業（運輸業）', '', mainSales],
        [
          '13',
          '事業区分別の消費税額の合計額',
          'DVD00430',
          mapRates((rate) => mainTax[rate] + assetTax[rate]),
        ],
        ['17', '第四種事業', 'DVD00590', assetTax],
        ['18', '第五種事業', 'DVD00630', mainTax],
        ['20', '原則計算を適用する場合', 'DVE00010', tax.inputCredit],
        ['37', '選択した控除対象仕入税額', 'DVE00720', tax.inputCredit, 'total'],
      ]
    : [['5', '控除対象仕入税額（4×みなし仕入率50％・第五種事業）', '', tax.inputCredit, 'total']];
  return defineSection('付表5-3 控除対象仕入税額等の計算表', [
    ['1', '課税標準額に対する消費税額', 'DVB00010', tax.outputTax],
    ['4', '控除対象仕入税額の計算の基礎となる消費税額', 'DVB00130', tax.outputTax],
    ...creditLines,
  ]);
}

function buildReliefSchedule(tax: ConsumptionTax, creditPercent: number): FormSection {
  return defineSection('付表6 税率別消費税額計算表（小規模事業者に係る税額控除に関する経過措置）', [
    ['1', '課税資産の譲渡等の対価の額', 'AYB00010', tax.netSales],
    ['2', '課税標準額', 'AYB00050', tax.taxBase],
    ['3', '課税標準額に対する消費税額', 'AYB00090', tax.outputTax],
    ['6', '控除対象仕入税額の計算の基礎となる消費税額', 'AYB00210', tax.outputTax],
    ['7', `特別控除税額（6×${creditPercent}％）`, 'AYC00010', tax.inputCredit, 'total'],
  ]);
}

export function listAssetPurchases({ books }: TaxCalculation): JournalEntry[] {
  return books.journal.filter(
    ({ debit, taxClass }) =>
      taxClass?.kind === 'purchase' && ASSET_ACCOUNTS.some((account) => account === debit),
  );
}

/** The purchase table of 消費税の還付申告に関する明細書. */
function buildRefundSchedule(calculation: TaxCalculation, tax: ConsumptionTax): FormSection {
  const {
    books,
    profitAndLoss: { expenseTotal },
  } = calculation;
  const purchases = sumAmounts(books.journal.filter(({ taxClass }) => taxClass?.kind === 'purchase'));
  const assetPurchases = sumAmounts(listAssetPurchases(calculation));
  const untaxedExpenses = expenseTotal + assetPurchases - purchases;
  return defineSection('消費税の還付申告に関する明細書 仕入金額等の明細（税込）', [
    ['2', '必要経費 決算額', 'CJD00090', expenseTotal],
    ['2', '必要経費 課税仕入れにならないもの', 'CJD00100', untaxedExpenses],
    ['2', '必要経費 課税仕入高', 'CJD00110', purchases - assetPurchases],
    ['3', '固定資産等の取得価額 決算額', 'CJD00130', assetPurchases],
    ['3', '固定資産等の取得価額 課税仕入高', 'CJD00150', assetPurchases],
    ['4', '小計 決算額', 'CJD00170', expenseTotal + assetPurchases],
    ['4', '小計 課税仕入れにならないもの', 'CJD00180', untaxedExpenses],
    ['4', '小計 課税仕入高', 'CJD00190', purchases],
    ['12', '課税仕入高の合計額', 'CJD00510', purchases],
    ['13', '課税仕入れ等の税額の合計額', 'CJD00520', sumRates(tax.inputCredit), 'total'],
  ]);
}

export function buildConsumptionSchedules(calculation: TaxCalculation, tax: ConsumptionTax): FormSection[] {
  const input = calculation.consumptionTaxInput;
  if (tax.method === 'simplified')
    return [buildTaxByRateSchedule('DU', tax), buildDeemedCreditSchedule(input, tax)];
  if (tax.method !== 'general') return [buildReliefSchedule(tax, RELIEF_PERCENTS[tax.method])];
  const refundSchedules = tax.national < 0 ? [buildRefundSchedule(calculation, tax)] : [];
  return [buildTaxByRateSchedule('DS', tax), buildPurchaseSchedule(input, tax), ...refundSchedules];
}
