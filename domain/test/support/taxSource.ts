import { taxAnswers } from '../../src/contract/tax/answers';
import { assetInput } from '../../src/contract/tax/assets';
import { ETAX_FORMATS } from '../../src/tax/etax/versions';
import { calculateReturn } from '../../src/tax/filing/calculation';
import { listWarnings } from '../../src/tax/filing/warnings';

let sourceCount = 0;

export function buildEntry(debit, credit, amount, fields = {}) {
  const defaults = {
    workDate: '2026-06-30',
    taxRate: 10,
    counterparty: '見本',
    memo: '',
    sourceType: 'expense',
  };
  return { ...defaults, sourceId: `source-${++sourceCount}`, debit, credit, amount, ...fields };
}

export const buildSale = (amount, fields = {}) => buildEntry('receivable', 'sales', amount, fields);
export const buildCost = (category, amount, fields = {}) =>
  buildEntry(category, 'owner_funds', amount, fields);

export function buildAsset(fields = {}) {
  const input = assetInput.parse({ name: '軽バン', cost: 1_320_000, acquiredOn: '2025-04-10', ...fields });
  return { ...input, id: `asset-${++sourceCount}`, expenseId: fields.expenseId ?? null, isReviewed: true };
}

/** Calculates the 2026 return of a registered business, filed in time. */
export function calculateSource({ answers = {}, ...fields } = {}) {
  return calculateReturn({
    year: 2026,
    today: '2027-02-16',
    business: { name: 'やまだ軽運送', address: '東京都', invoiceRegNo: 'T7123456789012' },
    answers: taxAnswers.parse(answers),
    entries: [],
    earlierTotals: [],
    assets: [],
    earlierWhiteYears: [],
    mileage: [],
    yearEndInvoices: [],
    unclosedMonths: [],
    clients: [],
    ...fields,
  });
}

export const listWarningCodes = (fields) => listWarnings(calculateSource(fields)).map(({ code }) => code);

export function buildEtaxContext(calculation) {
  const filer = {
    taxOfficeCode: '01123',
    taxOfficeName: '品川',
    etaxUserNumber: '0000111122223333',
    name: '山田 太郎',
    nameKana: 'ヤマダ タロウ',
    birthDate: '1985-05-01',
    postalCode: '1400002',
    address: '東京都品川区',
    accountNumber: null,
  };
  return { calculation, filer, format: ETAX_FORMATS[calculation.source.year] };
}

/** Every value of `name` at any depth of an XML tree. */
export function findXmlValues(tree, name) {
  if (typeof tree !== 'object') return [];
  return Object.entries(tree).flatMap(([key, value]) => (key === name ? value : findXmlValues(value, name)));
}
