import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

interface ProcessInfo {
  pid: number;
  parentPid: number;
  residentMegabytes: number;
  command: string;
}

export async function listProcesses(): Promise<ProcessInfo[]> {
  const { stdout } = await promisify(execFile)('ps', ['-Aww', '-o', 'ppid=,pid=,rss=,args=']);
  return stdout.split('\n').map((line) => {
    const fields = line.trim().split(/\s+/);
    const [parentPid = 0, pid = 0, kilobytes = 0] = fields.map(Number);
    return { pid, parentPid, residentMegabytes: kilobytes / 1024, command: fields.slice(3).join(' ') };
  });
}

/** Finds the child of this process that runs `<name>.worker`. */
export async function findWorkerProcess(name: string): Promise<ProcessInfo | undefined> {
  return (await listProcesses()).find(
    ({ parentPid, command }) => parentPid === process.pid && command.includes(`${name}.worker`),
  );
}
