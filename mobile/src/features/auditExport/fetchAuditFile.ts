import type { FileReply } from '@hakobicho/domain/contract/route';
import { auditExportRoutes, type AuditRequest } from '@hakobicho/domain/contract/safety/auditExports';
import { sumBy } from '@hakobicho/domain/money';
import { callApi } from '../../api/client';
import { ApiError } from '../../api/errors';

const FIRST_POLL_DELAY_MS = 150;
const MAX_POLL_DELAY_MS = 1000;
/** The fraction of the progress bar for building the file. The rest is for downloading it. */
const BUILD_SHARE = 0.85;

interface AuditFile {
  file: FileReply;
  recordCount: number;
}

const sleep = (milliseconds: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, milliseconds));

function concatBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, ({ length }) => length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Polls a background job and downloads its file in chunks, so that no request nears the timeout. */
export async function fetchAuditFile(
  body: AuditRequest,
  onProgress: (fraction: number) => void,
): Promise<AuditFile> {
  let job = await callApi(auditExportRoutes.startJob, { body });
  const params = { id: job.id };
  for (
    let delayMs = FIRST_POLL_DELAY_MS;
    job.status === 'running';
    delayMs = Math.min(2 * delayMs, MAX_POLL_DELAY_MS)
  ) {
    await sleep(delayMs);
    job = await callApi(auditExportRoutes.getJob, { params }, { isBackground: true });
    onProgress(BUILD_SHARE * job.progress);
  }
  if (job.status === 'failed') throw new ApiError('unavailable');

  const fetchChunk = (chunkIndex: number): Promise<FileReply> =>
    callApi(auditExportRoutes.getJobFile, { params, query: { chunkIndex } }, { isBackground: true });
  const firstChunk = await fetchChunk(0);
  const chunks = [firstChunk.bytes];
  while (chunks.length < job.chunkCount) {
    onProgress(BUILD_SHARE + ((1 - BUILD_SHARE) * chunks.length) / job.chunkCount);
    chunks.push((await fetchChunk(chunks.length)).bytes);
  }
  return { file: { ...firstChunk, bytes: concatBytes(chunks) }, recordCount: job.recordCount };
}
