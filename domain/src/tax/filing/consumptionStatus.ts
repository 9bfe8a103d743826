import { consumptionAnswer, EXEMPTION_LIMIT } from '../../contract/tax/answers';
import type { ConsumptionMethod } from '../../contract/tax/preview';
import { type Day, getYearPeriod } from '../../dates';
import { sumAmounts, UNTAXED } from '../../money';
import { isRevenueEntry } from '../books/accounts';
import { SIMPLIFIED_SALES_LIMIT } from '../rules/consumptionTax';
import { removeTax } from '../rules/rateAmounts';
import type { TaxSource } from '../source';
import { FILING_CALENDAR } from '../years';

export interface ConsumptionStatus {
  /** Null for an exempt person. */
  method: ConsumptionMethod | null;
  /** The methods that this person could use, or could use after registering. */
  openMethods: ConsumptionMethod[];
  isRegistered: boolean;
  /** Transactions before this day are outside the tax. */
  taxableFrom: Day;
  /** Taxable sales two years earlier, as entered. */
  enteredBaseSales: number | null;
  /** `enteredBaseSales`, or else the larger of this year's sales and the ledger's sales two years earlier. */
  baseSales: number;
  isOverExemptionLimit: boolean;
  isBaseSalesAssumed: boolean;
  isMethodAssumed: boolean;
  /** The chosen status is not open at this level of sales, so another one applies. */
  isChoiceOverridden: boolean;
  hasSimplifiedElection: boolean;
}

/** Sales of a taxable year are tested without tax, and those of an exempt year with it. */
function estimateBaseSales({ year, entries, earlierTotals }: TaxSource, wasTaxable: boolean): number {
  const grossSales = Math.max(
    sumAmounts(entries.filter((entry) => isRevenueEntry(entry) && entry.taxRate !== UNTAXED)),
    sumAmounts(earlierTotals.filter((total) => isRevenueEntry(total) && total.year === year - 2)),
  );
  return wasTaxable ? removeTax({ 10: grossSales })[10] : grossSales;
}

export function resolveConsumptionStatus(source: TaxSource): ConsumptionStatus {
  const { year, business, answers } = source;
  const answer = answers.consumption ?? consumptionAnswer.parse({ choice: 'unknown' });
  const { choice, baseSalesOverLimit, registeredFrom } = answer;
  const period = getYearPeriod(year);
  const { reliefMethod } = FILING_CALENDAR[year];

  const isRegistered = registeredFrom ? registeredFrom <= period.to : business.invoiceRegNo !== null;
  const wasTaxableInBasePeriod = isRegistered && (registeredFrom ?? '') <= getYearPeriod(year - 2).from;
  const baseSales = answer.baseSales ?? estimateBaseSales(source, wasTaxableInBasePeriod);
  const isOverExemptionLimit =
    baseSalesOverLimit === 'unknown' ? baseSales > EXEMPTION_LIMIT : baseSalesOverLimit === 'yes';
  const isTaxableAllYear = isOverExemptionLimit || answer.isOtherwiseTaxable;
  const isSimplifiedOpen = !isOverExemptionLimit || baseSales <= SIMPLIFIED_SALES_LIMIT;
  const hasSimplifiedElection =
    isSimplifiedOpen && (choice === 'simplified' || (choice !== 'general' && answer.hasSimplifiedElection));
  const taxableFrom =
    !isTaxableAllYear && registeredFrom && registeredFrom > period.from ? registeredFrom : period.from;

  function resolveMethod(): ConsumptionMethod | null {
    if (taxableFrom > period.to) return null;
    if (isTaxableAllYear || choice === 'general' || choice === 'simplified')
      return hasSimplifiedElection ? 'simplified' : 'general';
    return choice === 'relief' || (choice === 'unknown' && isRegistered) ? reliefMethod : null;
  }

  return {
    method: resolveMethod(),
    openMethods: [
      ...(isTaxableAllYear ? [] : [reliefMethod]),
      ...(isSimplifiedOpen ? ['simplified' as const] : []),
      ...(hasSimplifiedElection ? [] : ['general' as const]),
    ],
    isRegistered,
    taxableFrom,
    enteredBaseSales: answer.baseSales,
    baseSales: isOverExemptionLimit
      ? Math.max(baseSales, EXEMPTION_LIMIT + 1)
      : Math.min(baseSales, EXEMPTION_LIMIT),
    isOverExemptionLimit,
    isBaseSalesAssumed: baseSalesOverLimit === 'unknown' && answer.baseSales === null,
    isMethodAssumed: choice === 'unknown',
    isChoiceOverridden:
      choice === 'simplified' ? !isSimplifiedOpen : isTaxableAllYear && ['exempt', 'relief'].includes(choice),
    hasSimplifiedElection,
  };
}
