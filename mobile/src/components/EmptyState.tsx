import type { PropsWithChildren, ReactNode } from 'react';
import type { Tone } from '../theme/colors';
import { Button } from './Button';
import { Card } from './Card';
import { type IconName, IconTile } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({
  icon,
  title,
  hint,
  tone,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <Card className="items-center rounded-3xl px-5 py-8">
      <IconTile name={icon} size={88} tone={tone} />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text variant="caption" className="text-center">
        {hint}
      </Text>
      {action && <Button {...action} variant="tinted" className="rounded-full px-6" />}
      {children}
    </Card>
  );
}
