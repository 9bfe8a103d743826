import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tCommon } from '../i18n/messages/common';
import { useTheme } from '../theme/useTheme';
import { Box, Row } from './Box';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A bottom sheet, open while it is mounted. */
export function Sheet({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose: () => void }>): ReactNode {
  const { toStyle } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={toStyle('flex-1 bg-scrim')}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={{ flexGrow: 1, minHeight: insets.top + 24 }}
        />
        <Box
          className="w-full max-w-160 shrink self-center rounded-t-3xl bg-card"
          style={{ paddingBottom: insets.bottom }}
        >
          <Row className="py-2 pl-5 pr-2">
            <Text variant="heading" role="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={tCommon('close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={toStyle('gap-3 px-4 pb-4')}>
            {children}
          </ScrollView>
        </Box>
      </KeyboardAvoidingView>
    </Modal>
  );
}
