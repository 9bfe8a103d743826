import { ERROR_STATUS, type ErrorCode } from '@hakobicho/domain/contract/errors';
import { html } from '@hakobicho/domain/documents/html';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../../core/context';
import { AppError, createNotFoundError } from '../../core/errors';
import { formatExpiry } from '../../services/team/invitationMail';
import { getPendingInvitation } from '../../services/team/joining';
import { APPLICATION_ID, registerAppLinkFiles } from './appLinks';
import { type PublicPage, sendPage } from './layout';

const TOKEN_PATTERN = /^[\w-]+$/;
const PLAY_STORE_URL = `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`;

const ERROR_TEXTS: Partial<Record<ErrorCode, { title: string; hint: string }>> = {
  not_found: { title: '招待が見つかりません', hint: 'メールのリンクが途中で切れていないかご確認ください。' },
  invitation_expired: {
    title: 'この招待は有効期限が切れています',
    hint: '招待した事業者に、招待の再送を依頼してください。',
  },
  invitation_used: {
    title: 'この招待はすでに使われています',
    hint: '参加済みの方は、はこび帳アプリにログインしてください。',
  },
  invitation_revoked: { title: 'この招待は取り消されました', hint: '招待した事業者にお問い合わせください。' },
};

async function buildInvitationPage(services: Services, token: string): Promise<PublicPage> {
  if (!TOKEN_PATTERN.test(token)) throw createNotFoundError();
  const { businessName, expiresAt } = await getPendingInvitation(services, token);
  const { APP_STORE_URL } = services.settings;
  return {
    title: `${businessName}からの招待`,
    content: html`<div class="card">
        <p>ドライバーとして招待されています。はこび帳アプリで参加してください。</p>
        <p class="muted">有効期限: ${formatExpiry(expiresAt)}</p>
        <a class="button" href="hakobicho://join/${token}">アプリで開く</a>
      </div>
      <div class="card">
        <h2>アプリをお持ちでない方</h2>
        <p>アプリを入れて、招待メールが届いたアドレスで新規登録してください。参加の画面が自動で開きます。</p>
        ${APP_STORE_URL && html`<a class="button secondary" href="${APP_STORE_URL}">App Store で入手</a>`}
        <a class="button secondary" href="${PLAY_STORE_URL}">Google Play で入手</a>
      </div>
      <p class="muted" lang="en">
        You are invited as a driver. Install Hakobicho and register with the address that received the mail.
      </p>`,
  };
}

function buildErrorPage(error: unknown): PublicPage {
  if (!(error instanceof AppError)) throw error;
  const text = ERROR_TEXTS[error.code];
  if (!text) throw error;
  return {
    title: text.title,
    status: ERROR_STATUS[error.code],
    content: html`<p class="notice">${text.hint}</p>`,
  };
}

export async function registerInvitationPages(app: FastifyInstance, services: Services): Promise<void> {
  registerAppLinkFiles(app, services.settings);
  // Only reads the invitation, because mail scanners open links too.
  app.get<{ Params: { token: string } }>(
    '/join/:token',
    { schema: { hide: true } },
    async ({ params }, reply) =>
      sendPage(reply, await buildInvitationPage(services, params.token).catch(buildErrorPage)),
  );
}
