import type { Day } from '../../dates';
import type { ExpenseCategory } from '../../expenses/categories';
import { STANDARD_RATE, sumAmounts } from '../../money';
import type { FilingSettings } from '../filing/settings';
import { FULL_CREDIT } from '../rules/purchaseCredit';
import { toBookAccount } from './accounts';
import type { JournalEntry, TaxClass } from './journalEntry';

const STANDARD_PURCHASE: TaxClass = { kind: 'purchase', rate: STANDARD_RATE, creditPercent: FULL_CREDIT };

function isStandardPurchase({ taxClass }: JournalEntry): boolean {
  return (
    taxClass?.kind === 'purchase' && taxClass.rate === STANDARD_RATE && taxClass.creditPercent === FULL_CREDIT
  );
}

/** Tolls billed to clients, less tolls reimbursed to drivers. */
function sumRecoveredTolls(entries: JournalEntry[]): number {
  const billed = entries.filter(({ debit, credit }) => credit === '立替金' && debit !== '未払金');
  return sumAmounts(billed) - sumAmounts(entries.filter(({ debit }) => debit === '立替金'));
}

/**
 * Closes 立替金 at the year end. A cost that a client or driver repaid is taken out of the expenses, and out
 * of the consumption-tax credit. A driver's toll that no client repaid becomes an expense. Whatever was
 * repaid without a recorded expense was paid from the owner's pocket.
 */
export function buildPassThroughEntries(
  entries: JournalEntry[],
  settings: FilingSettings,
  yearEnd: Day,
): JournalEntry[] {
  const { isPassThroughExpensed } = settings.balances;
  const passThroughEntries = entries.filter(({ debit, credit }) => debit === '立替金' || credit === '立替金');
  const expenses = isPassThroughExpensed ? entries : [];
  const closing = { date: yearEnd, credit: '立替金', isClosing: true } as const;

  function reduceExpense(category: ExpenseCategory, reduction: number, taxClass?: TaxClass): JournalEntry {
    return {
      ...closing,
      debit: toBookAccount(category),
      category,
      amount: -reduction,
      memo: '立替金の精算',
      taxClass,
    };
  }

  const travelCosts = expenses.filter(({ debit }) => debit === '旅費交通費');
  const recoveredTolls = sumRecoveredTolls(passThroughEntries);
  const tollOffset = Math.min(recoveredTolls, sumAmounts(travelCosts));
  const recoveredWhileTaxable = sumRecoveredTolls(
    passThroughEntries.filter(({ date }) => date >= settings.consumption.taxableFrom),
  );
  const taxedTollOffset = Math.max(
    0,
    Math.min(tollOffset, recoveredWhileTaxable, sumAmounts(travelCosts.filter(isStandardPurchase))),
  );

  const sumCategory = (category: ExpenseCategory): number =>
    sumAmounts(expenses.filter((entry) => entry.category === category));
  const recoveredInsurance = sumAmounts(passThroughEntries.filter(({ debit }) => debit === '未払金'));
  const cargoOffset = Math.min(recoveredInsurance, sumCategory('cargo_insurance'));
  const vehicleOffset = Math.min(recoveredInsurance - cargoOffset, sumCategory('insurance'));

  const unmatched = recoveredTolls + recoveredInsurance - tollOffset - cargoOffset - vehicleOffset;
  return [
    reduceExpense('toll', taxedTollOffset, STANDARD_PURCHASE),
    reduceExpense('toll', tollOffset - taxedTollOffset),
    reduceExpense('cargo_insurance', cargoOffset),
    reduceExpense('insurance', vehicleOffset),
    { ...closing, debit: '立替金', credit: '事業主借', amount: unmatched, memo: '事業主が支払った立替金' },
  ];
}
