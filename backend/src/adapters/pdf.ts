import type { FileReply } from '@hakobicho/domain/contract/route';
import type { PrintedDocument } from '@hakobicho/domain/documents/blocks';
import { createWorkerPool } from '../workers/pool';

export interface PdfRenderer {
  render(document: PrintedDocument): Promise<Uint8Array>;
  close(): Promise<void>;
}

export function createPdfRenderer(): PdfRenderer {
  const pool = createWorkerPool<PrintedDocument, Uint8Array>('pdf', {
    maxWorkers: 2,
    maxQueueSize: 200,
    timeoutMs: 60_000,
  });
  return { render: pool.run, close: pool.close };
}

export function toPdfFile(name: string, bytes: Uint8Array): FileReply {
  return { name: `${name}.pdf`, contentType: 'application/pdf', bytes };
}
