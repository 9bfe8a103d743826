import { assetRoutes } from '@hakobicho/domain/contract/tax/assets';
import { monthlyTotalRoutes } from '@hakobicho/domain/contract/tax/monthlyTotals';
import { taxRoutes as routes } from '@hakobicho/domain/contract/tax/returns';
import { TAX_OFFICES } from '@hakobicho/domain/tax/etax/taxOffices';
import { mergeTaxAnswers } from '../../repositories/taxReturns';
import { assetService } from '../../services/tax/assets';
import { exportBook, getBooksSummary } from '../../services/tax/books';
import { generateTaxFiles } from '../../services/tax/generation';
import { monthlyTotalService } from '../../services/tax/monthlyTotals';
import { getTaxFile, getTaxPreview, getTaxReturn } from '../../services/tax/returns';
import { requireTaxYear } from '../../services/tax/source';
import { defineEndpoint, type Endpoint } from '../endpoint';
import { defineRecordEndpoints } from '../recordEndpoints';

export const taxEndpoints: Endpoint[] = [
  ...defineRecordEndpoints(assetRoutes, assetService),
  ...defineRecordEndpoints(monthlyTotalRoutes, monthlyTotalService),
  defineEndpoint(routes.get, (context, { params }) => getTaxReturn(context, requireTaxYear(params.year))),
  defineEndpoint(routes.file, (context, { params }) =>
    getTaxFile(context, requireTaxYear(params.year), params.id),
  ),
  defineEndpoint(routes.saveAnswers, (context, { params, body }) =>
    mergeTaxAnswers(context, requireTaxYear(params.year), body),
  ),
  defineEndpoint(routes.preview, (context, { params }) =>
    getTaxPreview(context, requireTaxYear(params.year)),
  ),
  defineEndpoint(routes.generate, (context, { params }) =>
    generateTaxFiles(context, requireTaxYear(params.year)),
  ),
  defineEndpoint(routes.generateEtax, (context, { params, body: { isConfirmed, ...filer } }) =>
    generateTaxFiles(context, requireTaxYear(params.year), filer),
  ),
  defineEndpoint(routes.books, (context, { params }) =>
    getBooksSummary(context, requireTaxYear(params.year)),
  ),
  defineEndpoint(routes.exportBook, (context, { params, query }) =>
    exportBook(context, requireTaxYear(params.year), query.format),
  ),
  defineEndpoint(routes.taxOffices, () => TAX_OFFICES),
];
