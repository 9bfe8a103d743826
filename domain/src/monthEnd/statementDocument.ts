import type { BusinessInput } from '../contract/businesses';
import type { Statement } from '../contract/monthEnd/statements';
import { formatJapaneseDay, formatPeriod } from '../dates';
import type { Block, PrintedDocument } from '../documents/blocks';
import {
  buildIssuerBlocks,
  buildLineTable,
  buildRateTable,
  buildReducedRateLegend,
  buildTextSection,
  buildTwoColumns,
  formatTaxRate,
} from '../invoicing/documentParts';
import { formatAddressee } from '../invoicing/honorific';
import { calculateTotals } from '../invoicing/totals';
import { formatNumber, formatYen } from '../money';
import { DEDUCTION_RULES, formatDeduction } from './deductions';
import { calculateStatementTotals, CONFIRMATION_DAYS, type StatementTotals } from './statement';

/** Each block is a different seller's sale, so each names its own registration number. */
function buildSellerNote(name: string, registrationNumber: string | null): Block {
  const registration = registrationNumber
    ? `登録番号 ${registrationNumber}`
    : '登録番号なし（適格請求書発行事業者ではありません）';
  return { type: 'text', text: `役務の提供者: ${name}\n${registration}`, size: 'small' };
}

function buildHeader(statement: Statement, issuer: BusinessInput): Block {
  return buildTwoColumns(
    [
      { type: 'text', text: formatAddressee(statement.driverName, 'sama'), size: 'large', bold: true },
      { type: 'text', text: '下記のとおりお支払いいたします。' },
      { type: 'amount', label: 'お振込金額', value: formatYen(statement.total) },
    ],
    [
      {
        type: 'pairs',
        rows: [
          ['明細書番号', statement.number ?? '下書き'],
          ['発行日', formatJapaneseDay(statement.issueDate)],
          ['対象期間', formatPeriod({ from: statement.periodStart, to: statement.periodEnd })],
          ['お支払期日', formatJapaneseDay(statement.dueDate)],
        ],
      },
      ...buildIssuerBlocks(issuer),
    ],
  );
}

function buildSummaryTable({ pay, tolls, deducted, transfer }: StatementTotals): Block {
  const labels = ['報酬（税込）', '＋ 立替金', '－ 控除（税込）', '＝ お振込金額'];
  return {
    type: 'table',
    columns: labels.map((label) => ({ label, width: 1, align: 'right' })),
    rows: [[...[pay.total, tolls, deducted.total].map(formatYen), { text: formatYen(transfer), bold: true }]],
  };
}

function buildDeductionBlocks({ deductions, deducted }: StatementTotals, issuer: BusinessInput): Block[] {
  if (deductions.length === 0) return [];
  return [
    { type: 'heading', text: '控除（対象期間分のご請求・相殺）' },
    {
      type: 'table',
      columns: [
        { label: '内容', width: 79 },
        { label: '税率', width: 9, align: 'center' },
        { label: '金額（税抜）', width: 15, align: 'right' },
      ],
      rows: deductions.map((deduction) => [
        formatDeduction(deduction),
        formatTaxRate(DEDUCTION_RULES[deduction.kind].taxRate),
        formatNumber(deduction.amount),
      ]),
    },
    buildTwoColumns(
      [buildSellerNote(issuer.name, issuer.invoiceRegNo)],
      [buildRateTable(deducted, !issuer.invoiceRegNo, '消費税対象外')],
    ),
  ];
}

export function buildStatementDocument(statement: Statement, issuer: BusinessInput): PrintedDocument {
  const { lines, driverName, driverRegNo, replacedNumber } = statement;
  const totals = calculateStatementTotals(statement);
  const remarks = [
    replacedNumber && `本書は支払明細書 ${replacedNumber} を修正したものです。`,
    statement.notes,
    `内容に誤りがあるときは、送付日から${CONFIRMATION_DAYS}日以内にご連絡ください。ご連絡がない場合は、記載のとおりご確認いただいたものとします。`,
  ];
  return {
    title: `支払明細書 ${statement.number ?? '下書き'}`,
    blocks: [
      { type: 'title', text: '支払明細書（仕入明細書）' },
      buildHeader(statement, issuer),
      buildSummaryTable(totals),
      { type: 'heading', text: '報酬・立替金' },
      buildLineTable(lines, false),
      buildTwoColumns(
        [buildSellerNote(driverName, driverRegNo), ...buildReducedRateLegend(lines)],
        // The partial credit on an unregistered driver needs tax-inclusive totals by rate.
        [buildRateTable(calculateTotals({ lines, taxIncluded: false }), !driverRegNo)],
      ),
      ...buildDeductionBlocks(totals, issuer),
      ...buildTextSection('備考', remarks.filter(Boolean).join('\n')),
    ],
  };
}
