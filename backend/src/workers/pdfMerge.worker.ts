import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import workerpool from 'workerpool';

async function mergePdfs(parts: Uint8Array[]): Promise<Uint8Array> {
  const merged = await PDFDocument.create();
  for (const bytes of parts) {
    const part = await PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fastest });
    for (const page of await merged.copyPages(part, part.getPageIndices())) merged.addPage(page);
  }
  return merged.save({ objectsPerTick: Infinity });
}

workerpool.worker({ run: mergePdfs });
