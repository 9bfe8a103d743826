import type { Metric } from '../../contract/assistant/blocks';
import { addMonths, getMonth, getMonthPeriod, getYear, type Period } from '../../dates';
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

export function findMetric({ words, category, names }: ParsedRequest): Metric | undefined {
  // 報酬 is income, unless it is a driver's pay.
  if (names.driver && !names.client && /報酬/.test(words)) return 'expenses';
  // The answer for profit shows sales and expenses too.
  if (METRIC_NOUNS.sales.test(words) && METRIC_NOUNS.expenses.test(words)) return 'profit';
  // In 配達でいくら稼いだ, the deliveries are not what is counted.
  if (/いくら(稼|売れ)/.test(words) && !METRIC_NOUNS.profit.test(words)) return 'sales';
  return findKey(METRIC_NOUNS, words) ?? (category ? 'expenses' : findKey(METRIC_VERBS, words));
}

const findDimension = ({ words, listed }: ParsedRequest): Dimension | undefined =>
  listed?.dimension ?? findKey(DIMENSION_NOUNS, words);

/** The kind of answer that the request names explicitly. */
export function findPresentation(request: ParsedRequest): FigureCall['intent'] | undefined {
  const { words, periods, listed } = request;
  // 増減をグラフで asks for a chart over time.
  const isOverTime = CUES.chart.test(words) || /(直近|過去|ここ|この)\d+[ヶ年]|半年/.test(request.text);
  const isCompared = (isOverTime ? CUES.explicitCompare : CUES.compare).test(words);
  if (findKey(INTERVAL_WORDS, words)) return 'trend';
  const isSplit =
    CUES.breakdown.test(words) ||
    /どの(?!くらい|ぐらい|位)|で(まとめ|集計)|単位|[いた][\p{sc=Han}ァ-ー]+(は|って|を教えて)?\??$/u.test(
      words,
    );
  if (listed || (findDimension(request) && (isSplit || (isCompared && periods.length < 2))))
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

function findFilters(
  { names, isNameShared, category, listed, words }: ParsedRequest,
  metric: Metric,
  context: FigureCall | undefined,
): Filters {
  const dimensions = METRIC_DIMENSIONS[metric];
  const hasOneCategory = metric === 'expenses' && category && listed?.dimension !== 'category';
  const stated: Filters = { ...names, ...(hasOneCategory && { category }) };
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

/** In a follow-up, 前の月, 次の月 and 前の年 are relative to the previous answer. */
function findStatedPeriod(request: ParsedRequest, previous: FigureCall | undefined): Period | undefined {
  if (previous && CUES.nextMonth.test(request.words))
    return getMonthPeriod(addMonths(getMonth(previous.to), 1));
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
      const groups =
        request.listed?.groups ??
        (context?.intent === 'breakdown' && !presentation && context.by === by ? context.groups : undefined);
      return {
        intent: 'breakdown',
        ...query,
        ...period,
        by,
        groups,
        ...(context?.[by] && { [by]: undefined }),
      };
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
