import type { ChatBlock } from '@hakobicho/domain/contract/assistant/blocks';
import { formatNumber } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { BarChart } from '../../../components/BarChart';
import { Card } from '../../../components/Card';

export function ChartBlock({ labels, name, values }: ChatBlock<'chart'>): ReactNode {
  return (
    <Card className="px-3">
      <BarChart labels={labels} series={[{ name, values, color: 'series-1' }]} formatValue={formatNumber} />
    </Card>
  );
}
