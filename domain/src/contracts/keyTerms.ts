import type { Contract, ContractText, KeyTerm } from '../contract/contracts/contracts';
import { type Day, formatJapaneseDay } from '../dates';
import { joinLines } from '../documents/blocks';
import { MONTH_END } from '../invoicing/terms';
import { formatNumber } from '../money';
import type { PayUnit } from '../payUnits';
import { labelParties } from './parties';
import type { ContractTemplate, ContractTerms } from './terms';

const UNDECIDED = '未定';
const UNIT_LABELS: Record<PayUnit, string> = {
  day: '1日',
  job: '1件',
  parcel: '1個',
  hour: '1時間',
  month: '1か月',
};
const MONTH_OFFSET_LABELS = ['当月', '翌月', '翌々月', '3か月後の'];

const formatDayNumber = (day: number): string => (day === MONTH_END ? '末日' : `${day}日`);

function formatFee({ fee, feeUnit, isTaxIncluded, feeFormula }: ContractTerms): string {
  if (fee === null) return feeFormula || UNDECIDED;
  const taxNote = isTaxIncluded ? '税込' : '税別';
  return joinLines(`${UNIT_LABELS[feeUnit]}あたり${formatNumber(fee)}円（${taxNote}）`, feeFormula);
}

function formatDuration({ startDate, endDate, isAutoRenewed }: ContractTerms): string {
  const start = startDate ? formatJapaneseDay(startDate) : '締結日';
  if (!endDate) return `${start}から（期間の定めなし）`;
  return joinLines(
    startDate === endDate ? start : `${start}から${formatJapaneseDay(endDate)}まで`,
    isAutoRenewed && '満了の30日前までに申出がなければ、同じ条件で同じ期間更新する。',
  );
}

function buildPaymentRows({
  closingDay,
  paymentMonths,
  paymentDay,
  paymentMethod,
}: ContractTerms): KeyTerm[] {
  const dueDay = `${MONTH_OFFSET_LABELS[paymentMonths]}${formatDayNumber(paymentDay)}`;
  return [
    ['締日・支払期日', `毎月${formatDayNumber(closingDay)}締め、${dueDay}払い`],
    ['支払方法', paymentMethod || UNDECIDED],
  ];
}

const ROW_BUILDERS: Record<ContractTemplate, (terms: ContractTerms, issueDay: Day) => KeyTerm[]> = {
  services: (terms, issueDay) => [
    ['業務委託をした日', formatJapaneseDay(terms.orderDate ?? issueDay)],
    ['業務の内容', terms.work || UNDECIDED],
    ['業務の場所', terms.location || UNDECIDED],
    ['業務の期間', formatDuration(terms)],
    ['検査を完了する期日', terms.inspection || '検査は行わない。'],
    ['報酬', formatFee(terms)],
    ['費用の負担', terms.expenses],
    ...buildPaymentRows(terms),
    [
      '再委託である旨',
      terms.primeClient && `本業務は、${terms.primeClient}（元委託者）から受託した業務の再委託である。`,
    ],
    ['元委託の支払期日', terms.primeDueDate],
    ['ハラスメント相談窓口', terms.harassmentContact],
  ],
  transport: (terms) => [
    ['運送の内容', terms.work || UNDECIDED],
    ['運送の区間', terms.location || UNDECIDED],
    ['契約期間', formatDuration(terms)],
    ['運賃', formatFee(terms)],
    ['荷役・附帯業務と料金', terms.ancillaryWork || 'なし'],
    ['待機時間料', terms.waitingFee],
    ['有料道路利用料等', terms.expenses || '実費を甲が負担する。'],
    ...buildPaymentRows(terms),
  ],
  vehicle_lease: (terms) => [
    ['車名', terms.vehicleModel],
    ['車両番号', terms.vehiclePlate || UNDECIDED],
    ['車台番号', terms.chassisNumber],
    ['貸与期間', formatDuration(terms)],
    ['保管場所', terms.location],
    ['貸与料', formatFee(terms)],
    ['保証金', terms.deposit ? `${formatNumber(terms.deposit)}円` : 'なし'],
    ['費用の負担', terms.expenses],
    ['保険・免責金額', terms.insurance],
    ...buildPaymentRows(terms),
  ],
};

/** The rows of 契約要項 for a contract issued on `issueDay`. A blank optional term has no row. */
export function buildKeyTerms(
  draft: Pick<
    Contract,
    'template' | 'terms' | 'counterpartyName' | 'counterpartyAddress' | 'counterpartyEmail'
  >,
  sender: { name: string; address: string },
  issueDay: Day,
): KeyTerm[] {
  const { template, terms } = draft;
  const counterpartyName = draft.counterpartyName || `署名欄に記載の者（${draft.counterpartyEmail}）`;
  const rows: KeyTerm[] = [
    ...labelParties(
      draft,
      joinLines(sender.name, sender.address),
      joinLines(counterpartyName, draft.counterpartyAddress),
    ),
    ...(template ? ROW_BUILDERS[template](terms, issueDay) : []),
    ['未定の理由', terms.undecidedReason],
    ['未定事項を定める日', terms.undecidedUntil ? formatJapaneseDay(terms.undecidedUntil) : ''],
    ['交付年月日', formatJapaneseDay(issueDay)],
  ];
  return rows.filter(([, value]) => value !== '');
}

/** The canonical text. `textHash` is the SHA-256 of its UTF-8 bytes, so this format must never change. */
export function formatContractText({ title, keyTerms, body }: ContractText): string {
  const rows = keyTerms.map(([label, value]) => `【${label}】\n${value}`);
  return `${[title, '契約要項', ...rows, body].join('\n\n')}\n`;
}
