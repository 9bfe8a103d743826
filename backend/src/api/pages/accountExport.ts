import { Readable } from 'node:stream';
import { getJstDay } from '@hakobicho/domain/dates';
import { html } from '@hakobicho/domain/documents/html';
import { makeZip } from 'client-zip';
import contentDisposition from 'content-disposition';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../../core/context';
import { generateExportFiles } from '../../services/account/exportFiles';
import { EXPORT_PATH, findExportUser } from '../../services/account/exportLink';
import { sendPage } from './layout';

export function registerAccountExport(app: FastifyInstance, services: Services): void {
  app.get(EXPORT_PATH, { schema: { hide: true } }, async (request, reply) => {
    const user = await findExportUser(services, request.query);
    if (!user) {
      const content = html`<p class="notice">アプリに戻り、もう一度「データを書き出す」を選んでください。</p>
        <p class="muted" lang="en">This link has expired. Choose “Export your data” in the app again.</p>`;
      return sendPage(reply, { title: 'リンクの有効期限が切れています', content, status: 404 });
    }
    const fileName = `hakobicho-${getJstDay(services.now())}.zip`;
    return reply
      .type('application/zip')
      .headers({ 'cache-control': 'no-store', 'content-disposition': contentDisposition(fileName) })
      .send(Readable.fromWeb(makeZip(generateExportFiles(services, user))));
  });
}
