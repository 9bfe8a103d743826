import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { MAX_RECORDING_SECONDS } from '@hakobicho/domain/contract/assistant/speech';

export const SAMPLE_RATE = 16_000;

/** The part of `@ffmpeg/core` in use. The package ships no types. */
interface FfmpegCore {
  exec(...commandArguments: string[]): number;
  FS: {
    writeFile(path: string, bytes: Uint8Array): void;
    readFile(path: string): Uint8Array;
  };
}

const DECODE_ARGUMENTS =
  `-format_whitelist mov,matroska,ogg,wav -i input -t ${MAX_RECORDING_SECONDS} -vn -ac 1 -ar ${SAMPLE_RATE} -f f32le output`.split(
    ' ',
  );

const require = createRequire(import.meta.url);
const createCore = require('@ffmpeg/core') as (options: { wasmBinary: Uint8Array }) => Promise<FfmpegCore>;
const wasmBinary = readFileSync(require.resolve('@ffmpeg/core/wasm'));

/**
 * Returns mono samples at `SAMPLE_RATE`, or undefined when `audio` is not in a supported format.
 * For a worker process only: it defines the global `self`, and blocks the thread.
 */
export async function decodeAudio(audio: Uint8Array): Promise<Float32Array | undefined> {
  // The package is built for a web worker and reads `self.location`.
  Object.assign(globalThis, { self: { location: { href: 'file:///' } } });
  // A reused instance starts to reject valid input after a few dozen runs.
  const core = await createCore({ wasmBinary });
  core.FS.writeFile('input', audio);
  if (core.exec(...DECODE_ARGUMENTS) !== 0) return undefined;
  return new Float32Array(core.FS.readFile('output').buffer);
}
