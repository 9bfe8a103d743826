import type { Metric } from '../contract/assistant/blocks';
import type { Dimension } from './tools';

/** What each metric can be filtered and split by. The first is the default of a breakdown. */
export const METRIC_DIMENSIONS: Record<Metric, readonly Dimension[]> = {
  sales: ['client'],
  expenses: ['category', 'vehicle', 'driver'],
  profit: [],
  distance: ['vehicle', 'driver'],
  deliveries: ['driver', 'client'],
  hours: ['driver', 'client'],
};

export function isMoneyMetric(metric: Metric): metric is 'sales' | 'expenses' | 'profit' {
  return metric === 'sales' || metric === 'expenses' || metric === 'profit';
}
