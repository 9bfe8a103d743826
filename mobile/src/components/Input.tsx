import { type ComponentProps, type ReactNode, useState } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { Row } from './Box';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';

export const INPUT_CLASSES = 'min-h-[50px] gap-2 rounded-xl border border-line-strong bg-card px-3';

export type InputProps = ComponentProps<typeof TextInput> & {
  icon?: IconName;
  unit?: string;
  hasError?: boolean;
};

export function Input({ icon, unit, hasError, onBlur, ...props }: InputProps): ReactNode {
  const { colors, toStyle } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row className={[INPUT_CLASSES, isFocused && 'border-accent shadow-card', hasError && 'border-danger']}>
      {icon && <Icon name={icon} size={18} color={hasError ? 'danger' : 'accent'} />}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        // No line height: iOS misaligns a single-line input that has one. The border shows focus.
        style={[
          toStyle('min-w-0 flex-1 py-3 text-[16px] font-medium text-primary', props.multiline && 'min-h-24'),
          { outlineWidth: 0, outlineStyle: 'solid' },
          props.style,
        ]}
      />
      {unit !== undefined && <Text variant="caption">{unit}</Text>}
    </Row>
  );
}
