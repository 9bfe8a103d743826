import type { FileReply } from '@hakobicho/domain/contract/route';
import type { PrintedDocument } from '@hakobicho/domain/documents/blocks';
import { createWorkerPool } from '../workers/pool';

/** Workers start on demand. An audit export renders one part at a time, which keeps it under 1 GB. */
export const REPORT_WORKER_COUNT = 2;

const POOL_LIMITS = { maxQueueSize: 200, timeoutMs: 60_000 };

export interface PdfRenderer {
  render(document: PrintedDocument): Promise<Uint8Array>;
  /** For long documents. It has its own pool, so that it never delays `render`. */
  renderReport(document: PrintedDocument): Promise<Uint8Array>;
  merge(parts: Uint8Array[]): Promise<Uint8Array>;
  close(): Promise<void>;
}

export function createPdfRenderer(): PdfRenderer {
  const documents = createWorkerPool<PrintedDocument, Uint8Array>('pdf', { ...POOL_LIMITS, maxWorkers: 2 });
  const reports = createWorkerPool<PrintedDocument, Uint8Array>('pdf', {
    ...POOL_LIMITS,
    maxWorkers: REPORT_WORKER_COUNT,
  });
  const merges = createWorkerPool<Uint8Array[], Uint8Array>('pdfMerge', { ...POOL_LIMITS, maxWorkers: 1 });
  return {
    render: documents.run,
    renderReport: reports.run,
    merge: async (parts) => (parts.length === 1 && parts[0] ? parts[0] : merges.run(parts)),
    close: async () => void (await Promise.all([documents.close(), reports.close(), merges.close()])),
  };
}

export function toPdfFile(name: string, bytes: Uint8Array): FileReply {
  return { name: `${name}.pdf`, contentType: 'application/pdf', bytes };
}
