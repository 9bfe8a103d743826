import type { Block } from '../../documents/blocks';
import { sumBy } from '../../money';
import { type BalanceRow, buildBalanceSheet } from '../books/statements';
import type { TaxCalculation } from '../filing/calculation';
import { calculateYearEndAge } from '../rules/personalDeductions';
import { formatReiwaYear } from '../years';
import { formatEraMonth } from './eras';
import type { TaxForm } from './form';
import { RELATION_NAMES } from './incomeReturnDetails';
import { buildBlueStatementSections, buildWhiteStatementSections } from './statementBoxes';
import { buildStatementDetails, type StatementDetails } from './statementDetails';
import { buildBoxTable, buildDetailTable, buildSideBySide } from './tables';

function buildWageTables(
  { source, familyWorkers }: TaxCalculation,
  { employees, unlistedWages }: StatementDetails,
): Block[] {
  const wageRows = [...employees, { name: 'その他', amount: unlistedWages }].filter(
    ({ amount }) => amount !== 0,
  );
  return [
    ...buildDetailTable(
      '給料賃金の内訳',
      { 氏名: 80, 給料賃金: 20 },
      wageRows.map(({ name, amount }) => [name, amount]),
    ),
    ...buildDetailTable(
      '事業専従者の氏名等',
      { 氏名: 40, 続柄: 14, 年齢: 12, 従事月数: 14, '給与（控除）額': 20 },
      familyWorkers.map(({ name, relation, birthDate, workMonths, amount }) => [
        name,
        RELATION_NAMES[relation],
        `${calculateYearEndAge(source.year, birthDate)}歳`,
        `${workMonths}か月`,
        amount,
      ]),
    ),
  ];
}

function buildClientTable({ clients, unlistedSales }: StatementDetails, otherIncome: number): Block[] {
  const unlisted = unlistedSales + otherIncome;
  return buildDetailTable('売上（収入）金額の明細', { 売上先名: 35, 所在地: 45, '売上（収入）金額': 20 }, [
    ...clients.map(({ name, address, amount }) => [name, address, amount]),
    [otherIncome === 0 ? '上記以外の売上先の計' : '上記以外の売上先の計（雑収入を含む）', '', unlisted],
    ['計', '', sumBy(clients, ({ amount }) => amount) + unlisted],
  ]);
}

function buildDepreciationTable({ depreciationRows: rows }: StatementDetails): Block[] {
  if (rows.length === 0) return [];
  const columns = {
    資産の名称: 14,
    取得年月: 11,
    取得価額: 10,
    償却方法: 5,
    耐用年数: 5,
    償却率: 6,
    償却期間: 5,
    本年分の償却費: 10,
    事業割合: 5,
    必要経費算入額: 10,
    未償却残高: 10,
    摘要: 9,
  };
  const sumField = (field: 'depreciation' | 'deductible' | 'closingValue'): number =>
    sumBy(rows, (row) => row[field]);
  return buildDetailTable('減価償却費の計算', columns, [
    ...rows.map((row) => [
      row.asset.name,
      formatEraMonth(row.asset.acquiredOn),
      row.asset.cost,
      row.methodName,
      row.usefulYears ? `${row.usefulYears}年` : '',
      row.rate ?? (row.asset.method === 'pooled' ? '1/3' : ''),
      row.monthCount ? `${row.monthCount}月` : '',
      row.depreciation,
      `${row.businessPercent}%`,
      row.deductible,
      row.closingValue,
      row.remark,
    ]),
    [
      '計',
      '',
      '',
      '',
      '',
      '',
      '',
      sumField('depreciation'),
      '',
      sumField('deductible'),
      sumField('closingValue'),
      '',
    ],
  ]);
}

function buildRentTable({ landlords }: StatementDetails): Block[] {
  const rows = landlords.map(({ name, amount, deductible }) => [name, '駐車場', amount, deductible]);
  return buildDetailTable(
    '地代家賃の内訳',
    { 支払先: 45, 賃借物件: 15, 本年中の賃借料: 20, 必要経費算入額: 20 },
    rows,
  );
}

function buildInterestTable({ lenders }: StatementDetails): Block[] {
  const rows = lenders.map(({ name, amount, deductible }) => [name, amount, deductible]);
  return buildDetailTable(
    '利子割引料の内訳',
    { 支払先: 60, 本年中の利子割引料: 20, 必要経費算入額: 20 },
    rows,
  );
}

function buildBalanceTable(title: string, rows: BalanceRow[]): Block[] {
  return buildDetailTable(title, { 科目: 46, '1月1日': 27, '12月31日': 27 }, [
    ...rows.map(({ account, opening, closing }) => [
      account === '普通預金' ? 'その他の預金' : account,
      opening,
      closing,
    ]),
    ['合計', sumBy(rows, ({ opening }) => opening), sumBy(rows, ({ closing }) => closing)],
  ]);
}

function buildBalanceSheetBlocks({ source, books }: TaxCalculation): Block[] {
  const { assets, liabilitiesAndEquity } = buildBalanceSheet(books);
  return [
    { type: 'pageBreak' },
    { type: 'title', text: '貸借対照表' },
    {
      type: 'text',
      text: `資産負債調（${formatReiwaYear(source.year)}12月31日現在・単位：円）`,
      size: 'small',
    },
    buildSideBySide(
      buildBalanceTable('資産の部', assets),
      buildBalanceTable('負債・資本の部', liabilitiesAndEquity),
    ),
  ];
}

function buildMonthlySalesTable(
  { books, profitAndLoss }: TaxCalculation,
  details: StatementDetails,
): Block[] {
  return buildDetailTable('月別売上（収入）金額', { 月: 3, '売上（収入）金額': 2 }, [
    ...details.monthlySales.map((amount, index) => [`${index + 1}月`, amount]),
    ['雑収入', books.closing.雑収入],
    ['計', profitAndLoss.revenue],
    ['うち軽減税率対象', details.reducedRateSales],
  ]);
}

/** The tables follow each form's own order. */
function buildDetailBlocks(calculation: TaxCalculation, details: StatementDetails): Block[] {
  const { settings, books } = calculation;
  const wageTables = buildWageTables(calculation, details);
  if (!settings.isBlue) {
    return [
      ...wageTables,
      ...buildClientTable(details, 0),
      ...buildDepreciationTable(details),
      ...buildRentTable(details),
      ...buildInterestTable(details),
    ];
  }
  return [
    ...wageTables,
    ...buildRentTable(details),
    ...buildClientTable(details, books.closing.雑収入),
    ...buildDepreciationTable(details),
    ...buildInterestTable(details),
    ...(settings.hasSimpleBooks ? [] : buildBalanceSheetBlocks(calculation)),
  ];
}

export function buildStatementForm(calculation: TaxCalculation): TaxForm {
  const { isBlue } = calculation.settings;
  const details = buildStatementDetails(calculation);
  const [revenue, expenses, income] = isBlue
    ? buildBlueStatementSections(calculation)
    : buildWhiteStatementSections(calculation);
  return {
    kind: 'statement',
    title: isBlue ? '青色申告決算書' : '収支内訳書',
    sections: [revenue, expenses, income],
    blocks: [
      {
        type: 'heading',
        text: `${isBlue ? '損益計算書' : '収支内訳'}（一般用・1月1日から12月31日まで・単位：円）`,
      },
      isBlue
        ? buildSideBySide(
            [buildBoxTable([revenue, expenses])],
            [buildBoxTable([income]), ...buildMonthlySalesTable(calculation, details)],
          )
        : buildBoxTable([revenue, expenses, income]),
      { type: 'pageBreak' },
      ...buildDetailBlocks(calculation, details),
    ],
  };
}
