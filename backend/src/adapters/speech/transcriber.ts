import { existsSync } from 'node:fs';
import { AppError } from '../../core/errors';
import type { Environment } from '../../core/settings';
import { createWorkerPool } from '../../workers/pool';
import { getSpeechModelPaths, type SpeechModelPaths } from './model';

export interface Transcriber {
  isAvailable(): boolean;
  /** Fails with `speech_not_installed`, `speech_unreadable`, `speech_silent` or `unavailable`. */
  transcribe(audio: Uint8Array): Promise<string>;
  close(): Promise<void>;
}

export interface SpeechJob extends SpeechModelPaths {
  audio: Uint8Array;
}

/** `text` is empty when the audio holds no speech. */
export type SpeechResult = { isDecodable: true; text: string } | { isDecodable: false };

export function createTranscriber(environment: Environment): Transcriber {
  const paths = getSpeechModelPaths(environment);
  const pool = createWorkerPool<SpeechJob, SpeechResult>('speech', {
    maxWorkers: 1,
    maxQueueSize: 10,
    timeoutMs: 60_000,
  });
  // Checked at each request, so that installing a model needs no restart.
  const isAvailable = (): boolean => existsSync(paths.modelPath) && existsSync(paths.tokensPath);
  return {
    isAvailable,
    async transcribe(audio) {
      if (!isAvailable())
        throw new AppError('speech_not_installed', 'SPEECH_MODEL_DIR lacks model.onnx or tokens.txt');
      const result = await pool.run({ ...paths, audio });
      if (!result.isDecodable)
        throw new AppError('speech_unreadable', 'file is not M4A, 3GP, WebM, Ogg or WAV audio');
      if (result.text === '') throw new AppError('speech_silent', 'file contains no speech');
      return result.text;
    },
    close: pool.close,
  };
}
