import type { ReactNode } from 'react';
import type { Tone } from '../theme/colors';
import { Box, Row } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  caution: 'warning-outline',
  danger: 'alert-circle-outline',
} satisfies Partial<Record<Tone, IconName>>;

interface Props {
  tone: keyof typeof ICONS;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, message, action }: Props): ReactNode {
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      className={`items-start gap-2 rounded-xl bg-${tone}-wash p-3`}
    >
      <Icon name={ICONS[tone]} size={18} color={tone} />
      <Box className="flex-1">
        <Text className={`text-sm text-${tone}`}>{message}</Text>
        {action && (
          <Touchable onPress={action.onPress} className="-mb-3 self-start">
            <Text className={`text-sm font-bold text-${tone} underline`}>{action.label}</Text>
          </Touchable>
        )}
      </Box>
    </Row>
  );
}
