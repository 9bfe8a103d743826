import type { FormKind, TaxPreview } from '../../contract/tax/preview';
import type { Block, Cell, PrintedDocument } from '../../documents/blocks';
import { formatYen } from '../../money';
import type { TaxCalculation } from '../filing/calculation';
import { FILING_CALENDAR, formatReiwaYear } from '../years';
import { buildConsumptionReturnForm } from './consumptionReturn';
import { formatEraDay } from './eras';
import type { FilerDetails, TaxForm } from './form';
import { buildIncomeReturnForm } from './incomeReturn';
import { buildStatementForm } from './statement';

export const OCCUPATION = '軽貨物運送業';

export function buildForms(calculation: TaxCalculation): TaxForm[] {
  const { consumptionTax } = calculation;
  const consumptionForms = consumptionTax ? [buildConsumptionReturnForm(calculation, consumptionTax)] : [];
  return [buildIncomeReturnForm(calculation), buildStatementForm(calculation), ...consumptionForms];
}

/** The filer's name and tax office stay blank until they are entered for e-Tax. */
function buildFilerTable({ source: { business, today } }: TaxCalculation, filer: FilerDetails | null): Block {
  const rows = [
    ['住所', filer?.address ?? business.address, '提出先', filer ? `${filer.taxOfficeName}税務署` : ''],
    ['氏名', filer ? `${filer.name}（${filer.nameKana}）` : '', '職業', OCCUPATION],
    ['屋号', business.name, '作成日', formatEraDay(today)],
  ];
  return {
    type: 'table',
    dense: true,
    columns: [8, 62, 8, 22].map((width) => ({ label: '', width })),
    rows: rows.map((row) =>
      row.map((text, index): Cell =>
        index % 2 === 0 ? { text, tone: 'shaded' } : text.replace(/\s+/g, ' '),
      ),
    ),
  };
}

function buildAssumptionsPage(preview: TaxPreview): Block[] {
  const buildList = (heading: string, items: string[]): Block[] =>
    items.length === 0
      ? []
      : [
          { type: 'heading', text: heading },
          { type: 'table', columns: [{ label: '', width: 1 }], rows: items.map((item) => [item]) },
        ];
  const formatAmount = (amount: number): string => (amount === 0 ? 'なしとして計算' : formatYen(amount));
  return [
    { type: 'pageBreak' },
    { type: 'title', text: '計算の前提' },
    ...buildList(
      '「わからない」に使った仮定と、答えが違う場合の影響',
      preview.defaults.map(({ assumption, effect }) => `${assumption.ja}。\n${effect.ja}`),
    ),
    { type: 'heading', text: '給与と、先に納めた税金' },
    {
      type: 'pairs',
      rows: [
        ['給与の収入', formatAmount(preview.salary)],
        ['源泉徴収税額', formatAmount(preview.withheld)],
        ['予定納税額', formatAmount(preview.prepaidTax)],
        ['消費税の中間納付額', formatAmount(preview.interimTax)],
      ],
    },
    ...buildList(
      '提出前に確認すること',
      preview.warnings.map(({ message }) => message.ja),
    ),
    ...buildList('この計算に含まれないもの', [
      '法人の申告、住宅ローン控除などの税額控除、事業と給与以外の所得（年金・不動産・譲渡・雑など）、雑損控除、所得金額調整控除、定率法、貸倒れ、家内労働者等の特例、住民税・事業税。',
    ]),
  ];
}

export function buildReturnDocuments(
  calculation: TaxCalculation,
  preview: TaxPreview,
  filer: FilerDetails | null,
): { kind: FormKind; name: string; document: PrintedDocument }[] {
  const { year } = calculation.source;
  const defaultsNote =
    preview.defaults.length > 0 ? `${preview.defaults.length}件の仮定を使っています（最終ページ）。` : '';
  return buildForms(calculation).map(({ kind, title: formTitle, blocks }) => {
    const draftSuffix = kind === 'consumption_return' && preview.isDraft ? '（下書き）' : '';
    const title = `${formatReiwaYear(year)}分 ${formTitle}${FILING_CALENDAR[year].isEstimate ? '（見込み）' : draftSuffix}`;
    const header: Block[] = [
      { type: 'title', text: title },
      {
        type: 'text',
        size: 'small',
        text: `控え・転記用です。このまま税務署には提出できません。${defaultsNote}`,
      },
      buildFilerTable(calculation, filer),
    ];
    return {
      kind,
      name: title,
      document: {
        title: `${title}（控え・転記用）`,
        blocks: [...header, ...blocks, ...buildAssumptionsPage(preview)],
      },
    };
  });
}
