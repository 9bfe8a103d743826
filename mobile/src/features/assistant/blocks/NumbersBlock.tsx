import type { ChatBlock } from '@hakobicho/domain/contract/assistant/blocks';
import type { ReactNode } from 'react';
import { Row } from '../../../components/Box';
import type { IconName } from '../../../components/Icon';
import { StatCard } from '../../../components/StatCard';
import type { Tone } from '../../../theme/colors';

type Figure = ChatBlock<'numbers'>['figures'][number];

const APPEARANCES: Record<Figure['kind'], { icon: IconName; tone: Tone }> = {
  sales: { icon: 'trending-up-outline', tone: 'accent' },
  expenses: { icon: 'receipt-outline', tone: 'caution' },
  profit: { icon: 'wallet-outline', tone: 'success' },
  distance: { icon: 'speedometer-outline', tone: 'info' },
  deliveries: { icon: 'cube-outline', tone: 'info' },
  hours: { icon: 'time-outline', tone: 'info' },
  unpaid: { icon: 'hourglass-outline', tone: 'caution' },
  overdue: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function NumbersBlock({ figures }: ChatBlock<'numbers'>): ReactNode {
  return (
    <Row className="flex-wrap items-stretch gap-2">
      {figures.map(({ kind, label, value, text, note }) => (
        <StatCard
          key={kind}
          icon={APPEARANCES[kind].icon}
          tone={value < 0 ? 'danger' : APPEARANCES[kind].tone}
          label={label}
          value={text}
          note={note}
        />
      ))}
    </Row>
  );
}
