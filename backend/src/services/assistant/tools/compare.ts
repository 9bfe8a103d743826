import type { ToolCall } from '@hakobicho/domain/assistant/tools';
import { formatPeriod, type Period } from '@hakobicho/domain/dates';
import { type Answer, buildTable, buildText, type ToolContext } from '../answer';
import { formatMetricValue, formatPercent, formatPeriodName } from '../format';
import { sumMetric } from './metricSums';
import { getFigureLabel, resolveFigureConditions } from './total';

/** A range is too wide for the axis, so only its start is shown. */
function formatAxisLabel(context: ToolContext, period: Period): string {
  return formatPeriodName(context, period).replace(/(?<=[〜–]).*/, '');
}

export async function answerCompare(context: ToolContext, call: ToolCall<'compare'>): Promise<Answer> {
  const { localize, today } = context;
  const { query, description, warnings } = resolveFigureConditions(context, call);
  const basePeriod = { from: call.againstFrom, to: call.againstTo };
  const [value, baseValue] = await Promise.all([
    sumMetric(context, call.metric, query),
    sumMetric(context, call.metric, { ...query, ...basePeriod }),
  ]);

  const formatAmount = (amount: number): string => formatMetricValue(context, call.metric, amount);
  const [name, baseName, label] = [
    formatPeriodName(context, call),
    formatPeriodName(context, basePeriod),
    getFigureLabel(context, call),
  ];
  const difference = value - baseValue;
  const sign = difference > 0 ? '+' : '';
  const direction = difference > 0 ? localize('多く', 'more') : localize('少なく', 'less');
  const summary =
    difference === 0
      ? localize(
          `${name}の${label}は、${baseName}と同じです。`,
          `${label} for ${name}: the same as for ${baseName}.`,
        )
      : localize(
          `${name}の${label}は、${baseName}より ${formatAmount(Math.abs(difference))} ${direction}なっています。`,
          `${label} for ${name}: ${formatAmount(Math.abs(difference))} ${direction} than for ${baseName}.`,
        );
  const caveat = call.to > today ? localize(`${name}はまだ途中です。`, ` ${name} is not over yet.`) : '';
  const rows = [
    { cells: [baseName, formatAmount(baseValue)] },
    { cells: [name, formatAmount(value)] },
    { cells: [localize('増減', 'Change'), sign + formatAmount(difference)] },
    ...(baseValue > 0
      ? [{ cells: [localize('増減率', 'Change in percent'), sign + formatPercent(difference / baseValue)] }]
      : []),
  ];
  return {
    blocks: [
      ...warnings,
      buildText(
        summary + caveat,
        `${description}・${localize('比較対象', 'Against')} ${formatPeriod(basePeriod)}`,
      ),
      {
        type: 'chart',
        labels: [basePeriod, call].map((period) => formatAxisLabel(context, period)),
        name: label,
        values: [baseValue, value],
      },
      ...buildTable(context, [localize('期間', 'Period'), label], rows),
    ],
  };
}
