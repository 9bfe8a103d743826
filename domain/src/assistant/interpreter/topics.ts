import type { DraftCall } from '../tools';
import { CUES } from './cues';
import { findMetric, findPresentation } from './figureCalls';
import type { ParsedRequest } from './request';
import { hasPrice } from './statedLines';
import { findKey, METRIC_NOUNS, NOTICE_WORDS, RECORD_WORDS } from './vocabulary';

export type Topic = DraftCall['intent'] | 'figures' | 'export' | 'unpaid' | 'missing_roll_calls';

function isQuestion({ words }: ParsedRequest): boolean {
  return CUES.question.test(words) || CUES.questionEnding.test(words);
}

function isNotice({ words }: ParsedRequest): boolean {
  const kind = findKey(NOTICE_WORDS, words);
  if (/必要な|すべき|ほうがいい/.test(words)) return false;
  if (CUES.notice.test(words))
    return kind !== undefined || !(CUES.invoice.test(words) || CUES.file.test(words) || hasPrice(words));
  return (
    kind !== undefined &&
    /\b(write|ask ■|tell (?!me)|let .* know|draft an? (price|clos))|文を|って言|ように?(言|頼|お願)/i.test(
      words,
    )
  );
}

function isMissingRollCalls({ words }: ParsedRequest): boolean {
  if (/点呼を?(登録|記録|入力)(して(?!な|い|る)|したい|する)/.test(words)) return false;
  if (!RECORD_WORDS.roll_calls.test(words) || CUES.csv.test(words) || CUES.pdf.test(words)) return false;
  return CUES.missing.test(words) || !(CUES.file.test(words) || /記録|簿|\b(records?|logs?)\b/i.test(words));
}

function isExport({ words, periods }: ParsedRequest): boolean {
  const isNewInvoice = periods.length === 0 && /請求書を.*(作|発行)/.test(words);
  if (hasPrice(words) || isNewInvoice) return false;
  return (
    CUES.file.test(words) ||
    /(点呼|点検|運行|乗務|業務)の?(記録|簿|表)|日報|\b(call|inspection|trip) (records?|logs?)\b/i.test(words)
  );
}

function isPayment(request: ParsedRequest): boolean {
  const { words, names, category, invoiceNumber } = request;
  if (!CUES.payment.test(words) || /経費/.test(words)) return false;
  if (category && !names.client && !/入金/.test(words)) return false;
  // 山田運送に振り込んだ is money going out, and 振込期限 belongs to an invoice.
  if (
    /^(?!.*(から|くれ|もら)).*に.*振り込[んみ]|(入金|振込)(期限|期日|は■+まで)|までに?(入金|振込)|\bpayment due\b/i.test(
      words,
    )
  )
    return false;
  if (CUES.invoice.test(words) && CUES.create.test(words) && !CUES.record.test(words)) return false;
  if (CUES.pastQuestion.test(words) || CUES.plan.test(words)) return false;
  // 売掛金3万円を回収した mentions a debt, but reports that it was settled.
  const isSettled =
    hasPrice(words) &&
    /た[よ。!]?$|記録|登録|\b(received|record)\b/i.test(words) &&
    !/な[いか]|ません|\bnot\b|n't/i.test(words);
  if (CUES.unpaid.test(words) && !isSettled) return false;
  if (CUES.record.test(words)) return !CUES.question.test(words);
  const hasPayer =
    Boolean(names.client ?? invoiceNumber) && !findKey(METRIC_NOUNS, words) && !/from ■/i.test(words);
  const isAsking = hasPrice(words) ? CUES.questionEnding.test(words) : isQuestion(request);
  return !isAsking && (hasPrice(words) || hasPayer);
}

function isInvoice(request: ParsedRequest): boolean {
  const { words, names } = request;
  if (/未請求|請求漏れ|請求してい?ない|\bun(billed|invoiced)\b/i.test(words)) return true;
  if (names.client && hasPrice(words) && /配送料|運賃|運送料|チャーター|宅配|日当/.test(words)) return true;
  if (
    !CUES.invoice.test(words) ||
    /(phone|mobile|gas|fuel|repair|internet|insurance) bill|請求が(来|き|届)/i.test(words)
  )
    return false;
  if (hasPrice(words)) return !/請求した(?!い)|\bdid\b/i.test(words);
  if (CUES.question.test(words) || METRIC_NOUNS.sales.test(words) || findPresentation(request)) return false;
  return (
    CUES.create.test(words) ||
    (!isQuestion(request) && (names.client !== undefined || /請求書$|invoice$/i.test(words)))
  );
}

function isExpense(request: ParsedRequest): boolean {
  const { words, category } = request;
  const hasSubject =
    category !== undefined || METRIC_NOUNS.expenses.test(words) || /レシート|領収書/.test(words);
  if (CUES.pastQuestion.test(words) || CUES.plan.test(words)) return false;
  const isCommand = CUES.record.test(words) && !CUES.question.test(words);
  if (!hasPrice(words)) {
    const isReport = /(払っ|買っ|給油し|入れ)た$/.test(words) && !isQuestion(request);
    return hasSubject && (isCommand || isReport) && !findPresentation(request) && !/表に/.test(words);
  }
  if (METRIC_NOUNS.sales.test(words)) return false;
  return isCommand || ((hasSubject || CUES.spent.test(words)) && !CUES.question.test(words));
}

function isUnpaid({ words }: ParsedRequest): boolean {
  return (
    (CUES.unpaid.test(words) || /催促|督促/.test(words)) && !(hasPrice(words) && CUES.create.test(words))
  );
}

/** A question about payments or invoices that names no figure, such as 山田運送から入金あった？ */
function isPaymentStatus({ words }: ParsedRequest): boolean {
  const isAboutPayment =
    /入金|振り?込(?!手数料)|払ってくれ|ちゃんと払って|支払い?[はが]?(済|終わ|完了)|請求書|■ (paid|pay)|\b(invoices|payments?)\b/i.test(
      words,
    );
  return isAboutPayment && !findKey(METRIC_NOUNS, words) && !/請求書.*(合計|総額|いくら)/.test(words);
}

function isFigures(request: ParsedRequest): boolean {
  const { words } = request;
  if (CUES.plan.test(words)) return false;
  if (findMetric(request) || CUES.overview.test(words)) return true;
  // 青色申告と白色申告の違い compares no periods or names.
  if (/違[いう]|どっち|どちら|difference/i.test(words) && !words.includes('■')) return false;
  // Question words alone, as in あなたは誰, ask for no figure.
  const withoutQuestionWords = words.replace(
    /どこ|どんな|誰|だれ|\b(who|where|which|by|best)\b(?! (client|customer|categ|driver|vehicle|month|day|year))/gi,
    '',
  );
  return findPresentation({ ...request, words: withoutQuestionWords }) !== undefined;
}

/** The first rule that matches decides. */
const TOPIC_RULES: [Topic, (request: ParsedRequest) => boolean][] = [
  ['draft_notice', isNotice],
  ['missing_roll_calls', isMissingRollCalls],
  ['export', isExport],
  ['record_payment', isPayment],
  ['unpaid', isUnpaid],
  ['draft_invoice', isInvoice],
  ['add_expense', isExpense],
  ['unpaid', isPaymentStatus],
  ['figures', isFigures],
];

/** What the request is about, judged by its own words. Undefined for a fragment or an unrelated request. */
export function findTopic(request: ParsedRequest): Topic | undefined {
  return TOPIC_RULES.find(([, matches]) => matches(request))?.[0];
}
