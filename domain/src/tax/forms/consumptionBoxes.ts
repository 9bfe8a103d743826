import type { TaxCalculation } from '../filing/calculation';
import type { ConsumptionTax } from '../rules/consumptionTax';
import { sumRates } from '../rules/rateAmounts';
import { defineSection, type FormSection, getPayablePart, getRefundPart, type LineDefinition } from './form';

/** The general and the 簡易 return number their elements alike, under different prefixes. */
const TAG_PREFIXES = {
  general: {
    header: 'AAI',
    national: 'AAJ',
    local: 'AAK',
    notes: 'AAL',
    secondHeader: 'AAN',
    base: 'AAP',
    sales: 'AAQ',
    tax: 'AAS',
    taxByRate: 'AAT',
    localBase: 'AAW',
  },
  simplified: {
    header: 'ABH',
    national: 'ABI',
    local: 'ABJ',
    notes: 'ABK',
    secondHeader: 'ABM',
    base: 'ABO',
    sales: 'ABP',
    tax: 'ABR',
    taxByRate: 'ABS',
    localBase: 'ABV',
  },
};

export function getTagPrefixes({ settings }: TaxCalculation): typeof TAG_PREFIXES.general {
  return TAG_PREFIXES[settings.consumption.hasSimplifiedElection ? 'simplified' : 'general'];
}

/** Boxes 15 and 16. The reliefs leave this year's sales blank. */
function defineSalesLines(
  { settings: { consumption } }: TaxCalculation,
  { method, netSales }: ConsumptionTax,
): LineDefinition[] {
  const sales = method === 'general' || method === 'simplified' ? sumRates(netSales) : 0;
  return consumption.hasSimplifiedElection
    ? [
        ['15', 'この課税期間の課税売上高', 'ABI00170', sales],
        ['16', '基準期間の課税売上高', 'ABI00180', consumption.enteredBaseSales ?? 0],
      ]
    : [
        ['15', '課税売上割合 課税資産の譲渡等の対価の額', 'AAJ00180', sales],
        ['16', '課税売上割合 資産の譲渡等の対価の額', 'AAJ00190', sales],
      ];
}

/** 第一表 (national, then local tax) and 第二表. */
export function buildConsumptionSections(
  calculation: TaxCalculation,
  tax: ConsumptionTax,
): [FormSection, FormSection, FormSection] {
  const prefix = getTagPrefixes(calculation);
  const {
    consumption,
    otherIncome: { interimNational, interimLocal },
  } = calculation.settings;
  const nationalBalance = getPayablePart(tax.national) - interimNational;
  const localBalance = getPayablePart(tax.local) - interimLocal;
  return [
    defineSection('第一表 消費税の税額の計算', [
      ['1', '課税標準額', `${prefix.national}00010`, sumRates(tax.taxBase), 'total'],
      ['2', '消費税額', `${prefix.national}00020`, sumRates(tax.outputTax)],
      ['3', consumption.hasSimplifiedElection ? '貸倒回収に係る消費税額' : '控除過大調整税額'],
      ['4', '控除対象仕入税額', `${prefix.national}00050`, sumRates(tax.inputCredit)],
      ['5', '返還等対価に係る税額'],
      ['6', '貸倒れに係る税額'],
      ['7', '控除税額小計（4＋5＋6）', `${prefix.national}00080`, sumRates(tax.inputCredit)],
      ['8', '控除不足還付税額（7－2－3）', `${prefix.national}00090`, getRefundPart(tax.national)],
      ['9', '差引税額（2＋3－7）', `${prefix.national}00100`, getPayablePart(tax.national)],
      ['10', '中間納付税額', `${prefix.national}00110`, interimNational],
      ['11', '納付税額（9－10）', `${prefix.national}00120`, getPayablePart(nationalBalance), 'total'],
      ['12', '中間納付還付税額（10－9）', `${prefix.national}00130`, getRefundPart(nationalBalance)],
      ...defineSalesLines(calculation, tax),
    ]),
    defineSection('第一表 地方消費税の税額の計算', [
      ['17', '控除不足還付税額', `${prefix.local}00020`, getRefundPart(tax.national)],
      ['18', '差引税額', `${prefix.local}00030`, getPayablePart(tax.national)],
      ['19', '譲渡割額 還付額', `${prefix.local}00050`, getRefundPart(tax.local)],
      ['20', '譲渡割額 納税額', `${prefix.local}00060`, getPayablePart(tax.local)],
      ['21', '中間納付譲渡割額', `${prefix.local}00070`, interimLocal],
      ['22', '納付譲渡割額（20－21）', `${prefix.local}00080`, getPayablePart(localBalance), 'total'],
      ['23', '中間納付還付譲渡割額（21－20）', `${prefix.local}00090`, getRefundPart(localBalance)],
      [
        '26',
        '消費税及び地方消費税の合計（納付又は還付）税額',
        `${prefix.local}00130`,
        tax.totalPayable,
        'total',
      ],
    ]),
    defineSection('第二表 課税標準額等の内訳書', [
      ['1', '課税標準額', `${prefix.base}00000`, sumRates(tax.taxBase)],
      ['5', '課税資産の譲渡等の対価の額 6.24％適用分', `${prefix.sales}00040`, tax.netSales[8]],
      ['6', '課税資産の譲渡等の対価の額 7.8％適用分', `${prefix.sales}00050`, tax.netSales[10]],
      ['7', '課税資産の譲渡等の対価の額の合計額', `${prefix.sales}00060`, sumRates(tax.netSales)],
      ['11', '消費税額', `${prefix.tax}00000`, sumRates(tax.outputTax)],
      ['15', '11の内訳 6.24％適用分', `${prefix.taxByRate}00040`, tax.outputTax[8]],
      ['16', '11の内訳 7.8％適用分', `${prefix.taxByRate}00050`, tax.outputTax[10]],
      ['17', '返還等対価に係る税額'],
      ['20', '地方消費税の課税標準となる消費税額', `${prefix.localBase}00010`, tax.national],
      ['23', '6.24％及び7.8％適用分', `${prefix.localBase}00040`, tax.national],
    ]),
  ];
}
