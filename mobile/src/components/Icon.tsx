import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { ColorName, Tone } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import { Box } from './Box';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 20,
  color = 'muted',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

export function IconTile({
  name,
  size = 44,
  tone = 'accent',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  return (
    <Box
      className={`items-center justify-center bg-${tone}-wash`}
      style={{ width: size, height: size, borderRadius: Math.max(12, size / 4) }}
    >
      <Icon name={name} size={size / 2} color={tone} />
    </Box>
  );
}
