import { speechRoutes } from '@hakobicho/domain/contract/assistant/speech';
import { useMutation } from '@tanstack/react-query';
import {
  type AudioRecorder,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { callApi } from '../../api/client';
import { ApiError } from '../../api/errors';

const RECORDING_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };

export class MicrophoneDeniedError extends Error {}

interface VoiceInput {
  recorder: AudioRecorder;
  isRecording: boolean;
  isStarting: boolean;
  isTranscribing: boolean;
  error: Error | null;
  startRecording: () => void;
  stopRecording: (outcome: 'transcribe' | 'discard') => void;
  clearError: () => void;
}

/** Records a request and passes its transcript to `onTranscript`. */
export function useVoiceInput(onTranscript: (text: string) => void): VoiceInput {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);

  const starting = useMutation({
    async mutationFn() {
      // Checked before the permission prompt, so that no recording starts that cannot be transcribed.
      const { isAvailable } = await callApi(speechRoutes.status, {});
      if (!isAvailable) throw new ApiError('speech_not_installed');
      const { granted } = await requestRecordingPermissionsAsync();
      if (!granted) throw new MicrophoneDeniedError('Recording permission was not granted');
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
    },
  });

  const stopping = useMutation({
    async mutationFn(outcome: 'transcribe' | 'discard') {
      await recorder.stop();
      await setAudioModeAsync({ allowsRecording: false });
      if (outcome === 'discard') return;
      if (!recorder.uri) throw new Error('recorder.uri is null after stop');
      const file = { uri: recorder.uri, name: 'request.m4a', type: 'audio/mp4' };
      onTranscript((await callApi(speechRoutes.transcribe, { file })).text);
    },
  });

  function resetMutations(): void {
    starting.reset();
    stopping.reset();
  }

  return {
    recorder,
    isRecording: starting.isSuccess && stopping.isIdle,
    isStarting: starting.isPending,
    isTranscribing: stopping.isPending && stopping.variables === 'transcribe',
    error: starting.error ?? stopping.error,
    startRecording() {
      resetMutations();
      starting.mutate();
    },
    stopRecording: stopping.mutate,
    clearError: resetMutations,
  };
}
