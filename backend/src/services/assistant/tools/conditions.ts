import type { RecordQuery } from '@hakobicho/domain/assistant/queries';
import { type Dimension, DIMENSIONS, type Filters } from '@hakobicho/domain/assistant/tools';
import type { ChatBlock } from '@hakobicho/domain/contract/assistant/blocks';
import { formatPeriod, type Period } from '@hakobicho/domain/dates';
import { buildText, type ToolContext } from '../answer';
import { findIdByName } from '../directory';
import { DIMENSION_LABELS, EXPENSE_ACCOUNT_LABELS } from '../labels';

export interface Conditions {
  query: RecordQuery;
  /** States the period and the filters of `query`. */
  description: string;
  /** Says which requested filters the records do not support. */
  warnings: ChatBlock[];
}

/** A breakdown can be limited to some `groups` of the dimension `by`. */
type GroupFilters = Filters & { by?: Dimension; groups?: string[] };

export function describeFilters({ localize }: ToolContext, filters: GroupFilters): string {
  const parts = DIMENSIONS.flatMap((field) => {
    const value = filters[field];
    const values = (field === filters.by && filters.groups) || (value ? [value] : []);
    const labels =
      field === 'category'
        ? values.map((key) => localize(...(EXPENSE_ACCOUNT_LABELS[key] ?? [key, key])))
        : values;
    return labels.length > 0
      ? `${localize(...DIMENSION_LABELS[field])}: ${labels.join(localize('、', ', '))}`
      : [];
  });
  return parts.join('・') || localize('絞り込みなし', 'No filter');
}

/** Applies those filters of `call` that are in `supported`. */
export function resolveConditions(
  context: ToolContext,
  call: GroupFilters & Period,
  supported: readonly Dimension[],
): Conditions {
  const { directory, localize } = context;
  const filters: Filters = Object.fromEntries(supported.map((field) => [field, call[field]]));
  const warnings = DIMENSIONS.filter((field) => call[field] && !supported.includes(field)).map((field) => {
    const label = localize(...DIMENSION_LABELS[field]).toLowerCase();
    return buildText(
      localize(
        `この内容は${label}で絞り込めないため、${label}を区別せずにお答えします。`,
        `This cannot be filtered by ${label}, so it covers every ${label}.`,
      ),
    );
  });
  return {
    query: {
      from: call.from,
      to: call.to,
      clientId: findIdByName(directory.client, filters.client),
      driverUserId: findIdByName(directory.driver, filters.driver),
      vehicleId: findIdByName(directory.vehicle, filters.vehicle),
      category: filters.category,
    },
    description: `${formatPeriod(call)}・${describeFilters(context, { ...filters, by: call.by, groups: call.groups })}`,
    warnings,
  };
}
