import {
  balancesAnswer,
  type BalancesAnswer,
  deductionsAnswer,
  type DeductionsAnswer,
  otherIncomeAnswer,
  type Relative,
  type TaxAnswers,
} from '../../contract/tax/answers';
import { getMonth } from '../../dates';
import { sumBy } from '../../money';
import { isRevenueEntry, isVehicleCost } from '../books/accounts';
import { getBlueLimit } from '../rules/businessDeductions';
import type { CarriedLoss } from '../rules/incomeTax';
import type { TaxSource } from '../source';
import { FILING_CALENDAR } from '../years';
import { type ConsumptionStatus, resolveConsumptionStatus } from './consumptionStatus';

/** The answers, with every "don't know" replaced by its default. */
export interface FilingSettings {
  isBlue: boolean;
  isLate: boolean;
  hasSimpleBooks: boolean;
  blueLimit: number;
  vehiclePercent: number;
  vehiclePercentSource: 'answer' | 'trips' | 'default';
  phonePercent: number;
  consumption: ConsumptionStatus;
  deductions: DeductionsAnswer;
  familyWorkers: Relative[];
  /** The three years before the tax year, oldest first. */
  losses: CarriedLoss[];
  otherIncome: NonNullable<TaxAnswers['otherIncome']>;
  balances: BalancesAnswer;
}

/** Trips cover the year when every month with a sale or a vehicle cost has one. */
function calculateTripPercent({ entries, mileage }: TaxSource): number | undefined {
  const odometerKm = sumBy(mileage, (vehicle) => vehicle.odometerKm);
  const tripMonths = new Set(mileage.flatMap(({ months }) => months));
  const hasGap = entries.some(
    (entry) =>
      (isRevenueEntry(entry) || isVehicleCost(entry.debit)) && !tripMonths.has(getMonth(entry.workDate)),
  );
  if (odometerKm <= 0 || hasGap) return undefined;
  return Math.min(100, Math.floor((100 * sumBy(mileage, ({ tripKm }) => tripKm)) / odometerKm));
}

function resolveVehicleShare(
  source: TaxSource,
): Pick<FilingSettings, 'vehiclePercent' | 'vehiclePercentSource'> {
  const { vehicle } = source.answers;
  if (vehicle?.choice === 'business') return { vehiclePercent: 100, vehiclePercentSource: 'answer' };
  if (vehicle?.choice === 'shared')
    return { vehiclePercent: 100 - vehicle.homePercent, vehiclePercentSource: 'answer' };
  const tripPercent = calculateTripPercent(source);
  return {
    vehiclePercent: tripPercent ?? 100,
    vehiclePercentSource: tripPercent === undefined ? 'default' : 'trips',
  };
}

function resolveLosses({ year, answers: { loss } }: TaxSource): CarriedLoss[] {
  const amounts =
    loss?.choice === 'entered' ? [loss.threeYearsAgo, loss.twoYearsAgo, loss.lastYear] : [0, 0, 0];
  return amounts.map((amount, index) => ({ year: year - amounts.length + index, amount }));
}

function isFilingLate({ year, today, answers }: Pick<TaxSource, 'year' | 'today' | 'answers'>): boolean {
  return today > FILING_CALENDAR[year].incomeTaxDeadline && !answers.filing?.wasFiledOnTime;
}

export function resolveSettings(source: TaxSource): FilingSettings {
  const { year, answers } = source;
  const isBlue = answers.filing?.choice === 'blue';
  const basis = answers.filing?.blueBasis ?? 'etax';
  const isLate = isFilingLate(source);
  const consumption = resolveConsumptionStatus(source);
  const deductions =
    answers.deductions?.choice === 'entered'
      ? answers.deductions
      : deductionsAnswer.parse({ choice: 'none' });
  return {
    isBlue,
    isLate,
    hasSimpleBooks: isBlue && basis === 'simple',
    blueLimit: isBlue ? getBlueLimit(year, { basis, isLate, revenueTwoYearsAgo: consumption.baseSales }) : 0,
    ...resolveVehicleShare(source),
    phonePercent: 100 - (answers.vehicle?.phoneHomePercent ?? 0),
    consumption,
    deductions,
    // A blue filer's family worker must have been paid; a white filer's must have worked over six months.
    familyWorkers: deductions.relatives.filter(
      ({ isFamilyWorker, wages, workMonths }) => isFamilyWorker && (isBlue ? wages > 0 : workMonths > 6),
    ),
    losses: resolveLosses(source),
    otherIncome: answers.otherIncome ?? otherIncomeAnswer.parse({}),
    balances: answers.balances ?? balancesAnswer.parse({}),
  };
}

/** Opens a year with the closing cash, bank and loan balances of the year before. */
export function carryBalancesForward({
  cash,
  bank,
  loan,
  isPassThroughExpensed,
}: BalancesAnswer): BalancesAnswer {
  const carryBalanceForward = ({ opening, closing }: BalancesAnswer['cash']): object => ({
    opening: closing ?? opening,
  });
  return balancesAnswer.parse({
    cash: carryBalanceForward(cash),
    bank: carryBalanceForward(bank),
    loan: carryBalanceForward(loan),
    isPassThroughExpensed,
  });
}
