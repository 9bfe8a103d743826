import type { Day } from '../../dates';
import { findGap, type KnownNames, NAME_FIELDS } from '../gaps';
import { type DraftCall, isDraftCall, isFigureCall, isQueryCall, type ToolCall } from '../tools';
import { CUES } from './cues';
import { buildExpenseCall, buildNoticeCall, buildPaymentCall } from './draftCalls';
import { buildFigureCall } from './figureCalls';
import { buildInvoiceCall } from './invoiceCalls';
import { addRemainingConditions } from './queryConditions';
import { buildExportCall, buildMissingRollCallsCall, buildUnpaidCall } from './recordCalls';
import { type ParsedRequest, parseRequest } from './request';
import { hasPrice } from './statedLines';
import { findTopic, type Topic } from './topics';
import { findKey, METRIC_NOUNS, NOTICE_WORDS, RECORD_WORDS } from './vocabulary';

export interface Conversation {
  today: Day;
  knownNames: KnownNames;
  /** The user's own name in `knownNames.driver`. */
  userName?: string;
  /** The call that the previous request led to, while a follow-up can still refer to it. */
  previous?: ToolCall;
}

const FRAGMENT_FILLER =
  /[■\p{sc=Hiragana}\p{P}\s]|様|分|方|場合|全体|全部|全員|教|見|願|出|\b(and|what|how|about|for|in|the|of|then|now|same|just|only|please|overall|all|s)\b/giu;

/** True when the request holds only a period or a name, as in じゃあ先月は？ */
function isFragment({ words }: ParsedRequest): boolean {
  return /■|全体|全部|全員|overall/.test(words) && words.replace(FRAGMENT_FILLER, '') === '';
}

function reviseDraft(request: ParsedRequest, draft: DraftCall): DraftCall {
  switch (draft.intent) {
    case 'add_expense':
      return buildExpenseCall(request, draft);
    case 'draft_invoice':
      return buildInvoiceCall(request, draft);
    case 'record_payment':
      return buildPaymentCall(request, draft);
    case 'draft_notice':
      return buildNoticeCall(request, draft);
  }
}

function isDateReply(request: ParsedRequest, draft: DraftCall): boolean {
  const namesDateField = /日付|期限|期日|払い|発行日|入金日|\b(date|dated|due|was)\b/i.test(request.words);
  return (
    draft.intent === 'draft_notice' ||
    namesDateField ||
    CUES.correction.test(request.words) ||
    isFragment(request)
  );
}

function continuesDraft(
  request: ParsedRequest,
  topic: Topic | undefined,
  draft: DraftCall,
  hasGap: boolean,
): boolean {
  const { words, names, category } = request;
  // 山本運輸にも starts a second draft.
  if (/■(さん|様)?(に|から)も/.test(words)) return false;
  // A date in an unrelated remark, such as 明日は休みだ, must not change the draft.
  if (!topic) return request.periods.length === 0 || hasPrice(words) || isDateReply(request, draft);
  if (topic === 'draft_notice' && draft.intent === 'draft_notice') {
    const isSameKind = !draft.kind || draft.kind === findKey(NOTICE_WORDS, words);
    return isSameKind && (hasGap || !names.client || !draft.client);
  }
  const isOpen = hasGap || CUES.correction.test(words);
  if (topic === draft.intent)
    return isOpen || (!category && !names.client && /にして|\basset\b/i.test(words));
  // 高速代2000円 is an invoice line here, and 燃料費 is the answer to a question about the category.
  if (topic === 'add_expense') {
    const isAddition = draft.intent === 'draft_invoice' && /追加|足して|にして|\badd\b/i.test(words);
    const isFee = draft.intent === 'record_payment' && category === 'fees';
    const fitsDraft = draft.intent === 'draft_invoice' || !category;
    return !METRIC_NOUNS.expenses.test(words) && ((isOpen && fitsDraft) || isAddition || isFee);
  }
  const isAsking =
    CUES.question.test(words) || /[?は]$/.test(words) || findKey(METRIC_NOUNS, words) !== undefined;
  if (topic !== 'figures' || (isAsking && !hasPrice(words))) return false;
  return isOpen || !category || request.periods.length === 0;
}

/** Applies the request to the open draft. Undefined when it starts something else or changes nothing. */
function continueDraft(
  request: ParsedRequest,
  topic: Topic | undefined,
  conversation: Conversation,
): ToolCall | undefined {
  const { previous, knownNames } = conversation;
  if (!isDraftCall(previous)) return undefined;
  if (!continuesDraft(request, topic, previous, findGap(previous, knownNames) !== undefined))
    return undefined;
  const revised = reviseDraft(request, previous);
  const unchanged = reviseDraft(parseRequest('', request.today, knownNames), previous);
  return topic === previous.intent || JSON.stringify(revised) !== JSON.stringify(unchanged)
    ? revised
    : undefined;
}

/** Applies the chosen name to the query that asked which client, driver or vehicle was meant. */
function completeQuery(request: ParsedRequest, { previous, knownNames }: Conversation): ToolCall | undefined {
  if (!previous || !isFragment(request) || request.periods.length > 0) return undefined;
  const field = NAME_FIELDS.find((name) => name === findGap(previous, knownNames)?.field);
  return field && request.names[field] ? { ...previous, [field]: request.names[field] } : undefined;
}

/** Repeats the previous query without the name or the condition that it asked about. */
function withdrawCondition(
  { words }: ParsedRequest,
  { previous, knownNames }: Conversation,
): ToolCall | undefined {
  if (!isQueryCall(previous) || !CUES.withdrawal.test(words)) return undefined;
  const gap = findGap(previous, knownNames);
  return gap && { ...previous, [gap.field]: undefined };
}

function findFollowUpTopic(
  request: ParsedRequest,
  topic: Topic | undefined,
  previous?: ToolCall,
): Topic | undefined {
  const { words } = request;
  if (previous?.intent === 'export' && findKey(RECORD_WORDS, words) && !hasPrice(words)) {
    const isOtherRequest = CUES.missing.test(words) || /作|いくら|教え|\bhow m/i.test(words);
    if (!isOtherRequest && (!previous.records || /も|\b(too|also|same)\b/i.test(words))) return 'export';
  }
  if (!topic && isFigureCall(previous) && CUES.nextMonth.test(words)) return 'figures';
  if ((topic && !isFragment(request)) || !previous || previous.intent === 'help') return topic;
  if (isDraftCall(previous)) return topic ?? (request.names.client ? previous.intent : undefined);
  if (!isFragment(request)) return undefined;
  return isFigureCall(previous) ? 'figures' : previous.intent;
}

function buildCall(request: ParsedRequest, topic: Topic | undefined, previous?: ToolCall): ToolCall {
  switch (topic) {
    case 'figures':
      return buildFigureCall(request, isFigureCall(previous) ? previous : undefined);
    case 'export':
      return buildExportCall(request, previous);
    case 'missing_roll_calls':
      return buildMissingRollCallsCall(request, previous);
    case 'unpaid':
      return buildUnpaidCall(
        request,
        previous?.intent === 'unpaid' && isFragment(request) ? previous : undefined,
      );
    case 'add_expense':
      return buildExpenseCall(request);
    case 'draft_invoice':
      return buildInvoiceCall(request);
    case 'record_payment':
      return buildPaymentCall(request);
    case 'draft_notice':
      return buildNoticeCall(request);
    case undefined:
      return { intent: 'help', reason: CUES.greeting.test(request.words) ? 'greeting' : 'unknown' };
  }
}

/** The built-in interpreter: chooses a tool and its arguments from everyday Japanese or English. */
export function interpretRequest(input: string, conversation: Conversation): ToolCall {
  const { today, knownNames, previous } = conversation;
  const request = parseRequest(input, today, knownNames);
  const { words } = request;
  if (CUES.destructive.test(words)) return { intent: 'help', reason: 'unsupported' };
  if (CUES.agreed.test(words)) return { intent: 'help', reason: 'agreed' };
  if (CUES.declined.test(words)) return { intent: 'help', reason: 'declined' };
  if (CUES.howTo.test(words) || CUES.offTopic.test(words)) return { intent: 'help', reason: 'greeting' };
  if (request.periods.length < request.periodMentions.length)
    return { intent: 'help', reason: 'invalid_date' };

  const topic = findTopic(request);
  const continuation =
    continueDraft(request, topic, conversation) ??
    completeQuery(request, conversation) ??
    withdrawCondition(request, conversation);
  if (continuation) return continuation;
  // A change to a saved record must not become a second record.
  if (topic !== 'draft_notice' && CUES.edit.test(words)) return { intent: 'help', reason: 'unsupported' };
  const call = buildCall(request, findFollowUpTopic(request, topic, previous), previous);
  return isQueryCall(call) ? addRemainingConditions(request, call, conversation) : call;
}
