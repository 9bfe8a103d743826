import { createRequire } from 'node:module';
import { SAMPLE_RATE } from './audioDecoder';
import type { SpeechModelPaths } from './model';

/** The part of `sherpa-onnx-node` in use. The package ships no types. */
interface SherpaOnnx {
  OfflineRecognizer: new (config: object) => {
    createStream(): OfflineStream;
    decode(stream: OfflineStream): void;
    getResult(stream: OfflineStream): { text: string };
  };
}

interface OfflineStream {
  acceptWaveform(waveform: { sampleRate: number; samples: Float32Array }): void;
}

export type SpeechEngine = (samples: Float32Array) => string;

/** For a worker process only: an ONNX file of another architecture makes the engine exit the process. */
export function loadSpeechEngine({ modelPath, tokensPath }: SpeechModelPaths): SpeechEngine {
  const require = createRequire(import.meta.url);
  const { OfflineRecognizer } = require('sherpa-onnx-node') as SherpaOnnx;
  const recognizer = new OfflineRecognizer({
    featConfig: { sampleRate: SAMPLE_RATE, featureDim: 80 },
    modelConfig: {
      senseVoice: { model: modelPath, language: 'ja', useInverseTextNormalization: 1 },
      tokens: tokensPath,
      numThreads: 2,
    },
  });
  return (samples) => {
    const stream = recognizer.createStream();
    stream.acceptWaveform({ sampleRate: SAMPLE_RATE, samples });
    recognizer.decode(stream);
    return recognizer.getResult(stream).text.trim();
  };
}
