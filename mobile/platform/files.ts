import type { FileReply } from '@hakobicho/domain/contract/route';
import { File, Paths } from 'expo-file-system';
import { Orientation, printAsync, type PrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FileService } from '../src/services/device';

/** In points. Every form printed from HTML has this layout, and iOS ignores CSS page rules. */
const LANDSCAPE_A4 = { width: 842, height: 595, margins: { top: 34, right: 34, bottom: 34, left: 34 } };

async function writeToCache({ name, bytes }: FileReply): Promise<File> {
  const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|#%]/g, '_'));
  file.create({ overwrite: true });
  await file.write(bytes);
  return file;
}

async function shareFile(reply: FileReply): Promise<void> {
  await shareAsync((await writeToCache(reply)).uri, {
    mimeType: reply.contentType.split(';')[0],
    dialogTitle: reply.name,
  });
}

async function openPrintDialog(options: PrintOptions): Promise<void> {
  await printAsync(options).catch((error: { code?: string }) => {
    // iOS rejects with this code when the user closes the dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export const fileService: FileService = {
  async viewFile(reply) {
    const file = await writeToCache(reply);
    await ((await file.canPreview()) ? file.preview() : shareFile(reply));
  },
  shareFile,
  printFile: async (reply) => openPrintDialog({ uri: (await writeToCache(reply)).uri }),
  printHtml: (html) => openPrintDialog({ html, ...LANDSCAPE_A4, orientation: Orientation.landscape }),
  readFile: (uri) => new File(uri).bytes(),
  async createUploadBody(file) {
    const body = new FormData();
    // React Native's FormData streams a `{ uri, name, type }` part from disk.
    body.append('file', file as unknown as Blob);
    return body;
  },
};
