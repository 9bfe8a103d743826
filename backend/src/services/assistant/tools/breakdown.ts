import { METRIC_DIMENSIONS } from '@hakobicho/domain/assistant/metrics';
import type { Dimension, ToolCall } from '@hakobicho/domain/assistant/tools';
import { sumBy } from '@hakobicho/domain/money';
import { type Answer, buildTable, buildText, type ToolContext } from '../answer';
import { formatMetricValue, formatPercent, formatPeriodName } from '../format';
import { DIMENSION_LABELS, EXPENSE_ACCOUNT_LABELS } from '../labels';
import { sumMetricByGroup } from './metricSums';
import { answerTotal, getFigureLabel, resolveFigureConditions } from './total';

function getGroupName({ directory, localize }: ToolContext, dimension: Dimension, key: string): string {
  if (key === '') return localize('指定なし', 'Not assigned');
  if (dimension === 'category') return localize(...(EXPENSE_ACCOUNT_LABELS[key] ?? [key, key]));
  // Income from a payer who is no client is keyed by the payer's name.
  return directory[dimension].find(({ id }) => id === key)?.name ?? key;
}

export async function answerBreakdown(context: ToolContext, call: ToolCall<'breakdown'>): Promise<Answer> {
  const { localize } = context;
  const { metric, by } = call;
  const [period, label, dimension] = [
    formatPeriodName(context, call),
    getFigureLabel(context, call),
    localize(...DIMENSION_LABELS[by]),
  ];
  if (!METRIC_DIMENSIONS[metric].includes(by)) {
    const warning = localize(
      `${label}は${dimension}別に分けられないため、合計をお答えします。`,
      `${label} cannot be split by ${dimension.toLowerCase()}, so here is the total.`,
    );
    return {
      blocks: [buildText(warning), ...(await answerTotal(context, { ...call, groups: undefined })).blocks],
    };
  }

  const { query, description, warnings } = resolveFigureConditions(context, call);
  const groups = [...(await sumMetricByGroup(context, metric, query, by))]
    .map(([key, value]) => ({ key, name: getGroupName(context, by, key), value }))
    .filter(({ value }) => value !== 0)
    .filter(({ key, name }) => !call.groups || call.groups.includes(by === 'category' ? key : name))
    .sort((first, second) => second.value - first.value);
  const [largest] = groups;
  if (!largest) {
    const text = localize(`${period}の${label}の記録はありません。`, `${label} for ${period}: no records.`);
    return { blocks: [...warnings, buildText(text, description)] };
  }

  const total = sumBy(groups, ({ value }) => value);
  const totalText = formatMetricValue(context, metric, total);
  const text = localize(
    `${period}の${label}は合計 ${totalText} で、最も多いのは「${largest.name}」です。`,
    `${label} for ${period}: ${totalText}. The largest is ${largest.name}.`,
  );
  const rows = groups.map(({ name, value }) => ({
    cells: [name, formatMetricValue(context, metric, value), total > 0 ? formatPercent(value / total) : '—'],
    share: total > 0 ? Math.min(1, Math.max(0, value / total)) : 0,
  }));
  return {
    blocks: [
      ...warnings,
      buildText(text, description),
      ...buildTable(context, [dimension, label, localize('割合', 'Share')], rows),
    ],
  };
}
