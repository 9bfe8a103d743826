import type { Relative } from '../../contract/tax/answers';
import { sumAmounts, sumBy } from '../../money';
import { type Books, buildBooks } from '../books/books';
import type { JournalEntry } from '../books/journalEntry';
import { buildProfitAndLoss, type ProfitAndLoss } from '../books/statements';
import { calculateFamilyWorkerDeduction } from '../rules/businessDeductions';
import {
  calculateConsumptionTax,
  type ConsumptionTax,
  type ConsumptionTaxInput,
  sumPurchasesByRate,
} from '../rules/consumptionTax';
import { calculateIncomeTax, type IncomeTax, type IncomeTaxInput } from '../rules/incomeTax';
import { FULL_CREDIT } from '../rules/purchaseCredit';
import { mapRates, type RateAmounts } from '../rules/rateAmounts';
import type { TaxSource } from '../source';
import { type FilingSettings, resolveSettings } from './settings';

type ResolvedAmounts = Record<
  'salary' | 'withheld' | 'prepaidTax' | 'medicalPaid' | 'medicalReimbursed' | 'donations',
  number
>;

/** Every figure of a year's return. All documents, the preview and the .xtx files read from this. */
export interface TaxCalculation {
  source: TaxSource;
  settings: FilingSettings;
  books: Books;
  profitAndLoss: ProfitAndLoss;
  /** Each with the wages (blue) or the deduction (white) that the return claims. */
  familyWorkers: (Relative & { amount: number })[];
  recordedSocialInsurance: number;
  incomeTaxInput: IncomeTaxInput & ResolvedAmounts & { spouse?: Relative; relatives: Relative[] };
  incomeTax: IncomeTax;
  consumptionTaxInput: ConsumptionTaxInput;
  /** Null for an exempt person. */
  consumptionTax: ConsumptionTax | null;
}

function buildConsumptionTaxInput(
  journal: JournalEntry[],
  { otherIncome }: FilingSettings,
): ConsumptionTaxInput {
  const sumSales = (kinds: string[]): RateAmounts =>
    mapRates((rate) =>
      Math.max(
        0,
        sumAmounts(
          journal.filter(({ taxClass }) => taxClass?.rate === rate && kinds.includes(taxClass.kind)),
        ),
      ),
    );
  const purchases = journal.flatMap(({ taxClass, amount }) =>
    taxClass?.kind === 'purchase'
      ? { rate: taxClass.rate, creditPercent: taxClass.creditPercent, amount }
      : [],
  );
  return {
    sales: sumSales(['sale', 'asset_sale']),
    assetSales: sumSales(['asset_sale']),
    purchases: sumPurchasesByRate(purchases.filter(({ creditPercent }) => creditPercent === FULL_CREDIT)),
    transitionalPurchases: purchases.filter(({ creditPercent }) => creditPercent < FULL_CREDIT),
    interimNational: otherIncome.interimNational,
    interimLocal: otherIncome.interimLocal,
  };
}

function buildIncomeTaxInput(
  settings: FilingSettings,
  businessProfit: number,
  recordedSocialInsurance: number,
): TaxCalculation['incomeTaxInput'] {
  const {
    deductions,
    otherIncome: { salaries, prepaidTax },
  } = settings;
  const claimedRelatives = deductions.relatives
    .filter((relative) => !settings.familyWorkers.includes(relative))
    .map((relative) => ({ ...relative, isParent: relative.relation === 'parent' }));
  const payrollInsurance = sumBy(salaries, ({ socialInsurance }) => socialInsurance);
  return {
    ...deductions,
    businessProfit,
    blueLimit: settings.blueLimit,
    salary: sumBy(salaries, ({ gross }) => gross),
    withheld: sumBy(salaries, ({ withheld }) => withheld),
    prepaidTax,
    lossBroughtForward: sumAmounts(settings.losses),
    socialInsurance:
      recordedSocialInsurance + deductions.healthInsurance + deductions.pension + payrollInsurance,
    spouse: claimedRelatives.find(({ relation }) => relation === 'spouse'),
    relatives: claimedRelatives.filter(({ relation }) => relation !== 'spouse'),
    medicalPaid: sumBy(deductions.medical, ({ paid }) => paid),
    // A reimbursement offsets only the treatment that it was paid for.
    medicalReimbursed: sumBy(deductions.medical, ({ paid, reimbursed }) => Math.min(paid, reimbursed)),
    donations: deductions.hometownDonations + deductions.otherDonations,
  };
}

export function calculateReturn(source: TaxSource): TaxCalculation {
  const settings = resolveSettings(source);
  const books = buildBooks(source, settings);
  const profitAndLoss = buildProfitAndLoss(books);
  const { operatingProfit } = profitAndLoss;
  const familyWorkers = settings.familyWorkers.map((worker) => ({
    ...worker,
    amount: settings.isBlue
      ? worker.wages
      : calculateFamilyWorkerDeduction(worker.relation, operatingProfit, settings.familyWorkers.length),
  }));
  const recordedSocialInsurance = sumAmounts(
    source.entries.filter(({ debit }) => debit === 'social_insurance'),
  );
  const incomeTaxInput = buildIncomeTaxInput(
    settings,
    operatingProfit - sumAmounts(familyWorkers),
    recordedSocialInsurance,
  );
  const consumptionTaxInput = buildConsumptionTaxInput(books.journal, settings);
  const { method } = settings.consumption;
  return {
    source,
    settings,
    books,
    profitAndLoss,
    familyWorkers,
    recordedSocialInsurance,
    incomeTaxInput,
    incomeTax: calculateIncomeTax(source.year, incomeTaxInput),
    consumptionTaxInput,
    consumptionTax: method && calculateConsumptionTax(method, consumptionTaxInput),
  };
}

/** An assumed 本則 return is a draft if a forgotten 簡易課税 election would raise the tax or cancel a refund. */
export function isConsumptionDraft({
  settings,
  consumptionTax,
  consumptionTaxInput,
}: TaxCalculation): boolean {
  const { isMethodAssumed, isChoiceOverridden, openMethods } = settings.consumption;
  if (consumptionTax?.method !== 'general' || !openMethods.includes('simplified')) return false;
  const simplifiedTax = calculateConsumptionTax('simplified', consumptionTaxInput);
  return (isMethodAssumed || isChoiceOverridden) && simplifiedTax.totalPayable > consumptionTax.totalPayable;
}
