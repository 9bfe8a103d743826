import type { TaxCalculation } from '../filing/calculation';
import { buildConsumptionSections, getTagPrefixes } from '../forms/consumptionBoxes';
import type { ConsumptionTax } from '../rules/consumptionTax';
import { buildScheduleForms, summarizeClassSales } from './consumptionScheduleForms';
import {
  type BoxPicker,
  buildCheck,
  buildCode,
  buildReferences,
  createBoxPicker,
  type XmlTree,
} from './elements';
import { buildEnvelope, buildRefundAccountReference, type EtaxContext } from './envelope';

const NOT_APPLIED = buildCode(2);
const FULL_CREDIT_CODE = 3;
const RELIEF_CODE = 8;

const toThousands = (amount: number): number => Math.round(amount / 1000);

/** Returns a function that expands element numbers to space-separated tags: `10, 20` to `AAJ00010 AAJ00020`. */
function createTagFormatter(prefix: string): (...numbers: number[]) => string {
  return (...numbers) => numbers.map((number) => prefix + String(number).padStart(5, '0')).join(' ');
}

function buildFirstHeader({ calculation, filer }: EtaxContext, tax: ConsumptionTax): XmlTree {
  const tag = createTagFormatter(getTagPrefixes(calculation).header);
  return {
    [tag(0)]: {
      ...buildReferences({ [tag(20)]: 'ZEIMUSHO', [tag(30)]: 'NOZEISHA_ADR' }),
      [tag(50)]: buildReferences({ [tag(70)]: 'NOZEISHA_YAGO' }),
      [tag(90)]: buildReferences({ [tag(100)]: 'NOZEISHA_NM_KN', [tag(110)]: 'NOZEISHA_NM' }),
      [tag(120)]: buildReferences({ [tag(130)]: 'KAZEI_KIKAN_FROM', [tag(140)]: 'KAZEI_KIKAN_TO' }),
      ...buildReferences({ [tag(150)]: 'SHINKOKU_KBN' }),
      [tag(190)]: buildRefundAccountReference(filer, tax.totalPayable),
    },
  };
}

function buildTaxAmounts(calculation: TaxCalculation, pickBoxes: BoxPicker): XmlTree {
  const prefixes = getTagPrefixes(calculation);
  const [nationalTag, localTag, notesTag] = [
    createTagFormatter(prefixes.national),
    createTagFormatter(prefixes.local),
    createTagFormatter(prefixes.notes),
  ];
  const { hasSimplifiedElection } = calculation.settings.consumption;
  return {
    [nationalTag(0)]: {
      ...pickBoxes(nationalTag(10, 20)),
      [nationalTag(40)]: pickBoxes(nationalTag(50, 80)),
      ...pickBoxes(nationalTag(90, 100, 110, 120, 130)),
      ...(hasSimplifiedElection
        ? pickBoxes('ABI00170 ABI00180')
        : { AAJ00170: pickBoxes('AAJ00180 AAJ00190') }),
    },
    [localTag(0)]: {
      [localTag(10)]: pickBoxes(localTag(20, 30)),
      [localTag(40)]: pickBoxes(localTag(50, 60)),
      ...pickBoxes(localTag(70, 80, 90, 130)),
    },
    [notesTag(0)]: Object.fromEntries([10, 20, 30, 40].map((number) => [notesTag(number), NOT_APPLIED])),
  };
}

/** 参考事項. */
function buildReferenceItems(
  { settings, consumptionTaxInput }: TaxCalculation,
  { method }: ConsumptionTax,
): XmlTree {
  const { hasSimplifiedElection, enteredBaseSales } = settings.consumption;
  if (!hasSimplifiedElection) {
    const methodCode = buildCode(method === 'general' ? FULL_CREDIT_CODE : RELIEF_CODE);
    return {
      AAM00000: {
        AAM00010: NOT_APPLIED,
        AAM00020: methodCode,
        AAM00030: Math.floor((enteredBaseSales ?? 0) / 1000),
      },
    };
  }
  if (method !== 'simplified') return { ABL00000: { ABL00010: NOT_APPLIED }, ABY00000: buildCheck(true) };

  const { main, assets } = summarizeClassSales(consumptionTaxInput);
  const salesByClass = {
    ABL00120: assets.total > 0 && { ABL00130: toThousands(assets.total), ABL00140: assets.percent },
    ABL00150: { ABL00160: toThousands(main.total), ABL00170: main.percent },
  };
  return { ABL00000: { ABL00010: NOT_APPLIED, ABL00020: salesByClass, ABL00210: NOT_APPLIED } };
}

function buildSecondPage(calculation: TaxCalculation, pickBoxes: BoxPicker): XmlTree {
  const prefixes = getTagPrefixes(calculation);
  const tag = createTagFormatter(prefixes.secondHeader);
  const pickGroup = (prefix: string, numbers: number[]): XmlTree => ({
    [`${prefix}00000`]: pickBoxes(createTagFormatter(prefix)(...numbers)),
  });
  return {
    [tag(0)]: {
      ...buildReferences({ [tag(10)]: 'NOZEISHA_ADR' }),
      [tag(30)]: buildReferences({ [tag(50)]: 'NOZEISHA_YAGO' }),
      [tag(60)]: buildReferences({ [tag(70)]: 'NOZEISHA_NM_KN', [tag(80)]: 'NOZEISHA_NM' }),
      [tag(90)]: buildReferences({ [tag(100)]: 'KAZEI_KIKAN_FROM', [tag(110)]: 'KAZEI_KIKAN_TO' }),
      ...buildReferences({ [tag(120)]: 'SHINKOKU_KBN' }),
    },
    ...pickBoxes(`${prefixes.base}00000`),
    ...pickGroup(prefixes.sales, [40, 50, 60]),
    ...pickBoxes(`${prefixes.tax}00000`),
    ...pickGroup(prefixes.taxByRate, [40, 50]),
    ...pickGroup(prefixes.localBase, [10, 40]),
  };
}

/** A relief goes on the 簡易 return only while a 簡易課税 election is in force. */
export function buildConsumptionTaxFile(context: EtaxContext, tax: ConsumptionTax): XmlTree {
  const { calculation } = context;
  const [procedureId, formId] = calculation.settings.consumption.hasSimplifiedElection
    ? (['RSH0030', 'SHA020'] as const)
    : (['RSH0010', 'SHA010'] as const);
  const pickBoxes = createBoxPicker(buildConsumptionSections(calculation, tax));
  const content = {
    [`${formId}-1`]: {
      ...buildFirstHeader(context, tax),
      ...buildTaxAmounts(calculation, pickBoxes),
      ...buildReferenceItems(calculation, tax),
    },
    [`${formId}-2`]: buildSecondPage(calculation, pickBoxes),
  };
  return buildEnvelope(procedureId, context, [
    { id: formId, content },
    ...buildScheduleForms(calculation, tax),
  ]);
}
