import type { Period } from '../dates';
import type { ExpenseCategory } from '../expenses/categories';
import type { ExportRecords } from './tools';

/** The period and filters of a tool call, with names resolved to ids. */
export interface RecordQuery extends Period {
  clientId?: string;
  driverUserId?: string;
  vehicleId?: string;
  category?: ExpenseCategory;
}

export interface ExportQuery extends RecordQuery {
  records: ExportRecords;
  format: 'csv' | 'pdf';
  /** The period and filters in Japanese, printed under the title. */
  conditions: string;
}
