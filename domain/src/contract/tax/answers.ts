import { z } from 'zod';
import {
  allowBlank,
  day,
  normalizeInput,
  optionalText,
  positiveYen,
  reportOnField,
  text,
  wholeNumber,
  yen,
} from '../fields';

export const MAX_RELATIVES = 9;
const MAX_FAMILY_WORKERS = 2;
export const MAX_MEDICAL_ROWS = 16;
export const MAX_SALARIES = 4;
/** Taxable sales above this amount in the base period (基準期間) make a person taxable. */
export const EXEMPTION_LIMIT = 10_000_000;

/** An amount that is 0 when it is left out or left blank. */
export const optionalYen = normalizeInput((input) => (input.trim() === '' ? 0 : input), yen).default(0);
const optionalPercent = normalizeInput(
  (input) => (input.trim() === '' ? 0 : input),
  wholeNumber(0, 100),
).default(0);
const flag = z.boolean().default(false);

export const filingAnswer = z.object({
  choice: z.enum(['blue', 'white', 'unknown']),
  blueBasis: z.enum(['etax', 'paper', 'simple']).default('etax'),
  /** Keeps the full blue deduction when documents are generated after the deadline. */
  wasFiledOnTime: flag,
});

export const consumptionAnswer = z
  .object({
    choice: z.enum(['exempt', 'relief', 'simplified', 'general', 'unknown']),
    baseSalesOverLimit: z.enum(['yes', 'no', 'unknown']).default('unknown'),
    baseSales: allowBlank(yen),
    /** The day from which the invoice registration applies. */
    registeredFrom: allowBlank(day),
    hasSimplifiedElection: flag,
    /** Taxable by election, or by the test of the previous January to June (特定期間). */
    isOtherwiseTaxable: flag,
  })
  .refine(
    ({ choice, baseSalesOverLimit, isOtherwiseTaxable }) =>
      !['exempt', 'relief'].includes(choice) || (baseSalesOverLimit !== 'yes' && !isOtherwiseTaxable),
    reportOnField('choice', 'tax_method_not_open'),
  )
  .refine(
    ({ baseSales, baseSalesOverLimit }) =>
      baseSales === null || baseSalesOverLimit !== (baseSales > EXEMPTION_LIMIT ? 'no' : 'yes'),
    reportOnField('baseSales', 'tax_base_sales_mismatch'),
  );

export const vehicleAnswer = z
  .object({
    choice: z.enum(['business', 'shared', 'unknown']),
    homePercent: optionalPercent,
    phoneHomePercent: optionalPercent,
  })
  .refine(
    ({ choice, homePercent }) => choice !== 'shared' || homePercent > 0,
    reportOnField('homePercent', 'required'),
  );

export const RELATIONS = ['spouse', 'child', 'parent', 'other'] as const;
export const DISABILITIES = ['none', 'ordinary', 'special'] as const;
const disability = z.enum(DISABILITIES).default('none');

const relative = z.object({
  name: text(30),
  relation: z.enum(RELATIONS),
  birthDate: day,
  /** 合計所得金額. */
  income: optionalYen,
  isCohabiting: z.boolean().default(true),
  disability,
  /** A 事業専従者, who cannot also be claimed as a spouse or dependant. */
  isFamilyWorker: flag,
  workMonths: wholeNumber(1, 12).default(12),
  wages: optionalYen,
});
export type Relative = z.output<typeof relative>;

const medicalRow = z.object({
  patient: text(30),
  provider: text(30),
  paid: positiveYen,
  reimbursed: optionalYen,
});

export const deductionsAnswer = z
  .object({
    choice: z.enum(['entered', 'none', 'unknown']),
    healthInsurance: optionalYen,
    pension: optionalYen,
    smallEnterprise: optionalYen,
    life: z
      .object({
        newGeneral: optionalYen,
        oldGeneral: optionalYen,
        care: optionalYen,
        newPension: optionalYen,
        oldPension: optionalYen,
      })
      .prefault({}),
    earthquake: optionalYen,
    oldLongTerm: optionalYen,
    relatives: z.array(relative).max(MAX_RELATIVES).default([]),
    medical: z.array(medicalRow).max(MAX_MEDICAL_ROWS).default([]),
    selfMedication: optionalYen,
    hometownDonations: optionalYen,
    otherDonations: optionalYen,
    donationRecipient: optionalText(30),
    parentStatus: z.enum(['none', 'widow', 'single_parent']).default('none'),
    disability,
    isWorkingStudent: flag,
  })
  .refine(
    ({ relatives }) => relatives.filter(({ relation }) => relation === 'spouse').length <= 1,
    reportOnField('choice', 'tax_one_spouse'),
  )
  .refine(
    ({ relatives }) => relatives.filter(({ isFamilyWorker }) => isFamilyWorker).length <= MAX_FAMILY_WORKERS,
    reportOnField('choice', `tax_family_worker_limit:${MAX_FAMILY_WORKERS}`),
  );
export type DeductionsAnswer = z.output<typeof deductionsAnswer>;

export const lossAnswer = z
  .object({
    choice: z.enum(['entered', 'none', 'unknown']),
    threeYearsAgo: optionalYen,
    twoYearsAgo: optionalYen,
    lastYear: optionalYen,
  })
  .refine(
    ({ choice, threeYearsAgo, twoYearsAgo, lastYear }) =>
      choice !== 'entered' || threeYearsAgo + twoYearsAgo + lastYear > 0,
    reportOnField('lastYear', 'required'),
  );

const salary = z
  .object({
    payer: text(30),
    address: optionalText(100),
    gross: positiveYen,
    withheld: optionalYen,
    socialInsurance: optionalYen,
  })
  .refine(({ withheld, address }) => withheld === 0 || address !== '', reportOnField('address', 'required'))
  .refine(({ withheld, gross }) => withheld <= gross, reportOnField('withheld', 'tax_withheld_exceeds_pay'));

export const otherIncomeAnswer = z.object({
  salaries: z.array(salary).max(MAX_SALARIES).default([]),
  prepaidTax: optionalYen,
  interimNational: optionalYen,
  interimLocal: optionalYen,
});

/** A blank `closing` means that the balance did not change. */
const balancePair = z.object({ opening: optionalYen, closing: allowBlank(yen) }).prefault({});

export const balancesAnswer = z.object({
  cash: balancePair,
  bank: balancePair,
  loan: balancePair,
  /** Owed on 1 January for work that is not in the ledger. */
  openingReceivable: optionalYen,
  openingPayable: optionalYen,
  /** Whether costs billed as 立替金 were also recorded as expenses. */
  isPassThroughExpensed: z.boolean().default(true),
});
export type BalancesAnswer = z.output<typeof balancesAnswer>;

export const QUESTIONS = ['filing', 'consumption', 'vehicle', 'deductions', 'loss'] as const;
export type Question = (typeof QUESTIONS)[number];

/** A missing section is unanswered. Saving replaces only the sections that are sent. */
export const taxAnswers = z.object({
  filing: filingAnswer.optional(),
  consumption: consumptionAnswer.optional(),
  vehicle: vehicleAnswer.optional(),
  deductions: deductionsAnswer.optional(),
  loss: lossAnswer.optional(),
  otherIncome: otherIncomeAnswer.optional(),
  balances: balancesAnswer.optional(),
});
export type TaxAnswers = z.output<typeof taxAnswers>;

export function findUnansweredQuestion(answers: TaxAnswers): Question | undefined {
  return QUESTIONS.find((question) => answers[question] === undefined);
}
