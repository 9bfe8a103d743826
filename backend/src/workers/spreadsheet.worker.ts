import workerpool from 'workerpool';
import type { SpreadsheetResult } from '../adapters/spreadsheet/reader';
import { readSheets } from '../adapters/spreadsheet/workbook';
import { AppError } from '../core/errors';

function parseSpreadsheet(file: Uint8Array): SpreadsheetResult {
  try {
    return { sheets: readSheets(file) };
  } catch (error) {
    if (error instanceof AppError) return { error: { code: error.code, message: error.message } };
    return {
      error: { code: 'import_unreadable', message: 'file is not an unencrypted workbook or delimited text' },
    };
  }
}

workerpool.worker({ run: parseSpreadsheet });
