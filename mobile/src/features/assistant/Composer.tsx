import { MAX_REQUEST_LENGTH } from '@hakobicho/domain/contract/assistant/chat';
import { type ReactNode, useState } from 'react';
import { Keyboard, Linking } from 'react-native';
import { ApiError, getErrorMessage } from '../../api/errors';
import { Box, Row } from '../../components/Box';
import { Input } from '../../components/Input';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/assistant';
import { tCommon } from '../../i18n/messages/common';
import { useIsOnline } from '../../services/connectivity';
import { useTheme } from '../../theme/useTheme';
import { RecordingBar } from './RecordingBar';
import { RoundButton } from './RoundButton';
import { MicrophoneDeniedError, useVoiceInput } from './useVoiceInput';

function VoiceErrorNotice({ error }: { error: Error }): ReactNode {
  if (error instanceof MicrophoneDeniedError) {
    const action = { label: t('openSettings'), onPress: () => void Linking.openSettings() };
    return <Notice tone="caution" message={t('microphoneDenied')} action={action} />;
  }
  return (
    <Notice
      tone="caution"
      message={error instanceof ApiError ? getErrorMessage(error) : t('recordingFailed')}
    />
  );
}

export function Composer({
  isSending,
  onSend,
}: {
  isSending: boolean;
  onSend: (text: string) => void;
}): ReactNode {
  const { toStyle } = useTheme();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const [isTranscript, setIsTranscript] = useState(false);
  const voice = useVoiceInput((transcript) => {
    setText((typed) => `${typed} ${transcript}`.trim().slice(0, MAX_REQUEST_LENGTH));
    setIsTranscript(true);
  });
  const hasTranscript = isTranscript && text !== '';
  const isVoiceBusy = voice.isStarting || voice.isTranscribing;
  const canSend = isOnline && !isSending && !isVoiceBusy && text.trim() !== '';

  function sendText(): void {
    if (!canSend) return;
    onSend(text.trim());
    setText('');
    setIsTranscript(false);
    voice.clearError();
    // Answers are tall, and the keyboard would hide most of one.
    Keyboard.dismiss();
  }

  if (voice.isRecording) return <RecordingBar recorder={voice.recorder} onStop={voice.stopRecording} />;
  return (
    <>
      {!isOnline && <Notice tone="caution" message={tCommon('needsConnection')} />}
      {isOnline && voice.error && <VoiceErrorNotice error={voice.error} />}
      {voice.isTranscribing && (
        <Row className="gap-2">
          <Spinner />
          <Text variant="caption">{t('transcribing')}</Text>
        </Row>
      )}
      {hasTranscript && <Text className="text-xs text-muted">{t('checkTranscript')}</Text>}
      <Row className="items-end gap-2">
        <Box className="flex-1">
          <Input
            aria-label={t('message')}
            placeholder={t('placeholder')}
            value={text}
            onChangeText={setText}
            maxLength={MAX_REQUEST_LENGTH}
            multiline
            // Unlike a key handler, `onSubmitEditing` does not fire for the Enter that ends a kana conversion.
            onSubmitEditing={sendText}
            submitBehavior="submit"
            enterKeyHint="send"
            style={toStyle('max-h-32', !hasTranscript && 'min-h-0')}
          />
        </Box>
        <RoundButton
          icon="mic"
          label={t('startRecording')}
          disabled={!isOnline || isVoiceBusy}
          onPress={voice.startRecording}
        />
        <RoundButton icon="arrow-up" label={t('send')} isPrimary disabled={!canSend} onPress={sendText} />
      </Row>
    </>
  );
}
