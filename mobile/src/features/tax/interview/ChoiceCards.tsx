import type { ReactNode } from 'react';
import { Box } from '../../../components/Box';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Choice } from './choices';

interface Props {
  label: string;
  choices: Choice[];
  value: unknown;
  onChange: (value: string) => void;
}

export function ChoiceCards({ label, choices, value, onChange }: Props): ReactNode {
  return (
    <Box role="radiogroup" aria-label={label} className="gap-2">
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            className={[
              'flex-row items-center gap-3 rounded-2xl border border-line-strong bg-card px-4 py-3',
              isSelected && 'border-accent bg-accent-wash',
            ]}
          >
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size={22}
              color={isSelected ? 'accent' : 'muted'}
            />
            <Box className="flex-1">
              <Text variant="strong" className={isSelected && 'text-accent'}>
                {choice.label}
              </Text>
              <Text variant="caption">{choice.hint}</Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}
