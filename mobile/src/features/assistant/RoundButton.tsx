import type { ReactNode } from 'react';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';

interface Props {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  disabled?: boolean;
}

export function RoundButton({ icon, label, onPress, isPrimary, disabled }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      className={['h-12 w-12 items-center rounded-full', isPrimary ? 'bg-accent-solid' : 'bg-accent-wash']}
    >
      <Icon name={icon} size={24} color={isPrimary ? 'white' : 'accent'} />
    </Touchable>
  );
}
