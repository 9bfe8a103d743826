import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createOwner } from '@hakobicho/dev/actors';
import { speechRoutes } from '@hakobicho/domain/contract/assistant/speech';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { downloadSpeechModel } from '../../src/adapters/speech/modelDownload';
import { startLoopbackServer } from '../support/loopbackServer';
import { startTestServer } from '../support/server';

const sourceUrl = await startLoopbackServer((request, response) => {
  if (request.url.startsWith('/missing')) response.writeHead(404).end();
  else if (request.url === '/truncated/model.onnx')
    response.writeHead(200, { 'content-length': 100 }).write('part', () => response.destroy());
  else response.end(`content of ${request.url}`);
});
const modelDirectory = await mkdtemp(join(tmpdir(), 'speech-model-'));
const server = await startTestServer({
  environment: { SPEECH_MODEL_DIR: modelDirectory, LOG_LEVEL: 'silent' },
});
const owner = await createOwner(server);
afterEach(() => rm(modelDirectory, { recursive: true, force: true }));

/** The installed files are not a valid model. */
function installModel(settings = {}, log = vi.fn()) {
  return downloadSpeechModel(
    { SPEECH_MODEL_DIR: modelDirectory, SPEECH_MODEL_URL: `${sourceUrl}/speech/`, ...settings },
    log,
  );
}

/** One second of a square wave, as 16-bit mono WAV at 16 kHz. */
function createWav(amplitude) {
  const header = Buffer.from(
    '52494646247d000057415645666d74201000000001000100803e0000007d00000200100064617461007d0000',
    'hex',
  );
  const samples = Int16Array.from({ length: 16_000 }, (_, index) =>
    index % 40 < 20 ? amplitude : -amplitude,
  );
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

const getErrorCode = async (file) => (await owner.callForError(speechRoutes.transcribe, { file })).code;

describe('downloading the speech model', () => {
  it('names the setting when no source is set', async () => {
    await expect(installModel({ SPEECH_MODEL_URL: '' })).rejects.toThrow('SPEECH_MODEL_URL is not set');
  });

  it('stores SPEECH_MODEL_FILE as model.onnx', async () => {
    await installModel({ SPEECH_MODEL_FILE: 'small.onnx' });
    expect(await readFile(join(modelDirectory, 'model.onnx'), 'utf8')).toBe('content of /speech/small.onnx');
  });

  it('reports progress', async () => {
    const log = vi.fn();
    await installModel({}, log);
    expect(log).toHaveBeenCalledWith('model.onnx: 0.0 MB (100%)');
  });

  it('keeps a model that is already installed', async () => {
    await installModel();
    await installModel({ SPEECH_MODEL_FILE: 'other.onnx' });
    expect(await readFile(join(modelDirectory, 'model.onnx'), 'utf8')).toBe('content of /speech/model.onnx');
  });

  it('reports an HTTP error', async () => {
    await expect(installModel({ SPEECH_MODEL_URL: `${sourceUrl}/missing` })).rejects.toThrow(
      'HTTP status 404',
    );
  });

  it('leaves no partial file after an interrupted transfer', async () => {
    await expect(installModel({ SPEECH_MODEL_URL: `${sourceUrl}/truncated` })).rejects.toThrow('model.onnx');
    expect(await readdir(modelDirectory)).toEqual(['tokens.txt']);
  });
});

describe('transcription', () => {
  it('is refused without a model', async () => {
    expect(await getErrorCode(createWav(8000))).toBe('speech_not_installed');
  });

  it('becomes available without a restart', async () => {
    expect(await owner.call(speechRoutes.status)).toEqual({ isAvailable: false });
    await installModel();
    expect(await owner.call(speechRoutes.status)).toEqual({ isAvailable: true });
  });

  it('refuses a file that is not audio', async () => {
    await installModel();
    expect(await getErrorCode(Buffer.from('not audio'))).toBe('speech_unreadable');
  });

  it('refuses silence', async () => {
    await installModel();
    expect(await getErrorCode(createWav(0))).toBe('speech_silent');
  });

  it('refuses a file over the size limit', async () => {
    expect(await getErrorCode(new Uint8Array(speechRoutes.transcribe.maxBytes + 1))).toBe('too_large');
  });

  it('reports a corrupt model as an error instead of crashing the API', async () => {
    await installModel();
    expect(await getErrorCode(createWav(8000))).toBe('unavailable');
  });
});
