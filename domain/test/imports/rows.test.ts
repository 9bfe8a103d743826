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

it.each([
  [{ 支払条件: '20日締め翌月末払い' }, [20, 1, 31]],
  [{ 支払条件: '月末締め 翌々月１０日払い' }, [31, 2, 10]],
  [{ 締日: '15日締 当月25日払' }, [15, 0, 25]],
  [{ 締日: '20日締め', 支払条件: '60日サイト' }, [20, 2, 20]],
])('reads the payment terms %j', (cells, [closingDay, paymentMonths, paymentDay]) => {
  const [{ record }] = checkRows(
    'clients',
    ['取引先名', ...Object.keys(cells)],
    ['さくら物流', ...Object.values(cells)],
  );
  expect(record).toMatchObject({ closingDay, paymentMonths, paymentDay });
});

it('does not read a number of days as a day of the month', () => {
  const [{ problems }] = checkRows('clients', ['取引先名', '支払条件'], ['さくら物流', '14日以内']);
  expect(problems).toMatchObject([{ field: 'paymentDay', value: '14日以内' }]);
});

it.each([
  ['drivers', { 姓: '山田', 名: '太郎', メール: 'taro@example.com' }, { name: '山田 太郎' }],
  [
    'clients',
    { 会社名: 'さくら物流', 住所1: '港区芝1-1', 住所2: '芝ビル3F' },
    { address: '港区芝1-1 芝ビル3F' },
  ],
  [
    'vehicles',
    { 地域: '品川', 分類番号: '480', かな: 'り', 一連番号: '1234' },
    { plate: '品川 480 り 12-34' },
  ],
  ['expenses', { 年: '2026', 月: '3', 日: '5', 支払先: 'ENEOS', 金額: '5000' }, { date: '2026-03-05' }],
])('joins the split columns of %s', (kind, row, expected) => {
  expect(checkRows(kind, Object.keys(row), Object.values(row))[0].record).toMatchObject(expected);
});

it('reads a ditto mark as the cell above', () => {
  const rows = checkRows(
    'expenses',
    ['日付', '支払先', '金額'],
    ['2026/1/5', 'タイムズ', '600'],
    ['〃', '同上', '800'],
  );
  expect(rows[1].record).toMatchObject({ date: '2026-01-05', vendor: 'タイムズ' });
});

it('ignores numbered but unused rows at the end', () => {
  const table = locateInRows('clients', ['No.', '取引先名'], ['1', 'さくら物流'], ['2'], ['3']);
  expect(table.dataRows).toHaveLength(1);
});

describe('an income row', () => {
  it.each(['2026年2月', '2026/2', '令和8年2月分'])('dated %s falls on the last day of the month', (month) => {
    const [{ record }] = checkRows('incomes', ['年月', '委託元', '売上'], [month, 'さくら物流', '450000']);
    expect(record.workDate).toBe('2026-02-28');
  });

  it('marked 未入金 is unpaid', () => {
    const [{ record }] = checkRows(
      'incomes',
      ['日付', '元請', '売上', '入金日'],
      ['2026/2/3', 'さくら物流', '18000', '未入金'],
    );
    expect(record.paidDate).toBeNull();
  });
});

it('reports a company that repeats under its abbreviation', () => {
  const rows = checkRows('clients', ['取引先名'], ['株式会社さくら物流'], ['㈱ さくら物流']);
  expect(rows[1].problems).toMatchObject([{ problem: 'import_repeated:2' }]);
});
