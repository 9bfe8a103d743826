import type { Metric } from '../../contract/assistant/blocks';
import { getMonth, getMonthPeriod, getYear, type Period } from '../../dates';
import { METRIC_DIMENSIONS } from '../metrics';
import { getMonthsEndingAt, getPrecedingPeriod, shiftByMonths } from '../periods';
import type { Dimension, FigureCall, Filters, Interval } from '../tools';
import { findComparedPeriods } from './comparisons';
import { CUES } from './cues';
import { getOverallPeriod, type ParsedRequest } from './request';
import { DIMENSION_NOUNS, findKey, INTERVAL_WORDS, METRIC_NOUNS, METRIC_VERBS } from './vocabulary';

const DEFAULT_METRICS: Record<Dimension, Metric> = {
  client: 'sales',
  category: 'expenses',
  driver: 'deliveries',
  vehicle: 'distance',
};

export function findMetric({ words, category }: ParsedRequest): Metric | undefined {
  // The answer for profit shows sales and expenses too.
  if (METRIC_NOUNS.sales.test(words) && METRIC_NOUNS.expenses.test(words)) return 'profit';
  return findKey(METRIC_NOUNS, words) ?? (category ? 'expenses' : findKey(METRIC_VERBS, words));
}

const findDimension = ({ words, repeatedField }: ParsedRequest): Dimension | undefined =>
  repeatedField ?? findKey(DIMENSION_NOUNS, words);

/** The kind of answer that the request asks for in so many words. */
export function findPresentation(request: ParsedRequest): FigureCall['intent'] | undefined {
  const { words, periods, repeatedField } = request;
  // 増減をグラフで asks for a chart over time.
  const isOverTime = CUES.chart.test(words) || /(直近|過去|ここ|この)\d+[ヶ年]|半年/.test(request.text);
  const isCompared = (isOverTime ? CUES.explicitCompare : CUES.compare).test(words);
  if (findKey(INTERVAL_WORDS, words)) return 'trend';
  const isSplit =
    CUES.breakdown.test(words) ||
    /どの(?!くらい|ぐらい|位)|で(まとめ|集計)|単位|[いた][\p{sc=Han}ァ-ー]+(は|って|を教えて)?\??$/u.test(
      words,
    );
  if (repeatedField || (findDimension(request) && (isSplit || (isCompared && periods.length < 2))))
    return 'breakdown';
  if (isCompared && (periods.length === 2 || !CUES.trend.test(words)))
    return periods.length > 2 ? 'trend' : 'compare';
  if (periods.length === 2 && !/合計|合わせ|total|combined/i.test(words)) return 'compare';
  if (CUES.trend.test(words) || CUES.compare.test(words)) return 'trend';
  if (CUES.breakdown.test(words.replace(/\bby ■/i, ''))) return 'breakdown';
  if (CUES.chart.test(words)) return 'trend';
  return /合計|総額|トータル|\btotal\b/i.test(words) ? 'total' : undefined;
}

function inferMetric(request: ParsedRequest, context: FigureCall | undefined): Metric {
  const { names, words } = request;
  const namedField = (['client', 'driver', 'vehicle'] as const).find((field) => names[field]);
  const dimension = findDimension(request) ?? namedField;
  if (context && (!dimension || METRIC_DIMENSIONS[context.metric].includes(dimension))) return context.metric;
  if (dimension) return DEFAULT_METRICS[dimension];
  return CUES.overview.test(words) ? 'profit' : 'sales';
}

/** アマゾンの売上 must lead to a question, not to the sales of every client. */
function findUnknownPayer(words: string): Filters {
  const name = /^[ァ-ーA-Za-z]{3,}(?=の|から|への)/.exec(words)?.[0];
  const isCommonWord = /トータル|グラフ|チャート|トップ|ベスト|ドライバー|スタッフ|チーム/.test(name ?? '');
  return name && !isCommonWord ? { client: name } : {};
}

function findFilters(
  { names, isNameShared, category, words }: ParsedRequest,
  metric: Metric,
  context: FigureCall | undefined,
): Filters {
  const dimensions = METRIC_DIMENSIONS[metric];
  const stated: Filters = { ...names, ...(metric === 'expenses' && category && { category }) };
  if (metric === 'sales' && !stated.client) Object.assign(stated, findUnknownPayer(words));
  if (isNameShared) {
    if (dimensions.includes('driver')) delete stated.client;
    else delete stated.driver;
  }
  if (!context || /全体|全部|全員|すべて|\b(overall|all|everyone)\b/i.test(words)) return stated;
  const inherited = dimensions.filter((field) => field !== 'category' || !METRIC_NOUNS.expenses.test(words));
  return { ...Object.fromEntries(inherited.map((field) => [field, context[field]])), ...stated };
}

function getDefaultTrendPeriod({ today }: ParsedRequest, interval: Interval | undefined): Period {
  if (interval === 'year') return getMonthsEndingAt(`${getYear(today)}-12`, 60);
  return getMonthsEndingAt(getMonth(today), interval === 'day' ? 1 : 6);
}

/** In a follow-up, 前の月 and 前の年 are relative to the previous answer. */
function findStatedPeriod(request: ParsedRequest, previous: FigureCall | undefined): Period | undefined {
  const isRelative = request.periods.length === 1 && !CUES.compare.test(request.words);
  const unit = isRelative ? /前([月年週])/.exec(request.text)?.[1] : undefined;
  if (!previous || !unit) return getOverallPeriod(request);
  return unit === '年' ? shiftByMonths(previous, -12) : getPrecedingPeriod(previous);
}

/** Builds a query for figures. An elliptical request takes what it leaves out from `previous`. */
export function buildFigureCall(request: ParsedRequest, previous: FigureCall | undefined): FigureCall {
  const { words, today } = request;
  const statedMetric = findMetric(request);
  const statedPeriod = findStatedPeriod(request, previous);
  const isElliptical = statedMetric
    ? !statedPeriod && (CUES.followUp.test(words) || /^(\p{sc=Han}+|\w+)\??$/u.test(words))
    : true;
  const context = isElliptical ? previous : undefined;
  const contextPeriod = context && { from: context.from, to: context.to };

  const metric = statedMetric ?? inferMetric(request, context);
  const query = { metric, ...findFilters(request, metric, context) };
  const period = statedPeriod ?? contextPeriod ?? getMonthPeriod(getMonth(today));
  const presentation = findPresentation(request);

  switch (presentation ?? context?.intent ?? 'total') {
    case 'total':
      return { intent: 'total', ...query, ...period };
    case 'trend': {
      const interval = findKey(INTERVAL_WORDS, words);
      const trendPeriod = statedPeriod ?? contextPeriod ?? getDefaultTrendPeriod(request, interval);
      return { intent: 'trend', ...query, ...trendPeriod, interval };
    }
    case 'breakdown': {
      const dimensions = METRIC_DIMENSIONS[metric];
      const inherited =
        context?.intent === 'breakdown' && dimensions.includes(context.by) ? context.by : undefined;
      const asksWho = /誰|だれ|\bwho\b/i.test(words) && dimensions.includes('driver');
      const by = findDimension(request) ?? (asksWho ? 'driver' : (inherited ?? dimensions[0] ?? 'category'));
      if (!presentation && query[by]) return { intent: 'total', ...query, ...period };
      return { intent: 'breakdown', ...query, ...period, by, ...(context?.[by] && { [by]: undefined }) };
    }
    case 'compare':
      if (context?.intent === 'compare' && !presentation && !statedPeriod)
        return {
          intent: 'compare',
          ...query,
          ...period,
          againstFrom: context.againstFrom,
          againstTo: context.againstTo,
        };
      return { intent: 'compare', ...query, ...findComparedPeriods(request, contextPeriod) };
  }
}
