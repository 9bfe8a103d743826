import type { ReactNode } from 'react';
import { Box } from '../../components/Box';
import { Icon, IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n/messages/assistant';

const SUGGESTIONS = [
  { key: 'profit', icon: 'wallet-outline' },
  { key: 'trend', icon: 'bar-chart-outline' },
  { key: 'unpaid', icon: 'hourglass-outline' },
  { key: 'invoice', icon: 'document-text-outline' },
  { key: 'expense', icon: 'receipt-outline' },
  { key: 'rollCalls', icon: 'shield-checkmark-outline' },
  { key: 'export', icon: 'download-outline' },
] as const;

interface Props {
  onSelect: (text: string) => void;
  disabled: boolean;
}

export function Suggestions({ onSelect, disabled }: Props): ReactNode {
  return (
    <Box className="gap-2">
      {SUGGESTIONS.map(({ key, icon }) => (
        <Touchable
          key={key}
          disabled={disabled}
          onPress={() => onSelect(t(`suggestion.${key}`))}
          className="min-h-12 flex-row items-center gap-3 rounded-2xl border border-line bg-card px-4 py-2"
        >
          <Icon name={icon} color="accent" />
          <Text className="flex-1">{t(`suggestion.${key}`)}</Text>
        </Touchable>
      ))}
    </Box>
  );
}

export function ChatWelcome(props: Props): ReactNode {
  return (
    <>
      <Box className="items-center gap-2 px-2 py-3">
        <IconTile name="sparkles" size={64} />
        <Text variant="title" className="text-center">
          {t('welcomeTitle')}
        </Text>
        <Text variant="caption" className="text-center">
          {t('welcomeHint')}
        </Text>
      </Box>
      <Suggestions {...props} />
    </>
  );
}
