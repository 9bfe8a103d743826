import { type ReactNode, useEffect, useId, useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import Dialog from 'react-native-dialog';
import { create } from 'zustand';
import { tCommon } from '../i18n/messages/common';
import { useConfirmationStore } from '../store/confirmation';
import { useTheme } from '../theme/useTheme';
import { Box, Row } from './Box';
import { Button } from './Button';
import { Input } from './Input';
import { Text } from './Text';

const useMountedIds = create<{ ids: string[] }>(() => ({ ids: [] }));

function useIsLastMounted(): boolean {
  const id = useId();
  useEffect(() => {
    useMountedIds.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useMountedIds.setState(({ ids }) => ({ ids: ids.filter((otherId) => otherId !== id) }));
  }, [id]);
  return useMountedIds(({ ids }) => ids.at(-1) === id);
}

/**
 * Open it with `requestConfirmation`. It is mounted at the root and in each sheet, and only the innermost
 * instance renders, because iOS can present a modal only from the topmost one.
 */
export function ConfirmationDialog(): ReactNode {
  const { options, isVisible } = useConfirmationStore();
  const { toStyle } = useTheme();
  const { width, height } = useWindowDimensions();
  const [reason, setReason] = useState('');
  const isInnermost = useIsLastMounted();
  if (!options || !isInnermost) return null;
  const { title, message, confirmLabel, isDestructive, hasReasonField, onConfirm } = options;
  // react-native-dialog avoids the keyboard only on iOS, so on Android the dialog sits above its area.
  const marginBottom = hasReasonField && Platform.OS === 'android' ? height * 0.35 : 0;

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
        marginBottom,
        padding: 20,
        width: Math.min(400, width - 32),
      }}
    >
      <Box className="gap-3" onAccessibilityEscape={closeDialog}>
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
