import type { ChatBlock } from '@hakobicho/domain/contract/assistant/blocks';
import { formatNumber } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { BarChart } from '../../../components/BarChart';
import { Card } from '../../../components/Card';

export function ChartBlock({ labels, series }: ChatBlock<'chart'>): ReactNode {
  return (
    <Card className="px-3">
      <BarChart
        labels={labels}
        series={series.map((item, index) => ({
          ...item,
          color: index === series.length - 1 ? 'series-1' : 'series-3',
        }))}
        formatValue={formatNumber}
      />
    </Card>
  );
}
