import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { MAX_RECORDING_SECONDS } from '@hakobicho/domain/contract/assistant/speech';

export const SAMPLE_RATE = 16_000;

/** The part of `@ffmpeg/core` in use. The package ships no types. */
interface FfmpegCore {
  exec(...commandArguments: string[]): number;
  reset(): void;
  FS: {
    writeFile(path: string, bytes: Uint8Array): void;
    readFile(path: string): Uint8Array;
    unlink(path: string): void;
  };
}

/** Returns mono samples at `SAMPLE_RATE`, or undefined when `audio` is not in a supported format. */
type AudioDecoder = (audio: Uint8Array) => Float32Array | undefined;

const DECODE_ARGUMENTS =
  `-format_whitelist mov,matroska,ogg,wav -i input -t ${MAX_RECORDING_SECONDS} -vn -ac 1 -ar ${SAMPLE_RATE} -f f32le output`.split(
    ' ',
  );

/** For a worker process only: it defines the global `self`, and decoding blocks the thread. */
export async function createAudioDecoder(): Promise<AudioDecoder> {
  const require = createRequire(import.meta.url);
  // The package is built for a web worker and reads `self.location` while it loads.
  Object.assign(globalThis, { self: { location: { href: 'file:///' } } });
  const createCore = require('@ffmpeg/core') as (options: { wasmBinary: Uint8Array }) => Promise<FfmpegCore>;
  const core = await createCore({ wasmBinary: readFileSync(require.resolve('@ffmpeg/core/wasm')) });

  return (audio) => {
    core.FS.writeFile('input', audio);
    const exitCode = core.exec(...DECODE_ARGUMENTS);
    core.reset();
    core.FS.unlink('input');
    if (exitCode !== 0) return undefined;
    const samples = new Float32Array(core.FS.readFile('output').buffer);
    core.FS.unlink('output');
    return samples;
  };
}
