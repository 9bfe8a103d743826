import { formatNumber } from '../../money';
import type { ToolCall } from '../tools';
import { CATEGORY_WORDS } from './categories';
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

/** In each builder, `draft` is the open draft that the request completes or corrects. */
export function buildExpenseCall(request: ParsedRequest, draft?: ExpenseCall): ExpenseCall {
  const { original, words, category, names, periods, today } = request;
  const [period] = periods;
  // 12月分 is dated at the end of that month, and the current month today.
  const date = period && (period.from <= today && today <= period.to ? today : period.to);
  const item = category && words.match(WORD)?.find((word) => CATEGORY_WORDS[category].test(word));
  return {
    intent: 'add_expense',
    isRevision: draft !== undefined,
    amount: hasPrice(words) ? parseSingleAmount(words) : draft?.amount,
    category: category ?? draft?.category,
    date: date ?? draft?.date ?? today,
    vendor: findVendor(original) ?? draft?.vendor,
    note: item ?? draft?.note,
    vehicle: names.vehicle ?? draft?.vehicle,
    isAsset: /固定資産|\basset\b/i.test(words) || draft?.isAsset,
  };
}

export function buildPaymentCall(request: ParsedRequest, draft?: PaymentCall): PaymentCall {
  const { words, names, invoiceNumber, periods, today } = request;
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
    date: periods.find(({ from, to }) => from === to)?.to ?? draft?.date ?? today,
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
