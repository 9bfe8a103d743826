import type { Metric } from '../../contract/assistant/blocks';
import { getMonth, getMonthPeriod, type Period } from '../../dates';
import { getDayPeriod } from '../periods';
import { type ExportRecords, type Filters, isFigureCall, isQueryCall, type ToolCall } from '../tools';
import { CUES } from './cues';
import { getOverallPeriod, type ParsedRequest } from './request';
import { findKey, RECORD_WORDS } from './vocabulary';

const METRIC_RECORDS: Record<Metric, ExportRecords> = {
  sales: 'sales',
  expenses: 'expenses',
  profit: 'summary',
  distance: 'trips',
  deliveries: 'work_records',
  hours: 'work_records',
};

function getCallPeriod(call: ToolCall | undefined): Period | undefined {
  return isQueryCall(call) && call.from && call.to ? { from: call.from, to: call.to } : undefined;
}

export function getCallRecords(call: ToolCall | undefined): ExportRecords | undefined {
  if (isFigureCall(call)) return METRIC_RECORDS[call.metric];
  if (call?.intent === 'missing_roll_calls') return 'roll_calls';
  return call?.intent === 'export' ? call.records : undefined;
}

function getCallFilters(call: ToolCall | undefined): Filters {
  if (!isFigureCall(call) && call?.intent !== 'export') return {};
  return { client: call.client, driver: call.driver, vehicle: call.vehicle, category: call.category };
}

export function buildExportCall(request: ParsedRequest, previous: ToolCall | undefined): ToolCall<'export'> {
  const { words, names, category, today } = request;
  const statedRecords = findKey(RECORD_WORDS, words) ?? (category && 'expenses');
  const statedFormat = findKey({ csv: CUES.csv, pdf: CUES.pdf }, words);
  const isElliptical =
    !statedRecords || !CUES.file.test(words) || CUES.followUp.test(words) || /も/.test(words);
  const isAnswer = previous?.intent === 'export' && !previous.records;
  const context = isElliptical || isAnswer ? previous : undefined;
  const records = statedRecords ?? getCallRecords(context);
  const isAuditForm = records === 'roll_calls' || records === 'inspections' || records === 'trips';
  const defaultFormat = isAuditForm ? 'pdf' : 'csv';
  return {
    intent: 'export',
    records,
    format: statedFormat ?? (context?.intent === 'export' ? context.format : defaultFormat),
    ...(getOverallPeriod(request) ?? getCallPeriod(context) ?? getMonthPeriod(getMonth(today))),
    ...(!statedRecords && getCallFilters(context)),
    ...names,
    ...(records === 'expenses' && category && { category }),
  };
}

export function buildMissingRollCallsCall(
  request: ParsedRequest,
  previous: ToolCall | undefined,
): ToolCall<'missing_roll_calls'> {
  const { words, names, today } = request;
  const context =
    previous?.intent === 'missing_roll_calls' && !RECORD_WORDS.roll_calls.test(words) ? previous : undefined;
  const defaultPeriod = /まだ|\byet\b/i.test(words) ? getDayPeriod(today) : getMonthPeriod(getMonth(today));
  return {
    intent: 'missing_roll_calls',
    ...(getOverallPeriod(request) ?? getCallPeriod(context) ?? defaultPeriod),
    driver: names.driver ?? context?.driver,
  };
}

/** `context` is the previous call, when the request only changes its client or period. */
export function buildUnpaidCall(request: ParsedRequest, context?: ToolCall<'unpaid'>): ToolCall<'unpaid'> {
  const { names, words, text, today } = request;
  const isByDueDate = /期限|期日|予定|入る|\bdue\b/i.test(words) || context?.isByDueDate;
  const period = getOverallPeriod(request);
  // 今日時点の未入金 and 今月までの未入金 ask for the whole balance.
  const isWholeBalance =
    period !== undefined &&
    period.to >= today &&
    !isByDueDate &&
    (period.from === today || /まで|時点|現在/.test(text));
  return {
    intent: 'unpaid',
    client: names.client ?? context?.client,
    isOverdueOnly: CUES.overdue.test(words) || context?.isOverdueOnly,
    from: context?.from,
    to: context?.to,
    ...(!isWholeBalance && period),
    isByDueDate,
  };
}
