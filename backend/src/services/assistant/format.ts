import { isMoneyMetric } from '@hakobicho/domain/assistant/metrics';
import { countMonths, isWholeMonths } from '@hakobicho/domain/assistant/periods';
import type { Metric } from '@hakobicho/domain/contract/assistant/blocks';
import type { Language } from '@hakobicho/domain/contract/auth';
import { formatPeriod, getMonthNumber, getYear, type Month, type Period } from '@hakobicho/domain/dates';
import { formatNumber, formatYen } from '@hakobicho/domain/money';
import type { ToolContext } from './answer';

type Localizer = Pick<ToolContext, 'localize'>;

export const LOCALIZERS: Record<Language, Localizer> = {
  ja: { localize: (japanese) => japanese },
  en: { localize: (_, english) => english },
};

const ENGLISH_MONTH = new Intl.DateTimeFormat('en-US', { month: 'short', timeZone: 'UTC' });

export function formatMetricValue({ localize }: Localizer, metric: Metric, value: number): string {
  if (isMoneyMetric(metric)) return formatYen(value);
  const units = { distance: ' km', deliveries: localize('個', ''), hours: localize('時間', ' h') };
  return formatNumber(Number(value.toFixed(2))) + units[metric];
}

export function formatMonthName({ localize }: Localizer, month: Month): string {
  return localize(`${getMonthNumber(month)}月`, ENGLISH_MONTH.format(new Date(month)));
}

export function formatMonth(localizer: Localizer, month: Month): string {
  const name = formatMonthName(localizer, month);
  return localizer.localize(`${getYear(month)}年${name}`, `${name} ${getYear(month)}`);
}

/** `2026年`, `2026年12月`, a range of months, or a range of days. */
export function formatPeriodName(localizer: Localizer, period: Period): string {
  if (!isWholeMonths(period)) return formatPeriod(period);
  const { from, to } = period;
  if (countMonths(period) === 1) return formatMonth(localizer, from);
  if (countMonths(period) === 12 && getMonthNumber(from) === 1)
    return localizer.localize(`${getYear(from)}年`, `${getYear(from)}`);
  return [from, to].map((day) => formatMonth(localizer, day)).join(localizer.localize('〜', ' – '));
}

export const formatPercent = (share: number): string => `${(share * 100).toFixed(1)}%`;
