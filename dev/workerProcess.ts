import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

interface WorkerProcess {
  pid: number;
  residentMegabytes: number;
}

/** Finds the child of this process that runs `<name>.worker`. */
export async function findWorkerProcess(name: string): Promise<WorkerProcess | undefined> {
  const { stdout } = await promisify(execFile)('ps', ['-Aww', '-o', 'ppid=,pid=,rss=,args=']);
  for (const line of stdout.split('\n')) {
    const [parentPid, pid = 0, kilobytes = 0] = line.trim().split(/\s+/).map(Number);
    if (parentPid === process.pid && line.includes(`${name}.worker`))
      return { pid, residentMegabytes: kilobytes / 1024 };
  }
  return undefined;
}
