import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../src/dates';
import { EXPENSE_CATEGORIES } from '../src/expenses/categories';
import { sumBy } from '../src/money';
import { buildAssetRegister } from '../src/tax/books/assetRegister';
import { buildGeneralLedger } from '../src/tax/books/generalLedger';
import { buildJournalRows } from '../src/tax/books/journalRows';
import { buildBalanceSheet } from '../src/tax/books/statements';
import { buildConsumptionTaxFile } from '../src/tax/etax/consumptionTaxFile';
import { buildIncomeTaxFile } from '../src/tax/etax/incomeTaxFile';
import { listEtaxProblems } from '../src/tax/etax/verification';
import { buildForms } from '../src/tax/forms/documents';
import {
  buildAsset,
  buildEntry,
  buildEtaxContext,
  calculateSource,
  findXmlValues,
} from './support/taxSource';

/** Every debit and credit pair that a record posts. */
const POSTINGS = [
  ...EXPENSE_CATEGORIES.map((category) => [category, 'owner_funds']),
  ...Array.from({ length: 12 }, () => ['receivable', 'sales']),
  ['receivable', 'pass_through'],
  ['owner_drawings', 'receivable'],
  ['fees', 'receivable'],
  ['outsourcing', 'payable'],
  ['pass_through', 'payable'],
  ['payable', 'other_income'],
  ['payable', 'pass_through'],
  ['payable', 'owner_funds'],
];

const amount = fc.integer({ min: 1, max: 3_000_000 });
const assetCost = fc.integer({ min: 100_000, max: 3_000_000 });
const dayOfYear = fc.nat(364).map((offset) => addDays('2026-01-01', offset));
const entryFields = fc.record({
  workDate: dayOfYear,
  taxRate: fc.constantFrom(10, 8, 0),
  supplierRegistered: fc.boolean(),
  counterparty: fc.string({ unit: 'binary', maxLength: 40 }),
});

const entry = fc.oneof(
  {
    weight: 15,
    arbitrary: fc
      .tuple(fc.constantFrom(...POSTINGS), amount, entryFields)
      .map(([[debit, credit], value, fields]) => buildEntry(debit, credit, value, fields)),
  },
  {
    weight: 1,
    arbitrary: fc
      .tuple(assetCost, entryFields)
      .map(([cost, fields]) => buildEntry('fixed_asset', 'owner_funds', cost, fields)),
  },
  { weight: 1, arbitrary: entryFields.map((fields) => buildEntry('receivable', 'sales', -5500, fields)) },
);

const asset = fc
  .oneof(
    fc.record({
      cost: assetCost,
      acquiredOn: fc.constantFrom('2019-03-01', '2024-11-30', '2026-01-01'),
      disposedOn: dayOfYear,
      salePrice: amount,
    }),
    fc.record({ cost: assetCost, acquiredOn: fc.constant('2023-07-01'), convertedOn: fc.option(dayOfYear) }),
    fc.record({
      cost: fc.integer({ min: 100_000, max: 199_999 }),
      acquiredOn: fc.constantFrom('2025-05-05', '2026-05-05'),
      method: fc.constantFrom('pooled', 'immediate', 'straight_line'),
    }),
  )
  .map(buildAsset);

const balancePair = fc.record({ opening: amount, closing: fc.option(amount) });
const relative = fc.record({
  name: fc.constant('家族'),
  relation: fc.constantFrom('child', 'parent'),
  birthDate: fc.constantFrom('1950-01-01', '1990-06-01', '2006-04-01', '2016-04-01'),
  income: fc.nat(1_400_000),
  isFamilyWorker: fc.boolean(),
  wages: amount,
});

const answers = fc.record({
  filing: fc.record({
    choice: fc.constantFrom('blue', 'white'),
    blueBasis: fc.constantFrom('etax', 'paper', 'simple'),
  }),
  consumption: fc.record({
    choice: fc.constantFrom('exempt', 'relief', 'simplified', 'general', 'unknown'),
    baseSalesOverLimit: fc.constantFrom('no', 'unknown'),
    registeredFrom: fc.option(dayOfYear),
    hasSimplifiedElection: fc.boolean(),
  }),
  vehicle: fc.record({
    choice: fc.constantFrom('shared', 'unknown'),
    homePercent: fc.integer({ min: 1, max: 100 }),
    phoneHomePercent: fc.nat(100),
  }),
  deductions: fc.record({
    choice: fc.constant('entered'),
    pension: fc.nat(600_000),
    relatives: fc.array(relative, { maxLength: 2 }),
  }),
  loss: fc.record({ choice: fc.constantFrom('entered', 'none'), threeYearsAgo: amount, lastYear: amount }),
  otherIncome: fc.record({
    prepaidTax: fc.nat(300_000),
    interimNational: fc.nat(300_000),
    interimLocal: fc.nat(80_000),
  }),
  balances: fc.record({
    bank: balancePair,
    loan: balancePair,
    openingReceivable: amount,
    openingPayable: amount,
    isPassThroughExpensed: fc.boolean(),
  }),
});

const calculation = fc
  .record({
    entries: fc.array(entry, { maxLength: 60, size: 'max' }),
    storedAssets: fc.array(asset, { maxLength: 8 }),
    answers,
  })
  .map(({ storedAssets, ...fields }) => {
    const purchases = fields.entries
      .filter(({ debit }) => debit === 'fixed_asset')
      .map((purchase) => ({
        ...purchase,
        id: purchase.sourceId,
        date: purchase.workDate,
        vendor: '販売店',
        note: '',
      }));
    return calculateSource({ ...fields, assets: buildAssetRegister(storedAssets, purchases) });
  });

const assertForAllReturns = (assertion) =>
  fc.assert(
    fc.property(calculation, (result) => void assertion(result)),
    { numRuns: 200 },
  );
const sumXmlValues = (file, ...tags) =>
  sumBy(
    tags.flatMap((tag) => findXmlValues(file, tag)),
    Number,
  );

describe('on a random ledger', () => {
  it('debits equal credits in the general ledger', () => {
    assertForAllReturns(({ books }) => {
      const lines = buildGeneralLedger(buildJournalRows(books.journal, true), books.opening).flatMap(
        (ledger) => ledger.lines,
      );
      expect(sumBy(lines, ({ debit }) => debit)).toBe(sumBy(lines, ({ credit }) => credit));
    });
  });

  it('each ledger account ends at its closing balance', () => {
    assertForAllReturns(({ books }) => {
      const ledgers = buildGeneralLedger(buildJournalRows(books.journal, true), books.opening);
      for (const { account, opening, lines } of ledgers)
        expect(lines.at(-1)?.balance ?? opening).toBe(books.closing[account]);
    });
  });

  it.each(['opening', 'closing'])('the %s balance sheet balances', (column) => {
    assertForAllReturns(({ books }) => {
      const { assets, liabilitiesAndEquity } = buildBalanceSheet(books);
      expect(sumBy(assets, (row) => row[column])).toBe(sumBy(liabilitiesAndEquity, (row) => row[column]));
    });
  });

  it('the asset accounts equal the asset register', () => {
    assertForAllReturns(({ books: { closing, assetYears } }) => {
      expect(closing.車両運搬具 + closing.工具器具備品 + closing.一括償却資産).toBe(
        sumBy(assetYears, ({ closingValue }) => closingValue),
      );
    });
  });

  it('pass-through costs close to zero', () => {
    assertForAllReturns(({ books }) => expect(books.closing.立替金).toBe(0));
  });

  it('the statement, the return and the .xtx give the same business income', () => {
    assertForAllReturns((result) => {
      const [incomeReturn, statement] = buildForms(result).map(({ sections }) =>
        sections.flatMap(({ lines }) => lines),
      );
      const file = buildIncomeTaxFile(buildEtaxContext(result));
      const amounts = [
        incomeReturn.find(({ box }) => box === '1').amount,
        statement.at(-1).amount,
        sumXmlValues(file, 'ABB00300'),
        sumXmlValues(file, 'AMF00530', 'AIG00400'),
      ];
      expect(new Set(amounts)).toEqual(new Set([result.incomeTax.businessIncome]));
    });
  });

  it('the .xtx files carry the calculated tax', () => {
    assertForAllReturns((result) => {
      const { incomeTax, consumptionTax } = result;
      const incomeFile = buildIncomeTaxFile(buildEtaxContext(result));
      const consumptionFile = consumptionTax
        ? buildConsumptionTaxFile(buildEtaxContext(result), consumptionTax)
        : {};
      expect(sumXmlValues(incomeFile, 'ABB00750') - sumXmlValues(incomeFile, 'ABB00760')).toBe(
        incomeTax.payable,
      );
      expect(sumXmlValues(consumptionFile, 'AAK00130', 'ABJ00130')).toBe(consumptionTax?.totalPayable ?? 0);
    });
  });

  it('the .xtx files have consistent totals, references and characters', () => {
    assertForAllReturns((result) => {
      const context = buildEtaxContext(result);
      const files = [
        buildIncomeTaxFile(context),
        ...(result.consumptionTax ? [buildConsumptionTaxFile(context, result.consumptionTax)] : []),
      ];
      expect(files.flatMap(listEtaxProblems)).toEqual([]);
    });
  });
});
