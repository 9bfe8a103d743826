import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Dialog from 'react-native-dialog';
import { tCommon } from '../i18n/messages/common';
import { useConfirmationStore } from '../store/confirmation';
import { useTheme } from '../theme/useTheme';
import { Box, Row } from './Box';
import { Button } from './Button';
import { Input } from './Input';
import { Text } from './Text';

/** Mounted once at the root. Open it with `requestConfirmation`. */
export function ConfirmationDialog(): ReactNode {
  const { options, isVisible } = useConfirmationStore();
  const { toStyle } = useTheme();
  const { width } = useWindowDimensions();
  const [reason, setReason] = useState('');
  if (!options) return null;
  const { title, message, confirmLabel, isDestructive, hasReasonField, onConfirm } = options;

  function closeDialog(): void {
    useConfirmationStore.setState({ isVisible: false });
    setReason('');
  }

  function handleConfirm(): void {
    closeDialog();
    onConfirm(reason);
  }

  return (
    <Dialog.Container
      visible={isVisible}
      aria-label={title}
      onBackdropPress={closeDialog}
      onRequestClose={closeDialog}
      blurStyle={toStyle('bg-card')}
      headerStyle={{ margin: 0 }}
      contentStyle={{
        ...toStyle('rounded-3xl bg-card'),
        margin: 0,
        padding: 20,
        width: Math.min(400, width - 32),
      }}
    >
      <Box className="gap-3">
        <Text variant="title" role="heading">
          {title}
        </Text>
        {message !== undefined && <Text className="text-muted">{message}</Text>}
        {hasReasonField && (
          <Input
            aria-label={tCommon('reason')}
            placeholder={tCommon('reason')}
            maxLength={200}
            value={reason}
            onChangeText={setReason}
          />
        )}
        <Row className="mt-2 items-stretch">
          <Button label={tCommon('cancel')} variant="secondary" onPress={closeDialog} className="flex-1" />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            disabled={!isVisible}
            onPress={handleConfirm}
            className="min-h-13 flex-1"
          />
        </Row>
      </Box>
    </Dialog.Container>
  );
}
