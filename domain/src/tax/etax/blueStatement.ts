import { getYearPeriod } from '../../dates';
import { sumBy } from '../../money';
import type { TaxCalculation } from '../filing/calculation';
import { RELATION_NAMES } from '../forms/incomeReturnDetails';
import { buildBlueStatementSections, listFreeLines } from '../forms/statementBoxes';
import { buildStatementDetails, type StatementDetails } from '../forms/statementDetails';
import { BASIC_BLUE_LIMIT } from '../rules/businessDeductions';
import { calculateYearEndAge } from '../rules/personalDeductions';
import { buildBalanceSheetElement } from './balanceSheet';
import { toEtaxText } from './characters';
import {
  buildMonthDay,
  buildReference,
  buildReferences,
  createBoxPicker,
  type EtaxForm,
  offsetTag,
  type XmlTree,
} from './elements';
import type { EtaxContext } from './envelope';
import { buildDepreciationTables, buildStatementHeader } from './statementParts';

const MONTH_TAG_STEP = 30;

const REPEATED_HEADERS = {
  2: {
    AMF00538: buildReference('NENBUN'),
    AMF00540: buildReferences({ AMF00550: 'NOZEISHA_NM_KN', AMF00560: 'NOZEISHA_NM' }),
  },
  3: {
    AMK00000: buildReference('NENBUN'),
    AML00000: buildReferences({ AML00010: 'NOZEISHA_NM_KN', AML00020: 'NOZEISHA_NM' }),
  },
};

function buildProfitAndLossPage({ calculation, filer }: EtaxContext): XmlTree {
  const { from, to } = getYearPeriod(calculation.source.year);
  const pickBoxes = createBoxPicker(buildBlueStatementSections(calculation));
  const amounts = {
    ...pickBoxes('AMF00100 AMF00170'),
    AMF00180: {
      ...pickBoxes('AMF00190 AMF00220 AMF00230 AMF00250 AMF00260 AMF00270'),
      ...pickBoxes('AMF00280 AMF00290 AMF00310 AMF00320 AMF00330 AMF00340'),
      AMF00355: listFreeLines(calculation.books.closing).map(({ account, amount }) => ({
        AMF00060: account,
        AMF00360: amount,
      })),
      ...pickBoxes('AMF00370 AMF00380'),
    },
    ...pickBoxes('AMF00390'),
    AMF00400: { AMF00450: pickBoxes('AMF00460 AMF00490') },
    ...pickBoxes('AMF00500 AMF00510 AMF00530'),
  };
  return {
    AMA00000: buildReference('NENBUN'),
    AMB00000: buildStatementHeader('AMB', filer),
    AMF00000: {
      AMF00010: {
        AMF00020: { AMF00030: buildMonthDay(from), AMF00040: buildMonthDay(to) },
        AMF00090: amounts,
      },
    },
  };
}

function buildMonthlySales({ books, profitAndLoss }: TaxCalculation, details: StatementDetails): XmlTree {
  const months = details.monthlySales.map((amount, index) => {
    const monthTag = offsetTag('AMF00590', index * MONTH_TAG_STEP);
    return [monthTag, { [offsetTag(monthTag, 10)]: amount }] as const;
  });
  return {
    ...Object.fromEntries(months),
    AMF00960: books.closing.雑収入,
    AMF00970: { AMF00980: profitAndLoss.revenue },
    AMF00993: { AMF00995: details.reducedRateSales },
  };
}

function buildWages(
  { source, books: { closing }, familyWorkers }: TaxCalculation,
  { employees, unlistedWages }: StatementDetails,
): XmlTree {
  return {
    AMF01070: {
      AMF01080: employees.map(({ name, amount }) => ({
        AMF01090: toEtaxText(name, 30),
        AMF01120: { AMF01130: amount, AMF01150: amount },
      })),
      AMF01170: { AMF01200: { AMF01210: unlistedWages, AMF01230: unlistedWages } },
      AMF01250: { AMF01270: { AMF01280: closing.給料賃金, AMF01300: closing.給料賃金 } },
    },
    AMF01320: {
      AMF01330: familyWorkers.map(({ name, relation, birthDate, workMonths, amount }) => ({
        AMF01340: toEtaxText(name, 30),
        AMF01350: RELATION_NAMES[relation],
        AMF01360: Math.max(0, calculateYearEndAge(source.year, birthDate)),
        AMF01370: workMonths,
        AMF01380: { AMF01390: amount, AMF01410: amount },
      })),
      AMF01430: {
        AMF01440: sumBy(familyWorkers, ({ workMonths }) => workMonths),
        AMF01450: { AMF01460: closing.専従者給与, AMF01480: closing.専従者給与 },
      },
    },
  };
}

function buildSecondPage({ calculation, format }: EtaxContext, details: StatementDetails): XmlTree {
  const {
    settings,
    profitAndLoss,
    incomeTax: { blueDeduction },
  } = calculation;
  return {
    ...(format.blueHeaderPage === 2 && REPEATED_HEADERS[2]),
    AMF00580: buildMonthlySales(calculation, details),
    ...buildWages(calculation, details),
    AMF02120: details.landlords.map(({ name, amount, deductible }) => ({
      AMF02130: { AMF02150: toEtaxText(name, 30) },
      AMF02160: '駐車場',
      AMF02170: { AMF02200: amount },
      AMF02210: deductible,
    })),
    AMF01500: {
      AMF01520: Math.max(0, profitAndLoss.profit),
      ...(settings.blueLimit > BASIC_BLUE_LIMIT
        ? { AMF01530: { AMF01550: blueDeduction } }
        : { AMF01560: { AMF01580: blueDeduction } }),
    },
  };
}

function buildThirdPages({ calculation, format }: EtaxContext, details: StatementDetails): XmlTree[] {
  const [firstTable, ...continuedTables] = buildDepreciationTables(
    'blue',
    details.depreciationRows,
    format.depreciationRowsPerPage,
  );
  const firstPage = {
    ...(format.blueHeaderPage === 3 && REPEATED_HEADERS[3]),
    AMF02220: {
      AMF02230: details.clients.map(({ name, address, amount }) => ({
        AMF02240: toEtaxText(name, 30),
        AMF02250: toEtaxText(address, 100),
        AMF02290: amount,
      })),
      AMF02300: details.unlistedSales + calculation.books.closing.雑収入,
      AMF02310: calculation.profitAndLoss.revenue,
    },
    AMF01590: firstTable,
    AMF01870: details.lenders.map(({ name, amount, deductible }) => ({
      AMF01880: { AMF01900: toEtaxText(name, 30) },
      AMF01920: amount,
      AMF01930: deductible,
    })),
  };
  return [firstPage, ...continuedTables.map((table) => ({ AMF01590: table }))];
}

export function buildBlueStatement(context: EtaxContext): EtaxForm {
  const { calculation } = context;
  const details = buildStatementDetails(calculation);
  const content = {
    'KOA210-1': buildProfitAndLossPage(context),
    'KOA210-2': buildSecondPage(context, details),
    'KOA210-3': buildThirdPages(context, details),
    'KOA210-4': !calculation.settings.hasSimpleBooks && { AMG00000: buildBalanceSheetElement(calculation) },
  };
  return { id: 'KOA210', content };
}
