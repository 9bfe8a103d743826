import workerpool from 'workerpool';
import { decodeAudio } from '../adapters/speech/audioDecoder';
import { loadSpeechEngine, type SpeechEngine } from '../adapters/speech/engine';
import type { SpeechJob, SpeechResult } from '../adapters/speech/transcriber';

/** -40 dBFS. The engine invents characters for audio that never gets this loud. */
const MIN_PEAK_AMPLITUDE = 0.01;

let recognizeSpeech: SpeechEngine | undefined;

async function transcribeAudio(job: SpeechJob): Promise<SpeechResult> {
  const samples = await decodeAudio(job.audio);
  if (!samples) return { isDecodable: false };
  if (samples.every((sample) => Math.abs(sample) < MIN_PEAK_AMPLITUDE))
    return { isDecodable: true, text: '' };
  recognizeSpeech ??= loadSpeechEngine(job);
  return { isDecodable: true, text: recognizeSpeech(samples) };
}

workerpool.worker({ run: transcribeAudio });
