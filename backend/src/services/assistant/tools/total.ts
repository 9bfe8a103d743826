import { isMoneyMetric, METRIC_DIMENSIONS } from '@hakobicho/domain/assistant/metrics';
import type { RecordQuery } from '@hakobicho/domain/assistant/queries';
import type { FigureCall } from '@hakobicho/domain/assistant/tools';
import type { ChatBlock, Metric } from '@hakobicho/domain/contract/assistant/blocks';
import { CATEGORY_LABELS } from '@hakobicho/domain/expenses/categoryLabels';
import { isBusinessExpense } from '@hakobicho/domain/expenses/categories';
import { type Answer, buildChoices, buildText, type ToolContext } from '../answer';
import { formatMetricValue, formatPeriodName } from '../format';
import { type Label, METRIC_LABELS } from '../labels';
import { type Conditions, resolveConditions } from './conditions';
import { sumMetric } from './metricSums';

/** Explains why the expenses of `query` can be less than the user expects. */
function listExpenseWarnings({ category, driverUserId }: RecordQuery): Label[] {
  const warnings: Label[] = [];
  if (category && !isBusinessExpense(category))
    warnings.push([
      'この科目は事業の経費ではないため、経費には数えていません。',
      'This category is no business expense, so it is not counted.',
    ]);
  if (driverUserId)
    warnings.push([
      'ドライバーごとに分かる経費は、支払明細の分だけです。ガソリン代などは車両でお尋ねください。',
      'Only payment statements are recorded by driver. For fuel and the like, ask by vehicle.',
    ]);
  return warnings;
}

export function resolveFigureConditions(context: ToolContext, call: FigureCall): Conditions {
  const { localize } = context;
  const conditions = resolveConditions(context, call, METRIC_DIMENSIONS[call.metric]);
  const { query, description, warnings } = conditions;
  if (!isMoneyMetric(call.metric)) return conditions;
  return {
    query,
    description: `${description}・${localize('税込', 'Tax included')}`,
    warnings: [...warnings, ...listExpenseWarnings(query).map((warning) => buildText(localize(...warning)))],
  };
}

/** The metric's name, or the expense category's when the call has one. */
export function getFigureLabel({ localize }: ToolContext, { metric, category }: FigureCall): string {
  return localize(...(metric === 'expenses' && category ? CATEGORY_LABELS[category] : METRIC_LABELS[metric]));
}

function suggestFollowUps({ localize }: ToolContext, call: FigureCall): ChatBlock[] {
  const [dimension] = METRIC_DIMENSIONS[call.metric];
  return buildChoices([
    ...(dimension && !call[dimension] ? [localize('内訳を見る', 'Break it down')] : []),
    localize('グラフで見る', 'Chart it'),
    localize('前の期間と比較', 'Compare with the period before'),
  ]);
}

export async function answerTotal(context: ToolContext, call: FigureCall): Promise<Answer> {
  const { query, description, warnings } = resolveFigureConditions(context, call);
  const metrics: Metric[] = call.metric === 'profit' ? ['sales', 'expenses', 'profit'] : [call.metric];
  const figures = await Promise.all(
    metrics.map(async (metric) => {
      const value = await sumMetric(context, metric, query);
      return {
        kind: metric,
        label: getFigureLabel(context, { ...call, metric }),
        value,
        text: formatMetricValue(context, metric, value),
      };
    }),
  );
  const [period, label, total] = [
    formatPeriodName(context, call),
    getFigureLabel(context, call),
    figures.at(-1)?.text,
  ];
  return {
    blocks: [
      ...warnings,
      buildText(
        context.localize(`${period}の${label}は ${total} です。`, `${label} for ${period}: ${total}.`),
        description,
      ),
      { type: 'numbers', figures },
      ...suggestFollowUps(context, call),
    ],
  };
}
