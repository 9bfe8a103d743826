import { splitIntoChunks } from '../../collections';
import type { TaxCalculation } from '../filing/calculation';
import {
  listClaimedRelatives,
  type ListedRelative,
  listInsuranceRows,
  RELATION_NAMES,
} from '../forms/incomeReturnDetails';
import { toEtaxText } from './characters';
import { buildCheck, buildDate, buildReferences, type XmlTree } from './elements';

const INSURANCE_ROWS_PER_PAGE = 3;
const RELATIVES_PER_PAGE = 4;
const YEN_PER_MAN = 10_000;

const HEADER: XmlTree = {
  ...buildReferences({ ABC00010: 'NENBUN', ABC00015: 'SHINKOKU_KBN' }),
  ABC00020: buildReferences({
    ABC00040: 'NOZEISHA_ADR',
    ABC00050: 'NOZEISHA_YAGO',
    ABC00060: 'NOZEISHA_NM_KN',
    ABC00070: 'NOZEISHA_NM',
  }),
};

function buildSpouse(spouse: ListedRelative, spouseDeduction: number): XmlTree {
  return {
    ABY00020: toEtaxText(spouse.name, 30),
    ABY00040: buildDate(spouse.birthDate),
    ABY00050: {
      ABY00060: buildCheck(spouse.disability === 'ordinary'),
      ABY00070: buildCheck(spouse.disability === 'special'),
    },
    ABY00110: {
      ABY00120: buildCheck(spouse.isDependant && spouseDeduction === 0),
      ABY00130: buildCheck(!spouse.isCohabiting),
    },
  };
}

function buildRelative(relative: ListedRelative): XmlTree {
  return {
    ABY00160: toEtaxText(relative.name, 30),
    ABY00180: RELATION_NAMES[relative.relation],
    ABY00190: buildDate(relative.birthDate),
    ABY00200: {
      ABY00210: buildCheck(relative.disability === 'ordinary'),
      ABY00220: buildCheck(relative.disability === 'special'),
    },
    ABY00253: relative.specifiedDeduction / YEN_PER_MAN,
    ABY00260: { ABY00270: buildCheck(relative.isUnder16), ABY00280: buildCheck(!relative.isCohabiting) },
  };
}

function buildDeductionDetails({
  settings: { deductions },
  incomeTaxInput,
  incomeTax,
}: TaxCalculation): XmlTree {
  const { life, parentStatus, disability } = deductions;
  const hasParentDeduction = incomeTax.deductions.parent > 0;
  // Without a salary, no premium can have been taken into 年末調整.
  const buildPremium = (totalTag: string, outsidePayrollTag: string, premium: number): XmlTree => ({
    [totalTag]: premium,
    [outsidePayrollTag]: incomeTaxInput.salary === 0 && premium,
  });
  return {
    ABH00210: {
      ...buildPremium('ABH00215', 'ABH00217', life.newGeneral),
      ...buildPremium('ABH00220', 'ABH00222', life.oldGeneral),
      ...buildPremium('ABH00225', 'ABH00227', life.newPension),
      ...buildPremium('ABH00230', 'ABH00232', life.oldPension),
      ...buildPremium('ABH00235', 'ABH00237', life.care),
    },
    ABH00240: {
      ...buildPremium('ABH00250', 'ABH00255', deductions.earthquake),
      ...buildPremium('ABH00260', 'ABH00265', deductions.oldLongTerm),
    },
    ABH00270: incomeTaxInput.donations > 0 && {
      ABH00290: toEtaxText(deductions.donationRecipient, 30),
      ABH00300: incomeTaxInput.donations,
    },
    ABH00320: {
      ABH00340: { ABH00350: buildCheck(hasParentDeduction && parentStatus === 'widow') },
      ABH00365: buildCheck(hasParentDeduction && parentStatus === 'single_parent'),
      ABH00370: { ABH00380: buildCheck(incomeTax.deductions.workingStudent > 0) },
      ABH00610: buildCheck(disability === 'ordinary'),
      ABH00620: buildCheck(disability === 'special'),
    },
  };
}

/** 第二表, with continuation sheets when its insurance or relative rows overflow. */
export function buildReturnSecondPages(calculation: TaxCalculation): XmlTree[] {
  const { settings, incomeTaxInput, incomeTax, familyWorkers } = calculation;
  const family = listClaimedRelatives(calculation);
  const spouse = family.find(({ relation }) => relation === 'spouse');
  const relativePages = splitIntoChunks(
    family.filter((relative) => relative !== spouse).map(buildRelative),
    RELATIVES_PER_PAGE,
  );
  const insurancePages = splitIntoChunks(
    listInsuranceRows(calculation).map(({ kind, paid, outsidePayroll }) => ({
      ABH00130: kind,
      ABH00140: paid,
      ABH00580: outsidePayroll,
    })),
    INSURANCE_ROWS_PER_PAGE,
  );
  const firstPage: XmlTree = {
    ABC00000: HEADER,
    ABD00000: {
      ABD00010: settings.otherIncome.salaries.map(({ payer, address, gross, withheld }) => ({
        ABD00020: '給与',
        ABD00025: '給料',
        ABD00030: toEtaxText(address, 100),
        ABD00040: toEtaxText(payer, 30),
        ABD00050: gross,
        ABD00060: withheld,
      })),
      ABD00070: incomeTaxInput.withheld,
    },
    ABE00000: {
      ABE00010: familyWorkers.map(({ name, birthDate, relation, workMonths, amount }) => ({
        ABE00020: toEtaxText(name, 30),
        ABE00030: buildDate(birthDate),
        ABE00040: RELATION_NAMES[relation],
        ABE00060: `${workMonths}か月`,
        ABE00070: amount,
      })),
    },
    ABH00000: { ABH00110: { ABH00120: insurancePages[0] }, ...buildDeductionDetails(calculation) },
    ABY00000: {
      ABY00010: spouse && buildSpouse(spouse, incomeTax.deductions.spouse),
      ABY00150: relativePages[0],
    },
    ABI00000: { ABI00080: { ABI00230: { ABI00240: settings.deductions.hometownDonations } } },
  };
  const continuationCount = Math.max(1, insurancePages.length, relativePages.length) - 1;
  const continuationPages = Array.from({ length: continuationCount }, (_, index) => ({
    ABC00000: HEADER,
    ABH00000: { ABH00110: { ABH00120: insurancePages[index + 1] } },
    ABY00000: { ABY00150: relativePages[index + 1] },
  }));
  return [firstPage, ...continuationPages];
}
