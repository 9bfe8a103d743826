import { randomUUID } from 'node:crypto';
import { extname } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { findUnansweredQuestion } from '@hakobicho/domain/contract/tax/answers';
import type { Filer } from '@hakobicho/domain/contract/tax/filer';
import type { TaxReturn } from '@hakobicho/domain/contract/tax/returns';
import { findTaxOfficeName } from '@hakobicho/domain/tax/etax/taxOffices';
import { calculateReturn } from '@hakobicho/domain/tax/filing/calculation';
import type { FilerDetails } from '@hakobicho/domain/tax/forms/form';
import type { TaxYear } from '@hakobicho/domain/tax/years';
import type { BusinessContext } from '../../core/context';
import { AppError, createFieldError } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import type { StoredTaxFile, TaxReturnRow } from '../../models/tax';
import { updateTaxReturn } from '../../repositories/taxReturns';
import { type RenderedFile, renderEtaxFiles, renderPdfFiles } from './rendering';
import { computeSourceHashes, type SourceHashes, toTaxReturn } from './returns';
import { loadTaxSource } from './source';

function addTaxOfficeName(filer: Filer): FilerDetails {
  const taxOfficeName = findTaxOfficeName(filer.taxOfficeCode);
  if (!taxOfficeName) throw createFieldError('taxOfficeCode', 'unknown_record');
  return { ...filer, taxOfficeName };
}

/** Whether the newest revision already holds what this request would generate. */
function isUpToDate(row: TaxReturnRow, hashes: SourceHashes, etaxFiler: Filer | undefined): boolean {
  if (row.ledgerHash !== hashes.ledgerHash || row.answersHash !== hashes.answersHash) return false;
  const hasEtaxFile = row.files.some(
    ({ kind, revision }) => kind === 'income_xtx' && revision === row.files[0]?.revision,
  );
  return !etaxFiler || (hasEtaxFile && isDeepStrictEqual(row.filer, etaxFiler));
}

function storeFiles(
  context: BusinessContext,
  files: RenderedFile[],
  revision: number,
): Promise<StoredTaxFile[]> {
  const createdAt = context.now().toISOString();
  return Promise.all(
    files.map(async ({ bytes, ...file }) => {
      const path = await context.files.save(context.businessId, bytes, extname(file.name).slice(1));
      return { ...file, id: randomUUID(), revision, createdAt, path };
    }),
  );
}

/** Adds a revision of the PDFs and, given `etaxFiler`, of the .xtx files. Earlier revisions are kept. */
export function generateTaxFiles(
  outerContext: BusinessContext,
  year: TaxYear,
  etaxFiler?: Filer,
): Promise<TaxReturn> {
  return withBusinessLock(outerContext, async (context) => {
    const { source, taxReturn } = await loadTaxSource(context, year);
    const unansweredQuestion = findUnansweredQuestion(source.answers);
    if (!taxReturn || unansweredQuestion)
      throw new AppError('tax_interview_incomplete', `answers.${unansweredQuestion} is missing`);

    const calculation = calculateReturn(source);
    const hashes = computeSourceHashes(calculation);
    if (isUpToDate(taxReturn, hashes, etaxFiler)) return toTaxReturn(taxReturn, calculation);

    const filer = etaxFiler ?? taxReturn.filer;
    const etaxFiles = etaxFiler ? renderEtaxFiles(calculation, addTaxOfficeName(etaxFiler)) : [];
    const pdfFiles = await renderPdfFiles(context.pdf, calculation, filer && addTaxOfficeName(filer));
    const newFiles = await storeFiles(
      context,
      [...pdfFiles, ...etaxFiles],
      (taxReturn.files[0]?.revision ?? 0) + 1,
    );
    const files = [...newFiles, ...taxReturn.files];
    return toTaxReturn(
      await updateTaxReturn(context, year, { ...hashes, status: 'generated', filer, files }),
      calculation,
    );
  });
}
