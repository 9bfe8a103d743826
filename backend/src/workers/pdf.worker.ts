import { readFileSync } from 'node:fs';
import type { PrintedDocument } from '@hakobicho/domain/documents/blocks';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import workerpool from 'workerpool';
import { resolveBackendPath, resolvePackagePath } from '../core/paths';

const LONG_DOCUMENT_LENGTH = 50_000;

const template = readFileSync(resolveBackendPath('assets', 'document.typ'), 'utf8');
const fontPaths = [
  resolvePackagePath('@expo-google-fonts/noto-sans-jp', '400Regular'),
  resolvePackagePath('@expo-google-fonts/noto-sans-jp', '700Bold'),
  resolvePackagePath('@expo-google-fonts/noto-emoji', '400Regular'),
];
const compiler = NodeCompiler.create({ workspace: resolveBackendPath('assets'), fontArgs: [{ fontPaths }] });

function compileDocument(document: PrintedDocument): Uint8Array {
  const source = { mainFileContent: template, inputs: { document: JSON.stringify(document) } };
  try {
    // Tags make a long table fifteen times larger.
    return compiler.pdf(source, { pdfTags: false });
  } finally {
    // A long document's cached layout takes hundreds of megabytes and is never reused.
    compiler.evictCache(source.inputs.document.length > LONG_DOCUMENT_LENGTH ? 0 : 2);
  }
}

workerpool.worker({ run: compileDocument });
