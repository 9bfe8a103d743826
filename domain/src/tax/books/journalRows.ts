import type { Day } from '../../dates';
import type { BookAccount } from './accounts';
import type { JournalEntry, TaxClass } from './journalEntry';

export interface JournalSide {
  account: BookAccount;
  taxClass?: TaxClass;
}

/** A journal entry as an accountant reads it: numbered, with a positive amount. */
export interface JournalRow {
  number: number;
  date: Day;
  debit: JournalSide;
  credit: JournalSide;
  amount: number;
  description: string;
  isClosing: boolean;
}

/** `isTaxable` is false for an exempt person, whose books carry no tax classes. */
export function buildJournalRows(journal: JournalEntry[], isTaxable: boolean): JournalRow[] {
  return journal.map((entry, index) => {
    const taxClass = isTaxable ? entry.taxClass : undefined;
    const isPurchase = taxClass?.kind === 'purchase';
    const debit = { account: entry.debit, taxClass: isPurchase ? taxClass : undefined };
    const credit = { account: entry.credit, taxClass: isPurchase ? undefined : taxClass };
    return {
      number: index + 1,
      date: entry.date,
      debit: entry.amount < 0 ? credit : debit,
      credit: entry.amount < 0 ? debit : credit,
      amount: Math.abs(entry.amount),
      description: `${entry.counterparty ?? ''} ${entry.memo}`.replace(/\s+/g, ' ').trim(),
      isClosing: entry.isClosing ?? false,
    };
  });
}
