import { extractText } from 'unpdf';

export async function extractPdfPages(bytes: Uint8Array) {
  return (await extractText(new Uint8Array(bytes))).text;
}

/** Whitespace is removed, because PDF text extraction does not preserve it. */
export async function extractPdfText(bytes: Uint8Array) {
  return (await extractPdfPages(bytes)).join('').replace(/\s/g, '');
}
