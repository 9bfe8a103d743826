import { METRIC_DIMENSIONS } from '@hakobicho/domain/assistant/metrics';
import {
  type Dimension,
  EXPORT_RECORDS,
  type ExportRecords,
  type ToolCall,
} from '@hakobicho/domain/assistant/tools';
import { type Answer, buildChoices, buildText, type ToolContext } from '../answer';
import { getExportName } from '../exportFiles';
import { formatPeriodName, LOCALIZERS } from '../format';
import { RECORD_LABELS } from '../labels';
import { resolveConditions } from './conditions';

const RECORD_FILTERS: Record<ExportRecords, readonly Dimension[]> = {
  expenses: METRIC_DIMENSIONS.expenses,
  invoices: ['client'],
  sales: METRIC_DIMENSIONS.sales,
  summary: [],
  roll_calls: ['driver'],
  inspections: ['driver'],
  trips: ['driver'],
  work_records: METRIC_DIMENSIONS.deliveries,
};

export function answerExport(context: ToolContext, call: ToolCall<'export'>): Answer {
  const { localize } = context;
  const { records, format } = call;
  if (!records) {
    const choices = buildChoices(EXPORT_RECORDS.map((option) => localize(...RECORD_LABELS[option])));
    return {
      blocks: [
        buildText(localize('どの記録をファイルにしますか？', 'Which records should the file hold?')),
        ...choices,
      ],
    };
  }

  const { query, description, warnings } = resolveConditions(context, call, RECORD_FILTERS[records]);
  // Documents are always Japanese.
  const printed = resolveConditions({ ...context, ...LOCALIZERS.ja }, call, RECORD_FILTERS[records]);
  const exportQuery = { ...query, records, format, conditions: printed.description };
  const [period, label] = [formatPeriodName(context, call), localize(...RECORD_LABELS[records])];
  const text = localize(
    `${period}の${label}を${format.toUpperCase()}でご用意しました。`,
    `${label} for ${period}, as ${format.toUpperCase()}.`,
  );
  return {
    blocks: [
      ...warnings,
      buildText(text, description),
      { type: 'file', name: `${getExportName(exportQuery)}.${format}`, format },
    ],
    fileSource: { exportQuery },
  };
}
