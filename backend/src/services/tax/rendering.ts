import type { TaxFile } from '@hakobicho/domain/contract/tax/returns';
import { buildConsumptionTaxFile } from '@hakobicho/domain/tax/etax/consumptionTaxFile';
import type { XmlTree } from '@hakobicho/domain/tax/etax/elements';
import { buildIncomeTaxFile } from '@hakobicho/domain/tax/etax/incomeTaxFile';
import { listEtaxProblems } from '@hakobicho/domain/tax/etax/verification';
import { ETAX_FORMATS } from '@hakobicho/domain/tax/etax/versions';
import { isConsumptionDraft, type TaxCalculation } from '@hakobicho/domain/tax/filing/calculation';
import { buildReturnDocuments } from '@hakobicho/domain/tax/forms/documents';
import type { FilerDetails } from '@hakobicho/domain/tax/forms/form';
import { buildPreview } from '@hakobicho/domain/tax/preview';
import { formatReiwaYear } from '@hakobicho/domain/tax/years';
import type { PdfRenderer } from '../../adapters/pdf';
import { serializeXml } from '../../adapters/xml';
import { AppError } from '../../core/errors';

export interface RenderedFile extends Pick<TaxFile, 'kind' | 'name' | 'isSchemaUnverified'> {
  bytes: Uint8Array;
}

export function renderPdfFiles(
  pdf: PdfRenderer,
  calculation: TaxCalculation,
  filer: FilerDetails | null,
): Promise<RenderedFile[]> {
  return Promise.all(
    buildReturnDocuments(calculation, buildPreview(calculation), filer).map(
      async ({ kind, name, document }) => ({
        kind,
        name: `${name.replaceAll(' ', '_')}.pdf`,
        isSchemaUnverified: false,
        bytes: await pdf.render(document),
      }),
    ),
  );
}

function serializeVerifiedFile(file: XmlTree): Uint8Array {
  const problems = listEtaxProblems(file);
  if (problems.length > 0) throw new Error(`The generated .xtx file is inconsistent: ${problems.join('; ')}`);
  return serializeXml(file);
}

export function renderEtaxFiles(calculation: TaxCalculation, filer: FilerDetails): RenderedFile[] {
  const {
    source: { year },
    consumptionTax,
  } = calculation;
  const format = ETAX_FORMATS[year];
  if (!format) throw new AppError('tax_etax_unavailable', `No e-Tax format is published for year ${year}`);
  if (isConsumptionDraft(calculation))
    throw new AppError(
      'tax_method_unconfirmed',
      'answers.consumption.choice must name a method that is open',
    );

  const context = { calculation, filer, format };
  const incomeFile: RenderedFile = {
    kind: 'income_xtx',
    name: `${formatReiwaYear(year)}分_所得税.xtx`,
    isSchemaUnverified: !format.isIncomeSchemaVerified,
    bytes: serializeVerifiedFile(buildIncomeTaxFile(context)),
  };
  if (!consumptionTax) return [incomeFile];
  const bytes = serializeVerifiedFile(buildConsumptionTaxFile(context, consumptionTax));
  return [
    incomeFile,
    {
      kind: 'consumption_xtx',
      name: `${formatReiwaYear(year)}分_消費税.xtx`,
      isSchemaUnverified: false,
      bytes,
    },
  ];
}
