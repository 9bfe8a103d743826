import { MAX_RECORDING_SECONDS } from '@hakobicho/domain/contract/assistant/speech';
import { useIsFocused } from '@react-navigation/native';
import { type AudioRecorder, useAudioRecorderState } from 'expo-audio';
import { type ReactNode, useEffect } from 'react';
import { Box, Row } from '../../components/Box';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/assistant';
import { RoundButton } from './RoundButton';

interface Props {
  recorder: AudioRecorder;
  onStop: (outcome: 'transcribe' | 'discard') => void;
}

export function RecordingBar({ recorder, onStop }: Props): ReactNode {
  const seconds = Math.floor(useAudioRecorderState(recorder).durationMillis / 1000);
  const isFocused = useIsFocused();
  const isAtLimit = seconds >= MAX_RECORDING_SECONDS;

  useEffect(() => {
    // The tab stays mounted in the background, where the microphone must not stay on.
    if (!isFocused) onStop('discard');
    else if (isAtLimit) onStop('transcribe');
  }, [isFocused, isAtLimit, onStop]);

  return (
    <Row className="gap-2">
      <IconButton
        icon="close"
        color="muted"
        label={t('discardRecording')}
        onPress={() => onStop('discard')}
      />
      <Row className="min-h-12 flex-1 gap-2 rounded-3xl bg-danger-wash px-4">
        <Box className="h-2.5 w-2.5 rounded-full bg-danger" />
        <Text variant="strong" className="flex-1 text-danger">
          {t('recording')}
        </Text>
        <Text className="text-sm text-danger">{`0:${String(seconds).padStart(2, '0')}`}</Text>
      </Row>
      <RoundButton
        icon="checkmark"
        label={t('finishRecording')}
        isPrimary
        onPress={() => onStop('transcribe')}
      />
    </Row>
  );
}
