import { readFileSync } from 'node:fs';
import { type Html, html } from '@hakobicho/domain/documents/html';
import type { FastifyReply } from 'fastify';
import { resolveBackendPath } from '../../core/paths';

const stylesheet: Html = { markup: readFileSync(resolveBackendPath('assets', 'page.css'), 'utf8') };

// Replaces helmet's default, whose `upgrade-insecure-requests` breaks forms when PUBLIC_URL is plain HTTP.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'unsafe-inline'",
  'img-src data:',
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

export interface PublicPage {
  /** The document title and the `h1`. */
  title: string;
  content: Html;
  /** Defaults to 200. */
  status?: number;
}

/** Sends a phone-sized page. Its URL may hold a token, so it is neither cached nor indexed. */
export function sendPage(reply: FastifyReply, { title, content, status = 200 }: PublicPage): FastifyReply {
  // prettier-ignore
  const styleElement = html`<style>${stylesheet}</style>`;
  const page = html`<!doctype html>
    <html lang="ja">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title}｜はこび帳</title>
        ${styleElement}
      </head>
      <body>
        <header>はこび帳</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
  return reply
    .status(status)
    .type('text/html; charset=utf-8')
    .headers({ 'cache-control': 'no-store', 'content-security-policy': CONTENT_SECURITY_POLICY })
    .send(page.markup);
}
