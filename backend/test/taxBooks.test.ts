import { createOwner } from '@hakobicho/dev/actors';
import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { tripRoutes } from '@hakobicho/domain/contract/safety/trips';
import { assetRoutes } from '@hakobicho/domain/contract/tax/assets';
import { monthlyTotalRoutes } from '@hakobicho/domain/contract/tax/monthlyTotals';
import { taxRoutes } from '@hakobicho/domain/contract/tax/returns';
import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { createIssuedInvoice } from './support/invoices';
import {
  closeMonth,
  createCarrier,
  createSentStatement,
  createWork,
  FULL_STATEMENT,
} from './support/monthEnd';
import { extractPdfText } from './support/pdf';
import { startTestServer } from './support/server';

const server = await startTestServer();
const params = { year: '2026' };
const VAN_EXPENSE = {
  date: '2026-04-10',
  vendor: '見本モータース',
  amount: 1_320_000,
  category: 'other',
  isAsset: true,
};

const createPaidOwner = () => createOwner(server, { plan: 'personal' });
const getBooks = (owner, year = '2026') => owner.call(taxRoutes.books, { params: { year } });
const findAssetBalance = ({ balanceSheet }, account) =>
  balanceSheet.assets.find((row) => row.account === account);
const listWarningCodes = async (owner) =>
  (await owner.call(taxRoutes.preview, { params })).warnings.map(({ code }) => code);

describe('the books', () => {
  const line = { description: '配送料', qty: 1, unitPrice: 100_000 };

  it("count December's work invoiced in January as December's sale", async () => {
    const owner = await createPaidOwner();
    await createIssuedInvoice(owner, { lines: [{ ...line, workFrom: '2026-12-01', workTo: '2026-12-31' }] });
    expect([(await getBooks(owner)).revenue, (await getBooks(owner, '2027')).revenue]).toEqual([110_000, 0]);
  });

  it('count a driver statement once, at its gross pay', async () => {
    const { owner, driver } = await createCarrier(server);
    await createSentStatement(owner, driver, FULL_STATEMENT);
    expect((await getBooks(owner)).expenses).toContainEqual({ account: '外注工賃', amount: 464_640 });
  });

  it("open a year with the previous year's closing balances", async () => {
    const owner = await createPaidOwner();
    await owner.call(monthlyTotalRoutes.create, { body: { month: '2026-12', sales: 440_000 } });
    await owner.call(expenseRoutes.create, { body: VAN_EXPENSE });
    await owner.call(taxRoutes.saveAnswers, {
      params,
      body: { balances: { bank: { opening: 1, closing: 800_000 } } },
    });
    const books = await getBooks(owner, '2027');
    const openingBalances = ['普通預金', '売掛金', '車両運搬具'].map(
      (account) => findAssetBalance(books, account).opening,
    );
    expect(openingBalances).toEqual([800_000, 440_000, 989_340]);
  });
});

describe('the preview', () => {
  it('points out a January invoice that has no work date', async () => {
    const owner = await createPaidOwner();
    await createIssuedInvoice(owner);
    expect(await listWarningCodes(owner)).toContain('january_invoices');
  });

  it('points out work only until its month is closed', async () => {
    const { owner, driver, assignment } = await createCarrier(server);
    await createWork(driver, assignment);
    expect(await listWarningCodes(owner)).toContain('unclosed_months');
    await closeMonth(owner);
    expect(await listWarningCodes(owner)).not.toContain('unclosed_months');
  });

  it('takes the business share from trip and odometer distances', async () => {
    const owner = await createPaidOwner();
    const { id: vehicleId } = await owner.call(vehicleRoutes.create, {
      body: { plate: '品川 480 り 12-34' },
    });
    for (const [day, startKm, endKm] of [
      ['2026-01-05', 1000, 1400],
      ['2026-12-28', 1600, 2000],
    ]) {
      await owner.call(tripRoutes.create, {
        body: { vehicleId, startKm, endKm, startAt: `${day}T00:00:00Z`, endAt: `${day}T09:00:00Z` },
      });
    }
    expect((await owner.call(taxRoutes.preview, { params })).businessPercent).toBe(80);
  });
});

describe('an expense marked as an asset', () => {
  it('is depreciated instead of expensed', async () => {
    const owner = await createPaidOwner();
    await owner.call(expenseRoutes.create, { body: VAN_EXPENSE });
    expect((await getBooks(owner)).expenses).toEqual([{ account: '減価償却費', amount: 330_660 }]);
  });

  it('is counted once when it is also entered in the register', async () => {
    const owner = await createPaidOwner();
    await owner.call(expenseRoutes.create, { body: VAN_EXPENSE });
    await owner.call(assetRoutes.create, {
      body: { name: 'エブリイ', cost: 1_320_000, acquiredOn: '2026-04-01' },
    });
    expect(findAssetBalance(await getBooks(owner), '車両運搬具').closing).toBe(989_340);
  });

  it('leaves the register with its expense, even after an edit', async () => {
    const owner = await createPaidOwner();
    const { id } = await owner.call(expenseRoutes.create, { body: VAN_EXPENSE });
    const asset = await owner.call(assetRoutes.get, { params: { id } });
    await owner.call(assetRoutes.update, { params: { id }, body: { ...asset, statutoryYears: 4 } });
    await owner.call(expenseRoutes.remove, { params: { id } });
    expect((await owner.call(assetRoutes.list)).items).toEqual([]);
  });

  it('cannot be deleted from the register alone', async () => {
    const owner = await createPaidOwner();
    const { id } = await owner.call(expenseRoutes.create, { body: VAN_EXPENSE });
    expect((await owner.callForError(assetRoutes.remove, { params: { id } })).code).toBe(
      'tax_asset_from_expense',
    );
  });
});

describe('monthly totals', () => {
  const body = { month: '2026-03', sales: 440_000, expenses: { fuel: 45_000, social_insurance: 17_000 } };

  it('give the profit of a year without records', async () => {
    const owner = await createPaidOwner();
    await owner.call(monthlyTotalRoutes.create, { body });
    expect((await getBooks(owner)).profit).toBe(395_000);
  });

  it('are refused twice for one month', async () => {
    const owner = await createPaidOwner();
    await owner.call(monthlyTotalRoutes.create, { body });
    expect((await owner.callForError(monthlyTotalRoutes.create, { body })).details).toEqual([
      { field: 'month', problem: 'tax_month_taken' },
    ]);
  });

  it('are flagged beside individual records of the same month and category', async () => {
    const owner = await createPaidOwner();
    await owner.call(monthlyTotalRoutes.create, { body });
    await owner.call(expenseRoutes.create, {
      body: { date: '2026-03-03', vendor: '見本石油', amount: 5000, category: 'fuel' },
    });
    expect(await listWarningCodes(owner)).toContain('overlapping_totals');
  });
});

describe('an exported journal', () => {
  async function exportBook(format, vendor) {
    const owner = await createPaidOwner();
    await owner.call(expenseRoutes.create, {
      body: {
        date: '2026-10-01',
        vendor,
        amount: 110_000,
        category: 'outsourcing',
        supplierRegistered: false,
      },
    });
    return Buffer.from((await owner.call(taxRoutes.exportBook, { params, query: { format } })).bytes);
  }

  it('has 25 columns in CP932 for 弥生', async () => {
    expect(iconv.decode(await exportBook('journal_yayoi', '髙橋運送㈱'), 'cp932')).toBe(
      '2000,1,,2026/10/01,外注工賃,,,課対仕入込10%区分70%,110000,,事業主借,,,対象外,110000,,髙橋運送㈱,,,0,,,,,no\r\n',
    );
  });

  it('keeps a formula as text in CSV', async () => {
    expect((await exportBook('journal_csv', '=1+1')).toString()).toContain(",'=1+1,");
  });

  it.each(['journal_pdf', 'ledger_pdf'])('prints a long description in full in %s', async (format) => {
    const vendor = `𠮷田髙﨑㈱${'運送'.repeat(40)}終ﾔﾏﾀﾞ`;
    expect(await extractPdfText(await exportBook(format, vendor))).toContain(vendor);
  });
});
