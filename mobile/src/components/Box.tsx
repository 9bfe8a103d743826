import type { ClassValue } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/useTheme';

export type BoxProps = ComponentProps<typeof View> & { className?: ClassValue };

export function Box({ className, style, ...props }: BoxProps): ReactNode {
  const { toStyle } = useTheme();
  return <View style={[toStyle(className), style]} {...props} />;
}

export function Row({ className, ...props }: BoxProps): ReactNode {
  return <Box className={['flex-row items-center gap-3', className]} {...props} />;
}
