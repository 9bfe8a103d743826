import type { ClassValue } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from '../theme/useTheme';

const VARIANTS = {
  display: 'text-2xl font-bold',
  title: 'text-xl font-bold',
  heading: 'text-lg font-bold',
  strong: 'font-bold',
  body: '',
  label: 'text-sm font-bold text-muted',
  caption: 'text-sm text-muted',
};

export const MAX_FONT_SCALE = 2;

type Props = TextProps & { variant?: keyof typeof VARIANTS; className?: ClassValue };

export function Text({ variant = 'body', className, style, ...props }: Props): ReactNode {
  const { toStyle } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[toStyle('text-base font-medium text-primary', VARIANTS[variant], className), style]}
      {...props}
    />
  );
}
