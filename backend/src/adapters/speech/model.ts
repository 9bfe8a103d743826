import { resolve } from 'node:path';
import { z } from 'zod';
import { resolveBackendPath } from '../../core/paths';
import { type Environment, parseSettings } from '../../core/settings';

const speechSettings = z.object({
  SPEECH_MODEL_DIR: z.string().default(resolveBackendPath('../.data/speech-model')),
});

export interface SpeechModelPaths {
  modelPath: string;
  tokensPath: string;
}

export function getSpeechModelPaths(environment: Environment): SpeechModelPaths {
  const { SPEECH_MODEL_DIR } = parseSettings(speechSettings, environment);
  return {
    modelPath: resolve(SPEECH_MODEL_DIR, 'model.onnx'),
    tokensPath: resolve(SPEECH_MODEL_DIR, 'tokens.txt'),
  };
}
