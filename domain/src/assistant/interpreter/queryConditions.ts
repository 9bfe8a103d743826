import { sortBy } from '../../collections';
import { addDays } from '../../dates';
import { type KnownNames, NAME_FIELDS, type NameField } from '../gaps';
import { isMoneyMetric } from '../metrics';
import { type ExportRecords, type Filters, isFigureCall, type QueryCall } from '../tools';
import { CUES } from './cues';
import { findSimilarName } from './nameMentions';
import { getCallRecords } from './recordCalls';
import type { ParsedRequest } from './request';
import { findUnknownQualifier } from './unknownQualifiers';

/** Vague only when the request names no period. */
const UNBOUNDED_PERIOD = /これまで|今まで|開業|創業|全期間|累計|通算|\b(all[ -]time|ever|lifetime)\b/i;
const UNSUPPORTED_FILTER =
  /以外|除(い[たて]|[くき外])|(?<!税)抜き|\d+円?(以上|以下|未満)(?=の)|\b(excluding|except|other than|apart from)\b/i;
const UNSUPPORTED_CALCULATION =
  /平均|\d?[日個件人台]?[あ当]たり|税抜き?|税別|午前中?|午後|(週|四半期|曜日)(ごと|別|毎|単位)|毎週|日数|何日|請求書.{0,3}(件数|枚数|何[件枚])|\b(average|weekly|quarterly|(by|per|each) (week|quarter)|before tax|how many (days|invoices))\b/i;
const EXPENSE_ITEM = /[費代料]$/;
const RECEIVED_AMOUNT = /(?<!未)入金の?(額|合計|総額)|いくら入金(?!さ?れ?て|待)/;
const UNSUPPORTED_FILE_FILTER = /未入金|未払い?|未回収|期限切れ|漏れ|\b(unpaid|overdue|missing)\b/i;

/** What an unknown qualifier of these records most likely names. */
const QUALIFIER_FIELDS: Partial<Record<ExportRecords, NameField>> = {
  sales: 'client',
  invoices: 'client',
  roll_calls: 'driver',
  inspections: 'driver',
  trips: 'driver',
  work_records: 'driver',
};

function listUnsupportedWords({ text, periods }: ParsedRequest, call: QueryCall): string[] {
  const patterns = [CUES.vaguePeriod, UNSUPPORTED_FILTER];
  if (call.intent === 'unpaid') patterns.push(RECEIVED_AMOUNT);
  else if (periods.length === 0) patterns.push(UNBOUNDED_PERIOD);
  if (call.intent === 'export') patterns.push(UNSUPPORTED_FILE_FILTER);
  if (isFigureCall(call)) patterns.push(UNSUPPORTED_CALCULATION);
  return patterns.flatMap((pattern) => pattern.exec(text)?.[0] ?? []);
}

/** One period cannot cover 10月と12月 without counting November too. */
function findDisjointPeriods(request: ParsedRequest, call: QueryCall): string | undefined {
  if (call.intent === 'compare' || call.intent === 'trend') return undefined;
  const { text, periodMentions } = request;
  const periods = sortBy(request.periods, ({ from }) => from);
  const isDisjoint = periods.some(({ to }, index) => (periods[index + 1]?.from ?? to) > addDays(to, 1));
  return isDisjoint ? periodMentions.map(({ start, end }) => text.slice(start, end)).join('・') : undefined;
}

function findDroppedName({ names, isNameShared }: ParsedRequest, filters: Filters): string | undefined {
  const droppedField = NAME_FIELDS.find((field) => names[field] && !(field in filters));
  return droppedField && !isNameShared ? names[droppedField] : undefined;
}

function applyQualifier(
  call: QueryCall,
  qualifier: string,
  request: ParsedRequest,
  knownNames: KnownNames,
): QueryCall {
  const takesEveryName = isFigureCall(call) || call.intent === 'export';
  const openFields = NAME_FIELDS.filter(
    (field) => !request.names[field] && (takesEveryName || field in call),
  );
  const records = call.intent === 'unpaid' ? 'invoices' : getCallRecords(call);
  const likelyField = openFields.find((field) => records && field === QUALIFIER_FIELDS[records]);
  for (const field of likelyField ? [likelyField, ...openFields] : openFields) {
    const name = findSimilarName(qualifier, field, knownNames[field]);
    if (name) return { ...call, [field]: name };
  }
  if (EXPENSE_ITEM.test(qualifier)) return { ...call, unsupportedCondition: qualifier };
  return likelyField ? { ...call, [likelyField]: qualifier } : { ...call, ignoredWord: qualifier };
}

/** Money is the business's, so only activity and roll-calls are narrowed by 私の. */
function isAboutUser({ words, names }: ParsedRequest, call: QueryCall): boolean {
  const isActivity = isFigureCall(call) ? !isMoneyMetric(call.metric) : call.intent === 'missing_roll_calls';
  const isFirstPerson =
    /(自分|私|わたし|僕|俺)(?!たち|達|ら)|\b(did|have) I\b|\bmy (?!driver|team|van|vehicle)/i;
  return isActivity && !names.driver && isFirstPerson.test(words);
}

/**
 * Adds to `call` each condition of `request` that its builder left out: as a filter where one fits, and
 * otherwise as a gap or an `ignoredWord`, so that no answer silently covers more than was asked.
 */
export function addRemainingConditions(
  request: ParsedRequest,
  call: QueryCall,
  { knownNames, userName }: { knownNames: KnownNames; userName?: string },
): QueryCall {
  const unsupportedWords = listUnsupportedWords(request, call);
  const qualifier = findUnknownQualifier(
    unsupportedWords.reduce((rest, word) => rest.replace(word, '■'), request.words),
  );
  const unsupportedCondition = [
    ...unsupportedWords,
    findDisjointPeriods(request, call),
    findDroppedName(request, call),
    call.intent !== 'breakdown' && request.listed?.labels.join('・'),
  ]
    .filter(Boolean)
    .join('・');
  return {
    ...(qualifier ? applyQualifier(call, qualifier, request, knownNames) : call),
    ...(userName && isAboutUser(request, call) && { driver: userName }),
    ...(unsupportedCondition && { unsupportedCondition }),
  };
}
