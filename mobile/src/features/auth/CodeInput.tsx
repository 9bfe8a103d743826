import { CODE_RULES } from '@hakobicho/domain/contract/auth';
import { normalizeText } from '@hakobicho/domain/normalize';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import { Box, Row } from '../../components/Box';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/auth';
import { useTheme } from '../../theme/useTheme';

/** One transparent input over six boxes, so that paste and autofill work. */
export function CodeInput({ code, onChange }: { code: string; onChange: (code: string) => void }): ReactNode {
  const { toStyle } = useTheme();
  return (
    <Box className="w-full max-w-85 self-center">
      <Row aria-hidden className="gap-2">
        {Array.from({ length: CODE_RULES.digits }, (_, index) => (
          <Box
            key={index}
            className={[
              'h-15 flex-1 items-center justify-center rounded-2xl border border-line-strong bg-card',
              index < code.length && 'border-accent',
              index === code.length && 'border-2 border-accent bg-accent-wash',
            ]}
          >
            <Text variant="display" allowFontScaling={false}>
              {code[index]}
            </Text>
          </Box>
        ))}
      </Row>
      <TextInput
        aria-label={t('code')}
        value={code}
        onChangeText={(text) => onChange(normalizeText(text).replace(/\D/g, '').slice(0, CODE_RULES.digits))}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        autoComplete="one-time-code"
        // iOS does not deliver touches to a view whose opacity is 0.
        style={[toStyle('absolute inset-0 text-transparent'), { opacity: 0.02 }]}
      />
    </Box>
  );
}
