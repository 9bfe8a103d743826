import { listTopCounterparties } from '../books/statements';
import type { TaxCalculation } from '../filing/calculation';
import { buildConsumptionSchedules, hasAssetSales, listAssetPurchases } from '../forms/consumptionSchedules';
import {
  type ConsumptionTax,
  type ConsumptionTaxInput,
  splitSalesByClass,
  TRANSPORT_CLASS,
} from '../rules/consumptionTax';
import { type RateAmounts, removeTax, sumRates } from '../rules/rateAmounts';
import { toEtaxText } from './characters';
import {
  type BoxPicker,
  buildCheck,
  buildCode,
  buildDate,
  buildReferences,
  createBoxPicker,
  type EtaxForm,
  type XmlTree,
} from './elements';

const TAX_INCLUDED_CODE = 1;
const REFUND_ROW_LIMIT = 5;

interface ClassSales {
  netSales: RateAmounts;
  total: number;
  /** Truncated to one decimal. */
  percent: string;
}

/** Net sales of 第4種 (`assets`) and 第5種 (`main`). */
export function summarizeClassSales(input: ConsumptionTaxInput): Record<'main' | 'assets', ClassSales> {
  const grossSales = splitSalesByClass(input);
  const [main, assets] = [removeTax(grossSales.main), removeTax(grossSales.assets)];
  const combinedTotal = Math.max(1, sumRates(main) + sumRates(assets));
  const summarizeNetSales = (netSales: RateAmounts): ClassSales => ({
    netSales,
    total: sumRates(netSales),
    percent: (Math.floor((1000 * sumRates(netSales)) / combinedTotal) / 10).toFixed(1),
  });
  return { main: summarizeNetSales(main), assets: summarizeNetSales(assets) };
}

function buildPeriod(prefix: string): XmlTree {
  return {
    [`${prefix}00010`]: buildReferences({
      [`${prefix}00020`]: 'KAZEI_KIKAN_FROM',
      [`${prefix}00030`]: 'KAZEI_KIKAN_TO',
    }),
  };
}

function buildHeader(prefix: string): XmlTree {
  return {
    [`${prefix}00000`]: { ...buildPeriod(prefix), ...buildReferences({ [`${prefix}00040`]: 'NOZEISHA_NM' }) },
  };
}

function buildGeneralSchedules(pickBoxes: BoxPicker): EtaxForm[] {
  const taxByRate = {
    ...buildHeader('DSA'),
    ...pickBoxes('DSB00000'),
    DSC00000: pickBoxes('DSC00010'),
    ...pickBoxes('DSD00000'),
    DSF00000: pickBoxes('DSF00010 DSF00210'),
    ...pickBoxes('DSG00000 DSH00000'),
    DSI00000: pickBoxes('DSI00010 DSI00020'),
    DSJ00000: pickBoxes('DSJ00010 DSJ00020'),
  };
  const purchases = {
    ...buildHeader('DTA'),
    DTB00000: pickBoxes('DTB00010 DTB00070'),
    DTC00000: pickBoxes('DTC00010 DTC00030'),
    DTD00000: '100.00',
    DTE00000: pickBoxes('DTE00010 DTE00050 DTE00270 DTE00310 DTE00230'),
    ...pickBoxes('DTF00000'),
    DTI00000: pickBoxes('DTI00010'),
  };
  return [
    { id: 'SHB017', content: taxByRate },
    { id: 'SHB033', content: purchases },
  ];
}

/** 消費税の還付申告に関する明細書. */
function buildRefundStatement(calculation: TaxCalculation, pickBoxes: BoxPicker): EtaxForm {
  const assetPurchases = listAssetPurchases(calculation).sort(
    (first, second) => second.amount - first.amount,
  );
  const sales = calculation.books.journal.filter(({ taxClass }) => taxClass?.kind === 'sale');
  const firstPage = {
    CJA00000: {
      ...buildPeriod('CJA'),
      ...buildReferences({ CJA00040: 'NOZEISHA_ADR', CJA00050: 'NOZEISHA_NM' }),
    },
    CJB00000:
      assetPurchases.length > 0
        ? { CJB00020: buildCheck(true) }
        : { CJB00030: { CJB00040: buildCheck(true), CJB00050: '課税仕入れが課税売上げを上回ったため' } },
    CJC00000: {
      CJC00010: {
        CJC00020: buildCode(TAX_INCLUDED_CODE),
        CJC00030: listTopCounterparties(sales, REFUND_ROW_LIMIT).map(({ name, amount }) => ({
          CJC00040: '運送業務',
          CJC00060: '継続',
          CJC00070: amount,
          CJC00080: toEtaxText(name, 30),
        })),
      },
    },
  };
  const purchases = {
    CJD00010: {
      CJD00020: buildCode(TAX_INCLUDED_CODE),
      CJD00030: {
        CJD00080: pickBoxes('CJD00090 CJD00100 CJD00110'),
        CJD00120: pickBoxes('CJD00130 CJD00150'),
        CJD00160: pickBoxes('CJD00170 CJD00180 CJD00190'),
      },
      ...pickBoxes('CJD00510 CJD00520'),
    },
    CJD00620: {
      CJD00630: buildCode(TAX_INCLUDED_CODE),
      CJD00640: assetPurchases
        .slice(0, REFUND_ROW_LIMIT)
        .map(({ debit, date, amount, counterparty = '' }) => ({
          CJD00650: debit,
          CJD00660: buildDate(date),
          CJD00670: amount,
          CJD00680: toEtaxText(counterparty, 30),
        })),
    },
  };
  return { id: 'SHC025', content: { 'SHC025-1': firstPage, 'SHC025-2': { CJD00000: purchases } } };
}

function buildDeemedCreditPages(
  input: ConsumptionTaxInput,
  { inputCredit }: ConsumptionTax,
  pickBoxes: BoxPicker,
): XmlTree {
  const creditBase = { ...buildHeader('DVA'), DVB00000: pickBoxes('DVB00010 DVB00130') };
  if (!hasAssetSales(input)) {
    const singleClass = {
      DVC00010: buildCode(TRANSPORT_CLASS),
      DVC00020: inputCredit[8],
      DVC00030: inputCredit[10],
      DVC00040: sumRates(inputCredit),
    };
    return { 'SHB067-1': { ...creditBase, DVC00000: singleClass } };
  }
  const { main, assets } = summarizeClassSales(input);
  const salesByClass = {
    ...pickBoxes('DVD00020'),
    DVD00240: {
      DVD00260: assets.netSales[10],
      DVD00270: { DVD00280: assets.total, DVD00290: assets.percent },
    },
    DVD00300: {
      DVD00310: main.netSales[8],
      DVD00320: main.netSales[10],
      DVD00330: { DVD00340: main.total, DVD00350: main.percent },
    },
  };
  return {
    'SHB067-1': {
      ...creditBase,
      DVD00000: { DVD00010: salesByClass, DVD00420: pickBoxes('DVD00430 DVD00590 DVD00630') },
    },
    'SHB067-2': { DVE00000: pickBoxes('DVE00010 DVE00720') },
  };
}

function buildSimplifiedSchedules(
  input: ConsumptionTaxInput,
  tax: ConsumptionTax,
  pickBoxes: BoxPicker,
): EtaxForm[] {
  const taxByRate = {
    ...buildHeader('DUA'),
    ...pickBoxes('DUB00000 DUC00000 DUD00000'),
    DUF00000: pickBoxes('DUF00010 DUF00130'),
    ...pickBoxes('DUG00000 DUH00000'),
    DUI00000: pickBoxes('DUI00010 DUI00020'),
    DUJ00000: pickBoxes('DUJ00010 DUJ00020'),
  };
  return [
    { id: 'SHB047', content: taxByRate },
    { id: 'SHB067', content: buildDeemedCreditPages(input, tax, pickBoxes) },
  ];
}

export function buildScheduleForms(calculation: TaxCalculation, tax: ConsumptionTax): EtaxForm[] {
  const pickBoxes = createBoxPicker(buildConsumptionSchedules(calculation, tax));
  if (tax.method === 'simplified')
    return buildSimplifiedSchedules(calculation.consumptionTaxInput, tax, pickBoxes);
  if (tax.method === 'general')
    return [
      ...buildGeneralSchedules(pickBoxes),
      ...(tax.national < 0 ? [buildRefundStatement(calculation, pickBoxes)] : []),
    ];
  const relief = {
    ...buildHeader('AYA'),
    AYB00000: pickBoxes('AYB00010 AYB00050 AYB00090 AYB00210'),
    AYC00000: pickBoxes('AYC00010'),
  };
  return [{ id: 'SHB070', content: relief }];
}
