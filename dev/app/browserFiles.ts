import type { FileReply } from '@hakobicho/domain/contract/route';
import type { FileService } from '@hakobicho/mobile/src/services/device';

const toBlob = ({ bytes, contentType }: FileReply): Blob => new Blob([bytes.slice()], { type: contentType });

function printBlob(blob: Blob): void {
  const frame = Object.assign(document.createElement('iframe'), {
    src: URL.createObjectURL(blob),
    hidden: true,
  });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

export const browserFileService: FileService = {
  viewFile: async (file) => void window.open(URL.createObjectURL(toBlob(file))),
  async shareFile(file) {
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(toBlob(file)),
      download: file.name,
    }).click();
  },
  printFile: async (file) => printBlob(toBlob(file)),
  printHtml: async (html) => printBlob(new Blob([html], { type: 'text/html' })),
  readFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  async createUploadBody({ uri, name }) {
    const body = new FormData();
    body.append('file', await (await fetch(uri)).blob(), name);
    return body;
  },
};
