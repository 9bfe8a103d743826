import { describe, expect, it } from 'vitest';
import { locateTable } from '../../src/imports/layout';
import { validateRows } from '../../src/imports/validateRows';

function locateInRows(kind, ...rows) {
  return locateTable(
    [{ name: 'Sheet1', rows: rows.map((cells, index) => ({ rowNumber: index + 1, cells })) }],
    { kind },
  );
}

const checkRows = (kind, ...rows) =>
  validateRows(locateInRows(kind, ...rows), { kind, keepsRepeats: false }, []);

function checkExpense(cells) {
  const row = { 日付: '2026/1/5', 支払先: 'みなと商店', 金額: '1100', ...cells };
  return checkRows('expenses', Object.keys(row), Object.values(row))[0];
}

describe('the suggested mapping', () => {
  it.each([
    [
      'clients',
      ['取引先コード', '取引先名（カナ）', '取引先名', '担当者名', 'E-Mail Address', '所在地'],
      { name: 2, email: 4, address: 5 },
    ],
    ['vehicles', ['No.', 'ﾅﾝﾊﾞｰ', '車　名', '走行距離(km)'], { plate: 1, model: 2, odometerKm: 3 }],
    [
      'expenses',
      ['利用日', '店名', '金額（税抜）', '消費税', '金額（税込）'],
      { date: 0, vendor: 1, tax: 3, amount: 4 },
    ],
    ['expenses', ['日付', '摘要', '金額'], { date: 0, vendor: 1, note: 1, amount: 2 }],
  ])('for %s reads %j', (kind, headers, expected) => {
    expect(locateInRows(kind, headers).mapping).toEqual(expected);
  });

  it('never takes an amount without tax as the total', () => {
    expect(locateInRows('expenses', ['日付', '支払先', '税抜金額']).mapping.amount).toBeUndefined();
  });

  it('keeps the first row of a file that has no header', () => {
    const table = locateInRows('drivers', ['佐藤', 'sato@gmail.example'], ['鈴木', 'suzuki@example.com']);
    expect(table).toMatchObject({ headerRow: 0, mapping: { email: 1 }, dataRows: [{}, {}] });
  });
});

it('skips a title, a repeated header, units, a total and a footnote', () => {
  const header = ['取引先名', '住所'];
  const table = locateInRows(
    'clients',
    ['取引先一覧'],
    header,
    ['さくら物流'],
    header,
    ['(円)'],
    ['合 計', '1'],
    ['※ 1月現在'],
  );
  expect(table.dataRows.map(({ rowNumber }) => rowNumber)).toEqual([3]);
});

describe('a date cell', () => {
  it.each([
    '2026/1/25',
    '２０２６年１月２５日(日)',
    'R8.1.25',
    '20260125',
    '2026-01-25 09:30:00',
    '46047',
    '1/25/2026',
    '25 Jan 2026',
  ])('reads %s', (value) => {
    expect(checkExpense({ 日付: value }).record.date).toBe('2026-01-25');
  });

  it.each([
    ['01/02/2026', 'import_date_ambiguous'],
    ['1月5日', 'import_year_missing'],
    ['2026/2/30', 'not_date'],
  ])('rejects %s as %s', (value, problem) => {
    expect(checkExpense({ 日付: value }).problems).toEqual([{ field: 'date', problem, value }]);
  });
});

describe('an amount cell', () => {
  it.each(['¥5,500', '５，５００円', '\\5,500-', '5500.00'])('reads %s', (value) => {
    expect(checkExpense({ 金額: value }).record.amount).toBe(5500);
  });

  it.each([
    ['5.000', 'import_number_ambiguous'],
    ['(500)', 'too_small:1'],
    ['未定', 'not_number'],
  ])('rejects %s as %s', (value, problem) => {
    expect(checkExpense({ 金額: value }).problems).toEqual([{ field: 'amount', problem, value }]);
  });
});

describe('a category', () => {
  it.each([
    [{ 科目: 'ガソリン代' }, 'fuel'],
    [{ 科目: '国民健康保険' }, 'social_insurance'],
    [{ 科目: '旅費交通費' }, 'travel'],
    [{ 科目: '旅費交通費', 摘要: '高速代' }, 'toll'],
    [{ 支払先: 'ENEOS 品川' }, 'fuel'],
    [{}, 'other'],
  ])('of %j is %s', (cells, expected) => {
    expect(checkExpense(cells).record.category).toBe(expected);
  });

  it('is rejected when it is unknown', () => {
    expect(checkExpense({ 科目: '減価償却費' }).problems).toMatchObject([
      { problem: 'import_unknown_category' },
    ]);
  });
});

it.each([
  ['10%', 10],
  ['0.08', 8],
  ['課対仕入8%(軽)', 8],
  ['非課税', 0],
])('reads the tax rate %s', (value, expected) => {
  expect(checkExpense({ 税率: value }).record.taxRate).toBe(expected);
});

it('moves an honorific out of a client name', () => {
  const [{ record }] = checkRows('clients', ['取引先名'], ['山田 花子 様']);
  expect(record).toMatchObject({ name: '山田 花子', honorific: 'sama' });
});

it('reads payment terms written in words', () => {
  const [{ record }] = checkRows(
    'clients',
    ['取引先名', '締め日', '支払日'],
    ['さくら物流', '20日', '翌々月末'],
  );
  expect(record).toMatchObject({ closingDay: 20, paymentMonths: 2, paymentDay: 31 });
});

it('reports a company that repeats under its abbreviation', () => {
  const rows = checkRows('clients', ['取引先名'], ['株式会社さくら物流'], ['㈱ さくら物流']);
  expect(rows[1].problems).toMatchObject([{ problem: 'import_repeated:2' }]);
});
