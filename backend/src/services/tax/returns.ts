import type { FileReply } from '@hakobicho/domain/contract/route';
import type { TaxPreview } from '@hakobicho/domain/contract/tax/preview';
import type { TaxReturn } from '@hakobicho/domain/contract/tax/returns';
import { getJstDay } from '@hakobicho/domain/dates';
import { calculateReturn, type TaxCalculation } from '@hakobicho/domain/tax/filing/calculation';
import { buildStatementDetails } from '@hakobicho/domain/tax/forms/statementDetails';
import { buildPreview } from '@hakobicho/domain/tax/preview';
import type { TaxYear } from '@hakobicho/domain/tax/years';
import type { BusinessContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { computeSha256 } from '../../core/secrets';
import type { TaxReturnRow } from '../../models/tax';
import { listTaxReturns } from '../../repositories/taxReturns';
import { loadTaxSource } from './source';

export type SourceHashes = Record<'ledgerHash' | 'answersHash', string>;

/** Covers only what affects this year, so that a later year's records never outdate its files. */
export function computeSourceHashes(calculation: TaxCalculation): SourceHashes {
  const { source, settings, books } = calculation;
  const assetIds = new Set(books.assetYears.map(({ asset }) => asset.id));
  const assets = source.assets.filter(({ id }) => assetIds.has(id));
  const { clients } = buildStatementDetails(calculation);
  return {
    ledgerHash: computeSha256(
      JSON.stringify([source.entries, source.earlierTotals, source.mileage, assets, clients]),
    ),
    answersHash: computeSha256(
      JSON.stringify([source.answers, source.business, source.earlierWhiteYears, settings.blueLimit]),
    ),
  };
}

function detectChange(row: TaxReturnRow | undefined, calculation: TaxCalculation): TaxReturn['changedSince'] {
  if (row?.status !== 'generated') return null;
  const { ledgerHash, answersHash } = computeSourceHashes(calculation);
  if (row.ledgerHash !== ledgerHash) return 'ledger';
  return row.answersHash === answersHash ? null : 'answers';
}

export function toTaxReturn(row: TaxReturnRow | undefined, calculation: TaxCalculation): TaxReturn {
  return {
    year: calculation.source.year,
    answers: calculation.source.answers,
    status: row?.status ?? 'draft',
    files: row?.files ?? [],
    changedSince: detectChange(row, calculation),
    filer: row?.filer ?? null,
    recordedSocialInsurance: calculation.recordedSocialInsurance,
  };
}

export async function getTaxReturn(context: BusinessContext, year: TaxYear): Promise<TaxReturn> {
  const { source, taxReturn } = await loadTaxSource(context, year);
  // Calculating as of the generation day keeps files made in time from looking outdated after the deadline.
  const generatedAt = taxReturn?.files[0]?.createdAt;
  return toTaxReturn(
    taxReturn,
    calculateReturn({ ...source, today: generatedAt ? getJstDay(generatedAt) : source.today }),
  );
}

export async function calculateYear(context: BusinessContext, year: TaxYear): Promise<TaxCalculation> {
  return calculateReturn((await loadTaxSource(context, year)).source);
}

export async function getTaxPreview(context: BusinessContext, year: TaxYear): Promise<TaxPreview> {
  return buildPreview(await calculateYear(context, year));
}

export async function getTaxFile(context: BusinessContext, year: TaxYear, id: string): Promise<FileReply> {
  const taxReturn = (await listTaxReturns(context)).find((row) => row.year === year);
  const { name, path } = requireFound(taxReturn?.files.find((file) => file.id === id));
  // A generic type stops share targets from renaming an .xtx file to .xml.
  const contentType = path.endsWith('.pdf') ? 'application/pdf' : 'application/octet-stream';
  return { name, contentType, bytes: await context.files.read(path) };
}
