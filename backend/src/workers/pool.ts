import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import workerpool from 'workerpool';
import { AppError } from '../core/errors';

interface PoolOptions {
  maxWorkers: number;
  /** A job that would exceed this is rejected immediately. */
  maxQueueSize: number;
  /** A job that runs longer has its process killed. */
  timeoutMs: number;
}

export interface WorkerPool<Job, Result> {
  run: (job: Job) => Promise<Result>;
  close: () => Promise<void>;
}

/** Runs `run` of `<name>.worker.ts` in child processes, so native code can neither block nor crash the API. */
export function createWorkerPool<Job, Result>(name: string, options: PoolOptions): WorkerPool<Job, Result> {
  const script = new URL(`${name}.worker${extname(import.meta.url)}`, import.meta.url);
  const pool = workerpool.pool(fileURLToPath(script), {
    workerType: 'process',
    maxWorkers: options.maxWorkers,
    maxQueueSize: options.maxQueueSize,
    forkOpts: { serialization: 'advanced', execArgv: process.execArgv },
  });
  return {
    async run(job) {
      try {
        return (await pool.exec('run', [job]).timeout(options.timeoutMs)) as Result;
      } catch (cause) {
        throw new AppError('unavailable', `Worker pool ${name} is full, timed out or crashed`, { cause });
      }
    },
    close: async () => void (await pool.terminate(true)),
  };
}
