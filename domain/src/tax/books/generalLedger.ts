import type { Day } from '../../dates';
import { groupBy } from '../../collections';
import { sumAmounts } from '../../money';
import { BOOK_ACCOUNTS, type BookAccount, getDebitSign } from './accounts';
import type { Balances } from './books';
import type { JournalRow } from './journalRows';

interface LedgerLine {
  date: Day;
  counterAccount: BookAccount;
  description: string;
  debit: number;
  credit: number;
  balance: number;
}

export interface AccountLedger {
  account: BookAccount;
  opening: number;
  lines: LedgerLine[];
}

/** 総勘定元帳. A day's entries between the same two accounts are posted as one total (合計転記). */
export function buildGeneralLedger(rows: JournalRow[], opening: Balances): AccountLedger[] {
  const groups = groupBy(rows, ({ date, debit, credit }) => `${date} ${debit.account} ${credit.account}`);
  const postings = [...groups.values()].map((group) => ({
    ...group[0],
    amount: sumAmounts(group),
    description: group[0].description + (group.length > 1 ? ` ほか${group.length - 1}件` : ''),
  }));

  return BOOK_ACCOUNTS.map((account) => {
    let balance = opening[account];
    const lines = postings
      .filter(({ debit, credit }) => debit.account === account || credit.account === account)
      .map(({ date, debit, credit, amount, description }) => {
        const isDebit = debit.account === account;
        balance += (isDebit ? amount : -amount) * getDebitSign(account);
        const counterAccount = (isDebit ? credit : debit).account;
        return {
          date,
          counterAccount,
          description,
          debit: isDebit ? amount : 0,
          credit: isDebit ? 0 : amount,
          balance,
        };
      });
    return { account, opening: opening[account], lines };
  }).filter((ledger) => ledger.opening !== 0 || ledger.lines.length > 0);
}
