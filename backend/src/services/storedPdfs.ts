import type { PrintedDocument } from '@hakobicho/domain/documents/blocks';
import pMap from 'p-map';
import type { BusinessContext } from '../core/context';

// Keeps the workers busy and leaves their queue short for other requests.
const RENDER_CONCURRENCY = 6;

/** Renders and stores one PDF for each of `records`, and returns the records with their `pdfPath`. */
export function attachPdfs<Row>(
  { pdf, files, businessId }: BusinessContext,
  records: Row[],
  buildDocument: (record: Row) => PrintedDocument,
): Promise<(Row & { pdfPath: string })[]> {
  return pMap(
    records,
    async (record) => ({
      ...record,
      pdfPath: await files.save(businessId, await pdf.render(buildDocument(record)), 'pdf'),
    }),
    { concurrency: RENDER_CONCURRENCY },
  );
}
