import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { type Environment, parseSettings, SetupError } from '../../core/settings';
import { getSpeechModelPaths } from './model';

const downloadSettings = z.object({
  SPEECH_MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
  SPEECH_MODEL_FILE: z.string().default('model.onnx'),
});

const MISSING_URL_MESSAGE = `SPEECH_MODEL_URL is not set, and there is no default source.
Set it in .env to the URL of a directory that serves model.onnx and tokens.txt.
If the model file there has another name, set SPEECH_MODEL_FILE too.
docs/assistant.md describes the model format.`;

const PROGRESS_INTERVAL_MS = 1000;

type Log = (line: string) => void;

function formatProgress(path: string, receivedBytes: number, totalBytes: number): string {
  const percent = totalBytes >= receivedBytes ? ` (${Math.floor((100 * receivedBytes) / totalBytes)}%)` : '';
  return `${basename(path)}: ${(receivedBytes / 1e6).toFixed(1)} MB${percent}`;
}

/** `path` exists only once the whole file has arrived. */
async function downloadFile(url: string, path: string, log: Log): Promise<void> {
  const response = await fetch(url);
  if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status}`);
  if (response.headers.get('content-type')?.startsWith('text/html'))
    throw new Error('the response is an HTML page');
  const totalBytes = Number(response.headers.get('content-length'));

  async function* reportProgress(chunks: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
    let receivedBytes = 0;
    let reportedAt = Date.now();
    for await (const chunk of chunks) {
      receivedBytes += chunk.length;
      yield chunk;
      if (Date.now() - reportedAt < PROGRESS_INTERVAL_MS) continue;
      reportedAt = Date.now();
      log(formatProgress(path, receivedBytes, totalBytes));
    }
    log(formatProgress(path, receivedBytes, totalBytes));
  }

  const temporaryPath = `${path}.partial`;
  try {
    await pipeline(reportProgress(response.body), createWriteStream(temporaryPath));
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Fills SPEECH_MODEL_DIR from SPEECH_MODEL_URL, unless it already holds a model. */
export async function downloadSpeechModel(environment: Environment, log: Log): Promise<void> {
  const { modelPath, tokensPath } = getSpeechModelPaths(environment);
  const directory = dirname(modelPath);
  if (existsSync(modelPath) && existsSync(tokensPath))
    return log(`A speech model is already installed in ${directory}`);
  const { SPEECH_MODEL_URL, SPEECH_MODEL_FILE } = parseSettings(downloadSettings, environment);
  if (!SPEECH_MODEL_URL) throw new SetupError(MISSING_URL_MESSAGE);

  await mkdir(directory, { recursive: true });
  const targetPaths = { 'tokens.txt': tokensPath, [SPEECH_MODEL_FILE]: modelPath };
  for (const [fileName, path] of Object.entries(targetPaths)) {
    await downloadFile(`${SPEECH_MODEL_URL.replace(/\/$/, '')}/${fileName}`, path, log).catch(
      (error: Error) => {
        throw new SetupError(`Cannot download ${fileName} from SPEECH_MODEL_URL: ${error.message}`);
      },
    );
  }
  log(`The speech model is installed in ${directory}`);
}
