import type { Day } from '../../dates';
import type { ExpenseCategory } from '../../expenses/categories';
import { groupBy } from '../../collections';
import { sumAmounts } from '../../money';
import type { FilingSettings } from '../filing/settings';
import { applyPercent } from '../rules/arithmetic';
import { isVehicleCost } from './accounts';
import type { JournalEntry } from './journalEntry';

function getBusinessPercent(category: ExpenseCategory | undefined, settings: FilingSettings): number {
  if (category === 'phone') return settings.phonePercent;
  return category && isVehicleCost(category) ? settings.vehiclePercent : 100;
}

/** 家事按分. Each tax class gets its own entry, and the business share is rounded once per category. */
export function buildPrivateUseEntries(
  entries: JournalEntry[],
  settings: FilingSettings,
  yearEnd: Day,
): JournalEntry[] {
  const sharedCosts = entries.filter(({ category }) => getBusinessPercent(category, settings) < 100);
  return [...groupBy(sharedCosts, ({ category }) => category)].flatMap(([category, costs]) => {
    const percent = getBusinessPercent(category, settings);
    const getPrivatePart = (amount: number): number => amount - applyPercent(amount, percent);
    let runningTotal = 0;
    return [...groupBy(costs, ({ taxClass }) => JSON.stringify(taxClass)).values()].map(
      (group): JournalEntry => {
        const [{ debit, taxClass }] = group;
        const previousPart = getPrivatePart(runningTotal);
        runningTotal += sumAmounts(group);
        const amount = previousPart - getPrivatePart(runningTotal);
        return {
          date: yearEnd,
          debit,
          credit: '事業主貸',
          amount,
          memo: `家事按分（事業${percent}%）`,
          category,
          taxClass,
          isClosing: true,
        };
      },
    );
  });
}

export function buildFamilyWageEntries(
  { isBlue, familyWorkers }: FilingSettings,
  yearEnd: Day,
): JournalEntry[] {
  return (isBlue ? familyWorkers : []).map(({ name, wages }) => ({
    date: yearEnd,
    debit: '専従者給与',
    credit: '事業主借',
    amount: wages,
    counterparty: name,
    memo: '年間の専従者給与',
    isClosing: true,
  }));
}

/** Settles the opening balances through the owner, and moves cash, bank and loan to their closing balances. */
export function buildBalanceEntries({ balances }: FilingSettings, yearEnd: Day): JournalEntry[] {
  const closing = { date: yearEnd, isClosing: true };
  const getChange = ({ opening, closing }: typeof balances.cash): number => (closing ?? opening) - opening;
  const debitChanges = [
    ['現金', getChange(balances.cash)],
    ['普通預金', getChange(balances.bank)],
    ['借入金', -getChange(balances.loan)],
  ] as const;
  return [
    {
      ...closing,
      debit: '事業主貸',
      credit: '売掛金',
      amount: balances.openingReceivable,
      memo: '期首売掛金の回収',
    },
    {
      ...closing,
      debit: '未払金',
      credit: '事業主借',
      amount: balances.openingPayable,
      memo: '期首未払金の支払',
    },
    ...debitChanges.map(([debit, amount]): JournalEntry => ({
      ...closing,
      debit,
      credit: amount > 0 ? '事業主借' : '事業主貸',
      amount,
      memo: '年間の増減',
    })),
  ];
}
