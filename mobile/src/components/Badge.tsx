import type { ReactNode } from 'react';
import type { Tone } from '../theme/colors';
import { Row } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  return (
    <Row className={`gap-1 self-start rounded-full bg-${tone}-wash px-2.5 py-1`}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text className={`text-xs font-bold text-${tone}`}>{label}</Text>
    </Row>
  );
}
