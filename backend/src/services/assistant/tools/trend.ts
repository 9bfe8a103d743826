import { countDays, countMonths, listIntervalKeys } from '@hakobicho/domain/assistant/periods';
import type { Interval, ToolCall } from '@hakobicho/domain/assistant/tools';
import { formatSlashedDay, getDayNumber, getMonthNumber } from '@hakobicho/domain/dates';
import { sumBy } from '@hakobicho/domain/money';
import { type Answer, buildTable, buildText, type ToolContext } from '../answer';
import { formatMetricValue, formatMonth, formatMonthName, formatPeriodName } from '../format';
import { sumMetricByInterval } from './metricSums';
import { getFigureLabel, resolveFigureConditions } from './total';

const MAX_BAR_COUNT = 62;

/** The requested interval, or a longer one when it would need too many bars. */
function chooseInterval(call: ToolCall<'trend'>): Interval {
  const requested = call.interval ?? (countDays(call) <= 31 ? 'day' : 'month');
  if (requested === 'day' && countDays(call) <= MAX_BAR_COUNT) return 'day';
  return requested !== 'year' && countMonths(call) <= MAX_BAR_COUNT ? 'month' : 'year';
}

function formatRowLabel(context: ToolContext, interval: Interval, key: string): string {
  if (interval === 'year') return context.localize(`${key}年`, key);
  return interval === 'month' ? formatMonth(context, key) : formatSlashedDay(key);
}

function formatAxisLabel(context: ToolContext, interval: Interval, key: string, keyCount: number): string {
  if (interval === 'year') return key;
  if (interval === 'day') return `${getMonthNumber(key)}/${getDayNumber(key)}`;
  return keyCount > 12 ? `${key.slice(2, 4)}/${getMonthNumber(key)}` : formatMonthName(context, key);
}

export async function answerTrend(context: ToolContext, call: ToolCall<'trend'>): Promise<Answer> {
  const { localize } = context;
  const { query, description, warnings } = resolveFigureConditions(context, call);
  const interval = chooseInterval(call);
  const keys = listIntervalKeys(call, interval);
  const values = await sumMetricByInterval(context, call.metric, query, interval);

  const [period, label] = [formatPeriodName(context, call), getFigureLabel(context, call)];
  const total = formatMetricValue(
    context,
    call.metric,
    sumBy(values, (value) => value),
  );
  const rows = keys.map((key, index) => ({
    cells: [
      formatRowLabel(context, interval, key),
      formatMetricValue(context, call.metric, values[index] ?? 0),
    ],
  }));
  return {
    blocks: [
      ...warnings,
      buildText(
        localize(
          `${period}の${label}の推移です。合計は ${total} です。`,
          `${label} over ${period}. The total is ${total}.`,
        ),
        description,
      ),
      {
        type: 'chart',
        labels: keys.map((key) => formatAxisLabel(context, interval, key, keys.length)),
        name: label,
        values,
      },
      ...buildTable(context, [localize('期間', 'Period'), label], rows),
    ],
  };
}
