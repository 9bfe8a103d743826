import { ERROR_STATUS, type ErrorCode } from '@hakobicho/domain/contract/errors';
import { type Html, html } from '@hakobicho/domain/documents/html';
import type { FastifyError } from 'fastify';
import { ZodError } from 'zod';
import { AppError } from '../../../core/errors';
import type { PublicPage } from '../layout';

const FIELD_MESSAGES: Partial<Record<PropertyKey, string>> = {
  code: '6桁の数字を入力してください。',
  signerName: '署名する方の氏名を入力してください。',
  signatureImage: '署名を読み取れません。枠の中に名前を書いてください。',
  reason: '辞退の理由を入力してください。',
};

const CODE_MESSAGES: Partial<Record<ErrorCode, string>> = {
  code_invalid: 'コードが違うか、有効期限が切れています。',
  rate_limited: '送信済みのコードを入力するか、しばらく待ってからお試しください。',
  mail_failed: 'メールを送信できませんでした。しばらくしてから再送してください。',
  wrong_state: 'この契約はすでに手続きが終わっています。',
  unavailable: 'ただいま混み合っています。もう一度お試しください。',
};

/** Rethrows an `error` that the user cannot correct in the form. */
export function toFormError(error: unknown): { errorMessage: string; status: number } {
  if (error instanceof ZodError) {
    const errorMessage = FIELD_MESSAGES[error.issues[0]?.path[0] ?? ''];
    if (errorMessage) return { errorMessage, status: ERROR_STATUS.validation_failed };
  }
  if (error instanceof AppError) {
    const errorMessage = CODE_MESSAGES[error.code];
    if (errorMessage) return { errorMessage, status: ERROR_STATUS[error.code] };
  }
  throw error;
}

export function renderErrorNotice(errorMessage: string | undefined): Html | undefined {
  return errorMessage ? html`<p class="notice danger" role="alert">${errorMessage}</p>` : undefined;
}

export function buildErrorPage(error: unknown): Required<PublicPage> {
  const status =
    error instanceof AppError ? ERROR_STATUS[error.code] : ((error as FastifyError).statusCode ?? 500);
  if (status === ERROR_STATUS.not_found || status === ERROR_STATUS.contract_link_expired) {
    return {
      status,
      title: 'このリンクは使えません',
      content: html`<div class="card">
        <p>有効期限が切れたか、依頼が取り下げられたか、新しいリンクが送られています。</p>
        <p>
          最新のメールを確認するか、送信元に再送を依頼してください。締結済みの契約書は、締結時のメールに添付されています。
        </p>
      </div>`,
    };
  }
  return {
    status,
    title: '処理できませんでした',
    content: html`<p class="card">しばらくしてから、メールのリンクをもう一度開いてください。</p>`,
  };
}
