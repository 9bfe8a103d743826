import type { FileReply } from '@hakobicho/domain/contract/route';
import type { BooksSummary } from '@hakobicho/domain/contract/tax/preview';
import type { BookExport } from '@hakobicho/domain/contract/tax/returns';
import { buildGeneralLedgerDocument, buildJournalVolumes } from '@hakobicho/domain/tax/books/bookDocuments';
import { buildGeneralLedger } from '@hakobicho/domain/tax/books/generalLedger';
import { buildJournalCsvRows, buildYayoiRows } from '@hakobicho/domain/tax/books/journalCsv';
import { buildJournalRows } from '@hakobicho/domain/tax/books/journalRows';
import { buildBooksSummary } from '@hakobicho/domain/tax/preview';
import { formatReiwaYear, type TaxYear } from '@hakobicho/domain/tax/years';
import pMap from 'p-map';
import { toCsvFile } from '../../adapters/csv';
import { REPORT_WORKER_COUNT, toPdfFile } from '../../adapters/pdf';
import { toYayoiFile } from '../../adapters/yayoi';
import type { BusinessContext } from '../../core/context';
import { AppError } from '../../core/errors';
import { calculateYear } from './returns';

const MAX_JOURNAL_PDF_ROWS = 60_000;

export async function getBooksSummary(context: BusinessContext, year: TaxYear): Promise<BooksSummary> {
  return buildBooksSummary(await calculateYear(context, year));
}

export async function exportBook(
  context: BusinessContext,
  year: TaxYear,
  format: BookExport,
): Promise<FileReply> {
  const { source, books, consumptionTax } = await calculateYear(context, year);
  const rows = buildJournalRows(books.journal, consumptionTax !== null);
  const header = { year, businessName: source.business.name };
  const namePrefix = `${formatReiwaYear(year)}分_`;
  switch (format) {
    case 'journal_csv':
      return toCsvFile(`${namePrefix}仕訳帳`, buildJournalCsvRows(rows));
    case 'journal_yayoi':
      return toYayoiFile(`${namePrefix}仕訳_弥生形式`, buildYayoiRows(rows));
    case 'journal_pdf': {
      if (rows.length > MAX_JOURNAL_PDF_ROWS)
        throw new AppError(
          'tax_journal_too_large',
          `Row count ${rows.length} exceeds ${MAX_JOURNAL_PDF_ROWS}`,
        );
      const volumes = await pMap(
        buildJournalVolumes(header, rows),
        (volume) => context.pdf.renderReport(volume),
        {
          concurrency: REPORT_WORKER_COUNT,
        },
      );
      return toPdfFile(`${namePrefix}仕訳帳`, await context.pdf.merge(volumes));
    }
    case 'ledger_pdf': {
      const document = buildGeneralLedgerDocument(header, buildGeneralLedger(rows, books.opening));
      return toPdfFile(`${namePrefix}総勘定元帳`, await context.pdf.renderReport(document));
    }
  }
}
