import type { ClassValue } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { BUTTON_GRADIENT, type ColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { container: 'min-h-14 rounded-[18px] bg-accent-solid', color: 'white' },
  secondary: { container: 'border border-line-strong bg-card', color: 'primary' },
  tinted: { container: 'bg-accent-wash', color: 'accent' },
  danger: { container: 'bg-danger-solid', color: 'white' },
  text: { container: 'min-h-11', color: 'accent' },
  dangerText: { container: 'min-h-11', color: 'danger' },
} satisfies Record<string, { container: string; color: ColorName }>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  className?: ClassValue;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  disabled,
  className,
}: Props): ReactNode {
  const { colors, toStyle } = useTheme();
  const { container, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      className={[
        'min-h-12 flex-row items-center gap-1.5 overflow-hidden rounded-2xl px-3 py-2',
        container,
        className,
      ]}
    >
      {variant === 'primary' && (
        <LinearGradient colors={BUTTON_GRADIENT} style={toStyle('absolute inset-0')} />
      )}
      {isLoading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        <>
          {icon && <Icon name={icon} color={color} />}
          <Text
            variant={variant === 'primary' ? 'heading' : 'strong'}
            className={`shrink text-center text-${color}`}
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}
