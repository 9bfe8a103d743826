import type { Day } from '../dates';
import type { ExpenseCategory } from '../expenses/categories';
import type { TaxRate } from '../money';

/**
 * The app tracks no bank balance, so money received goes to the owner (事業主貸) and money spent comes
 * from the owner (事業主借). Each expense category is an account of its own.
 */
export type Account =
  | ExpenseCategory
  | 'sales'
  | 'other_income'
  | 'receivable'
  | 'payable'
  | 'pass_through'
  | 'fixed_asset'
  | 'owner_drawings'
  | 'owner_funds';

/** One debit with its matching credit, so the books balance by construction. */
export interface LedgerEntry {
  /** The day by which the dashboard and the assistant aggregate. */
  documentDate: Day;
  /** The day that determines the tax year. */
  workDate: Day;
  debit: Account;
  credit: Account;
  /** Tax included. Negative for a discount. */
  amount: number;
  taxRate: TaxRate;
  /** For a purchase, whether the supplier is a registered invoice issuer. */
  supplierRegistered?: boolean | null;
  counterparty: string;
  memo: string;
  clientId?: string | null;
  vehicleId?: string | null;
  driverUserId?: string | null;
}
