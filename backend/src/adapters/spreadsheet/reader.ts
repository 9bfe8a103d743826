import type { ErrorBody } from '@hakobicho/domain/contract/errors';
import type { Sheet } from '@hakobicho/domain/imports/layout';
import { AppError } from '../../core/errors';
import { createWorkerPool } from '../../workers/pool';

/** A bad file is a result, because the pool reports every thrown error as `unavailable`. */
export type SpreadsheetResult = { sheets: Sheet[] } | { error: ErrorBody };

export interface SpreadsheetReader {
  /** Returns at least one sheet. */
  read(file: Uint8Array): Promise<Sheet[]>;
  close(): Promise<void>;
}

export function createSpreadsheetReader(): SpreadsheetReader {
  const pool = createWorkerPool<Uint8Array, SpreadsheetResult>('spreadsheet', {
    maxWorkers: 2,
    maxQueueSize: 20,
    timeoutMs: 30_000,
  });
  return {
    async read(file) {
      const result = await pool.run(file);
      if ('error' in result) throw new AppError(result.error.code, result.error.message);
      if (result.sheets.length === 0) throw new AppError('import_empty', 'file has no cell with a value');
      return result.sheets;
    },
    close: pool.close,
  };
}
