import type { BusinessInput } from '../contract/businesses';
import type { Invoice } from '../contract/invoices';
import type { TaxAnswers } from '../contract/tax/answers';
import type { FixedAsset } from '../contract/tax/assets';
import type { Day, Month } from '../dates';
import type { LedgerEntry } from '../ledger/entry';
import type { TaxYear } from './years';

export interface PostedEntry extends Pick<
  LedgerEntry,
  'workDate' | 'debit' | 'credit' | 'amount' | 'taxRate' | 'supplierRegistered' | 'counterparty' | 'memo'
> {
  sourceType: string;
  sourceId: string;
}

export interface AnnualTotal extends Pick<LedgerEntry, 'debit' | 'credit' | 'amount'> {
  year: number;
}

/** One vehicle's completed trips in the year. */
export interface VehicleMileage {
  months: Month[];
  tripKm: number;
  /** From the lowest start reading to the highest end reading. */
  odometerKm: number;
}

export type YearEndInvoice = Pick<
  Invoice,
  'number' | 'status' | 'clientName' | 'issueDate' | 'total' | 'lines'
>;

/** Everything that a year's return is calculated from. */
export interface TaxSource {
  year: TaxYear;
  today: Day;
  business: Pick<BusinessInput, 'name' | 'address' | 'invoiceRegNo'>;
  answers: TaxAnswers;
  /** The year's ledger entries in order of work date. */
  entries: PostedEntry[];
  /** The ledger before the year. */
  earlierTotals: AnnualTotal[];
  assets: FixedAsset[];
  /** Earlier years whose interview did not answer "blue". */
  earlierWhiteYears: number[];
  mileage: VehicleMileage[];
  /** Drafts, and invoices issued in the following January or February. */
  yearEndInvoices: YearEndInvoice[];
  /** Months with work records that are not yet on an issued invoice, income or driver statement. */
  unclosedMonths: Month[];
  clients: { name: string; address: string }[];
}
