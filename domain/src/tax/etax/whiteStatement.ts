import { getYearPeriod } from '../../dates';
import { sumBy } from '../../money';
import type { TaxCalculation } from '../filing/calculation';
import { RELATION_NAMES } from '../forms/incomeReturnDetails';
import { buildWhiteStatementSections, listFreeLines } from '../forms/statementBoxes';
import { buildStatementDetails, type StatementDetails } from '../forms/statementDetails';
import { calculateYearEndAge } from '../rules/personalDeductions';
import { toEtaxText } from './characters';
import {
  buildCode,
  buildMonthDay,
  buildReference,
  createBoxPicker,
  type EtaxForm,
  type XmlTree,
} from './elements';
import type { EtaxContext } from './envelope';
import { buildDepreciationTables, buildStatementHeader } from './statementParts';

const BUSINESS_INCOME_CODE = 1;

function buildAmounts(calculation: TaxCalculation): XmlTree {
  const pickBoxes = createBoxPicker(buildWhiteStatementSections(calculation));
  return {
    AIG00020: pickBoxes('AIG00030 AIG00050 AIG00060'),
    ...pickBoxes('AIG00130'),
    AIG00140: {
      ...pickBoxes('AIG00150 AIG00160 AIG00170 AIG00190 AIG00200'),
      AIG00210: {
        ...pickBoxes('AIG00220 AIG00250 AIG00260 AIG00280 AIG00290 AIG00300 AIG00310'),
        AIG00325: listFreeLines(calculation.books.closing).map(({ account, amount }) => ({
          AIG00010: account,
          AIG00330: amount,
        })),
        ...pickBoxes('AIG00340 AIG00350'),
      },
      ...pickBoxes('AIG00360'),
    },
    ...pickBoxes('AIG00370 AIG00380 AIG00400'),
  };
}

function buildFirstPage(
  { calculation, filer }: EtaxContext,
  { employees, unlistedWages }: StatementDetails,
): XmlTree {
  const {
    source: { year },
    books: { closing },
    familyWorkers,
  } = calculation;
  const { from, to } = getYearPeriod(year);
  return {
    AIA00000: buildReference('NENBUN'),
    AIB00000: buildStatementHeader('AIB', filer),
    AIR00000: buildCode(BUSINESS_INCOME_CODE),
    AIF00000: { AIF00010: buildMonthDay(from), AIF00020: buildMonthDay(to) },
    AIG00000: buildAmounts(calculation),
    AIH00000: {
      AIH00010: employees.map(({ name, amount }) => ({
        AIH00020: toEtaxText(name, 30),
        AIH00050: amount,
        AIH00070: amount,
      })),
      AIH00090: { AIH00120: unlistedWages, AIH00140: unlistedWages },
      AIH00160: { AIH00180: closing.給料賃金, AIH00200: closing.給料賃金 },
    },
    AIJ00000: {
      AIJ00010: familyWorkers.map(({ name, birthDate, relation, workMonths }) => ({
        AIJ00020: toEtaxText(name, 30),
        AIJ00030: Math.max(0, calculateYearEndAge(year, birthDate)),
        AIJ00040: RELATION_NAMES[relation],
        AIJ00050: workMonths,
      })),
      AIJ00060: sumBy(familyWorkers, ({ workMonths }) => workMonths),
    },
  };
}

function buildSecondPages({ calculation, format }: EtaxContext, details: StatementDetails): XmlTree[] {
  const [firstTable, ...continuedTables] = buildDepreciationTables(
    'white',
    details.depreciationRows,
    format.depreciationRowsPerPage,
  );
  const firstPage = {
    AIK00000: {
      AIK00010: details.clients.map(({ name, address, amount }) => ({
        AIK00020: toEtaxText(name, 30),
        AIK00030: toEtaxText(address, 100),
        AIK00040: amount,
      })),
      AIK00050: details.unlistedSales,
      AIK00055: details.reducedRateSales,
      AIK00060: calculation.books.closing.売上高,
    },
    AIM00000: firstTable,
    AIN00000: details.landlords.map(({ name, amount, deductible }) => ({
      AIN00010: { AIN00030: toEtaxText(name, 30) },
      AIN00040: '駐車場',
      AIN00050: { AIN00080: amount },
      AIN00090: deductible,
    })),
    AIO00000: details.lenders.map(({ name, amount, deductible }) => ({
      AIO00010: { AIO00030: toEtaxText(name, 30) },
      AIO00050: amount,
      AIO00060: deductible,
    })),
  };
  return [firstPage, ...continuedTables.map((table) => ({ AIM00000: table }))];
}

export function buildWhiteStatement(context: EtaxContext): EtaxForm {
  const details = buildStatementDetails(context.calculation);
  return {
    id: 'KOA110',
    content: { 'KOA110-1': buildFirstPage(context, details), 'KOA110-2': buildSecondPages(context, details) },
  };
}
