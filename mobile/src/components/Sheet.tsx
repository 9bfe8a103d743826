import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tCommon } from '../i18n/messages/common';
import { useTheme } from '../theme/useTheme';
import { Box, Row } from './Box';
import { ConfirmationDialog } from './ConfirmationDialog';
import { ContentScrollView } from './ContentScrollView';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** Pass false when the children scroll by themselves, as a list does. The sheet then has its full height. */
  isScrollable?: boolean;
}

/** A bottom sheet, open while it is mounted. */
export function Sheet({
  title,
  onClose,
  isScrollable = true,
  children,
}: PropsWithChildren<Props>): ReactNode {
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
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={toStyle('flex-1 bg-scrim')}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={{ flexGrow: isScrollable ? 1 : 0, minHeight: insets.top + 24 }}
        />
        <Box
          onAccessibilityEscape={onClose}
          className={[
            'w-full max-w-160 self-center rounded-t-3xl bg-card',
            isScrollable ? 'shrink' : 'flex-1',
          ]}
          style={{ paddingBottom: insets.bottom }}
        >
          <Row className="py-2 pl-5 pr-2">
            <Text variant="heading" role="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={tCommon('close')} onPress={onClose} />
          </Row>
          {isScrollable ? (
            <ContentScrollView contentContainerStyle={toStyle('gap-3 px-4 pb-4')}>
              {children}
            </ContentScrollView>
          ) : (
            children
          )}
        </Box>
      </KeyboardAvoidingView>
      <ConfirmationDialog />
    </Modal>
  );
}
