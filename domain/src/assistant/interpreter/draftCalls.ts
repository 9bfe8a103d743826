import type { Day } from '../../dates';
import { formatNumber } from '../../money';
import { isWholeMonths } from '../periods';
import type { ToolCall } from '../tools';
import { CATEGORY_WORDS } from './categories';
import { CUES } from './cues';
import type { ParsedRequest } from './request';
import { hasPrice, parseSingleAmount } from './statedLines';
import { findKey, NOTICE_WORDS } from './vocabulary';

type ExpenseCall = ToolCall<'add_expense'>;
type PaymentCall = ToolCall<'record_payment'>;
type NoticeCall = ToolCall<'draft_notice'>;

const WORD = /[\p{sc=Han}\p{sc=Katakana}ーA-Za-z]+/gu;
const VENDOR_PATTERNS = [
  /(?:支払先|お?店)[はを:] ?([^\s、。]+?)(?:です|で|に(?:して|変更)|[\s、。]|$)/g,
  /((?:(?![日月円])[\p{sc=Han}\p{sc=Katakana}ーA-Za-z]){2,})(?:で|にて|に(?= ?\d))/gu,
  /\b(?:at|from|vendor is) ([A-Z][\w&'-]*(?: [A-Z][\w&'-]*)*)/g,
];
const NOT_A_VENDOR =
  /経費|現金|カード|クレ|ペイ|pay|税込|税抜|合計|全部|仕事|配達|資産|リットル|リッター|時間|今朝/i;
const PAYMENT_FEE = /(?:手数料|\bfee(?: of)?)[はがの ]?(\d+)円?|(\d+)円 (?:bank |transfer )?fee/i;

function findVendor(original: string): string | undefined {
  return VENDOR_PATTERNS.flatMap((pattern) => [...original.matchAll(pattern)])
    .map(([, vendor = '']) => vendor)
    .find(
      (vendor) =>
        !NOT_A_VENDOR.test(vendor) &&
        (!findKey(CATEGORY_WORDS, vendor) || /(スタンド|館|店|屋)$/.test(vendor)),
    );
}

/** The day of an expense or a payment. Undefined when the request gives only a past week or month, as in 先週払った. */
function findRecordDate(
  { text, periodMentions, periods, today }: ParsedRequest,
  draft?: { date?: Day },
): Day | undefined {
  const statedDay = periods.find(({ from, to }) => from === to)?.to;
  if (statedDay) return statedDay;
  // 12月分 says what the money is for, not when it moved.
  const isVague = periodMentions.some(
    ({ past, end }) => past && past.to < today && !/^[分の]/.test(text.slice(end)),
  );
  if (isVague || CUES.vaguePeriod.test(text)) return undefined;
  return draft ? draft.date : today;
}

/** In each builder, `draft` is the open draft that the request completes or corrects. */
export function buildExpenseCall(request: ParsedRequest, draft?: ExpenseCall): ExpenseCall {
  const { original, words, category, names, periods, today } = request;
  // The charge for a past month, such as 12月分のリース代, is dated at the end of that month.
  const billedMonth = periods.find((period) => isWholeMonths(period) && period.to < today);
  // An expense is recorded with its tax, so a price without tax leaves the amount open.
  const statedAmount = CUES.taxExcluded.test(words) ? undefined : parseSingleAmount(words);
  const item = category && words.match(WORD)?.find((word) => CATEGORY_WORDS[category].test(word));
  return {
    intent: 'add_expense',
    isRevision: draft !== undefined,
    amount: hasPrice(words) ? statedAmount : draft?.amount,
    category: category ?? draft?.category,
    date: billedMonth?.to ?? findRecordDate(request, draft),
    vendor: findVendor(original) ?? draft?.vendor,
    note: item ?? draft?.note,
    vehicle: names.vehicle ?? draft?.vehicle,
    isAsset: /固定資産|\basset\b/i.test(words) || draft?.isAsset,
  };
}

export function buildPaymentCall(request: ParsedRequest, draft?: PaymentCall): PaymentCall {
  const { words, names, invoiceNumber } = request;
  const feeMatch = PAYMENT_FEE.exec(words);
  const withoutFee = words.replace(PAYMENT_FEE, '');
  const isFullAmount = /全額|満額|残額|入金済み?に|\b(in full|full amount|as paid)\b/i.test(words);
  const earlierAmount = isFullAmount ? undefined : draft?.amount;
  return {
    intent: 'record_payment',
    isRevision: draft !== undefined,
    client: names.client ?? draft?.client,
    invoiceNumber: invoiceNumber ?? (names.client ? undefined : draft?.invoiceNumber),
    amount: hasPrice(withoutFee) ? parseSingleAmount(withoutFee) : earlierAmount,
    isFullAmount: isFullAmount || draft?.isFullAmount,
    fee: feeMatch ? Number(feeMatch[1] ?? feeMatch[2]) : draft?.fee,
    date: findRecordDate(request, draft),
  };
}

function findPriceChange(words: string): string | undefined {
  const [first, second] = [...words.matchAll(/(\d+(?:\.\d+)?)(円|%|割)/g)].map(
    ([, digits, unit]) => formatNumber(Number(digits)) + unit,
  );
  if (!first) return undefined;
  const unit = /1(個|件|便|時間)/.exec(words)?.[0];
  const prefix = unit ? `${unit}あたり` : '';
  if (second) return `${prefix}${first}から${second}に改定`;
  if (/円[にへ]|\bto \d+円/i.test(words) || !/%|割|[上下]げ|アップ|\bby\b/i.test(words))
    return `${prefix}${first}に改定`;
  return `現行の運賃より${prefix}${first}の${/下げ|\b(cut|lower|reduc)/i.test(words) ? '引き下げ' : '引き上げ'}`;
}

export function buildNoticeCall(
  { words, names, periodMentions }: ParsedRequest,
  draft?: NoticeCall,
): NoticeCall {
  const periods = periodMentions.flatMap(({ future }) => future ?? []);
  return {
    intent: 'draft_notice',
    isRevision: draft !== undefined,
    kind: findKey(NOTICE_WORDS, words) ?? draft?.kind,
    client: names.client ?? draft?.client,
    from: periods[0]?.from ?? draft?.from,
    to: periods.at(-1)?.to ?? draft?.to,
    detail: findPriceChange(words) ?? draft?.detail,
  };
}
