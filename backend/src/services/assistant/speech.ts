import type { BusinessContext } from '../../core/context';
import type { RateLimit } from '../../database/rateLimits';

const TRANSCRIPTIONS_PER_MINUTE: RateLimit = { name: 'transcription', points: 30, seconds: 60 };

/** The recording is neither stored nor logged. */
export async function transcribeRecording(
  { rateLimits, transcriber, user }: BusinessContext,
  audio: Uint8Array,
): Promise<{ text: string }> {
  await rateLimits.consume(TRANSCRIPTIONS_PER_MINUTE, user.id);
  return { text: await transcriber.transcribe(audio) };
}
