import type { Day } from '../../dates';
import type { ExpenseCategory } from '../../expenses/categories';
import type { TaxedRate } from '../rules/rateAmounts';
import type { BookAccount } from './accounts';

/** A purchase is on the entry's debit side, and a sale on its credit side. */
export type TaxClass =
  | { kind: 'sale' | 'asset_sale'; rate: TaxedRate }
  | { kind: 'purchase'; rate: TaxedRate; creditPercent: number };

export interface JournalEntry {
  date: Day;
  debit: BookAccount;
  credit: BookAccount;
  /** A reduction keeps the sides of what it reduces and is negative, so totals are plain sums. */
  amount: number;
  memo: string;
  counterparty?: string;
  /** The expense category of the debit side. */
  category?: ExpenseCategory;
  /** Absent when the entry is untaxed or outside the taxable period. */
  taxClass?: TaxClass;
  /** A year-end adjustment (決算整理仕訳). */
  isClosing?: boolean;
}
