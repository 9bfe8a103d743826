import type { ReactNode } from 'react';
import type { ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'primary', disabled }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} className="items-center">
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
