import type { ReactNode } from 'react';
import type { Tone } from '../theme/colors';
import { Box, Row } from './Box';
import { Card } from './Card';
import { type IconName, IconTile } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  label: string;
  value: string;
  note?: string;
}

/** Grows to share a wrapping row, so a long figure moves to its own line instead of being clipped. */
export function StatCard({ icon, tone, label, value, note }: Props): ReactNode {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      accessibilityHint={note}
      className="min-w-[45%] max-w-full grow gap-2"
    >
      <Row className="gap-2">
        <IconTile name={icon} tone={tone} size={36} />
        <Text variant="label" className="shrink">
          {label}
        </Text>
      </Row>
      <Box>
        <Text variant="title">{value}</Text>
        {note !== undefined && <Text className="text-xs text-muted">{note}</Text>}
      </Box>
    </Card>
  );
}
