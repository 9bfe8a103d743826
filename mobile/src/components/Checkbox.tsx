import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, hint, isChecked, onChange }: Props): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="flex-row items-center gap-3"
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={26}
        color={isChecked ? 'accent' : 'muted'}
      />
      <Box className="flex-1">
        <Text>{label}</Text>
        {hint !== undefined && <Text className="text-xs text-muted">{hint}</Text>}
      </Box>
    </Touchable>
  );
}
