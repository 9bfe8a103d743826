import type { ClassValue } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useTheme } from '../theme/useTheme';

type Props = Omit<PressableProps, 'style' | 'onPress'> & { className?: ClassValue; onPress: () => void };

/** The base of every control: a 44-point target with pressed and disabled feedback. */
export function Touchable({ className, onPress, ...props }: Props): ReactNode {
  const { toStyle } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) =>
        toStyle(
          'min-h-11 min-w-11 justify-center',
          className,
          pressed && 'opacity-70',
          props.disabled && 'opacity-55',
        )
      }
      {...props}
    />
  );
}
