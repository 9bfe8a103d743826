import { taxAnswers } from '@hakobicho/domain/contract/tax/answers';
import { getJstDay } from '@hakobicho/domain/dates';
import { carryBalancesForward } from '@hakobicho/domain/tax/filing/settings';
import type { TaxSource } from '@hakobicho/domain/tax/source';
import { parseTaxYear, TAX_YEARS, type TaxYear } from '@hakobicho/domain/tax/years';
import type { BusinessContext } from '../../core/context';
import { AppError } from '../../core/errors';
import type { TaxReturnRow } from '../../models/tax';
import { getBusiness } from '../../repositories/businesses';
import { listAssetRegister } from '../../repositories/fixedAssets';
import { listTaxReturns } from '../../repositories/taxReturns';
import {
  listClientAddresses,
  listEarlierTotals,
  listUnclosedMonths,
  listVehicleMileage,
  listYearEndInvoices,
  listYearEntries,
} from '../../repositories/taxSource';

export function requireTaxYear(value: string): TaxYear {
  const year = parseTaxYear(value);
  if (!year)
    throw new AppError('tax_year_unsupported', `year must be one of ${TAX_YEARS.join(', ')}, got ${value}`);
  return year;
}

/** `taxReturn` is undefined until an answer has been saved. */
export async function loadTaxSource(
  context: BusinessContext,
  year: TaxYear,
): Promise<{ source: TaxSource; taxReturn: TaxReturnRow | undefined }> {
  const { name, address, invoiceRegNo } = await getBusiness(context);
  const taxReturns = await listTaxReturns(context);
  const taxReturn = taxReturns.find((row) => row.year === year);
  const earlierReturns = taxReturns.filter((row) => row.year < year);
  const earlierBalances = earlierReturns.findLast(({ answers }) => answers.balances)?.answers.balances;
  const source: TaxSource = {
    year,
    today: getJstDay(context.now()),
    business: { name, address, invoiceRegNo },
    // Parsing fills in the defaults of fields that were added after the answers were stored.
    answers: taxAnswers.parse({
      balances: earlierBalances && carryBalancesForward(earlierBalances),
      ...taxReturn?.answers,
    }),
    entries: await listYearEntries(context, year),
    earlierTotals: await listEarlierTotals(context, year),
    assets: await listAssetRegister(context),
    earlierWhiteYears: earlierReturns
      .filter(({ answers }) => answers.filing && answers.filing.choice !== 'blue')
      .map((row) => row.year),
    mileage: await listVehicleMileage(context, year),
    yearEndInvoices: await listYearEndInvoices(context, year),
    unclosedMonths: await listUnclosedMonths(context, year),
    clients: await listClientAddresses(context),
  };
  return { source, taxReturn };
}
