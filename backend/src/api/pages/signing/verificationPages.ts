import { CODE_RULES } from '@hakobicho/domain/contract/auth';
import { html } from '@hakobicho/domain/documents/html';
import type { PublicPage } from '../layout';
import { renderErrorNotice } from './errors';
import type { Visit } from './visit';

const maskEmail = (email: string): string => email.replace(/^(.)[^@]*/, '$1***');

/** A link can be forwarded, so this page shows no more than the mail that carried it. */
export function buildStartPage({ contract, path, errorMessage }: Visit): PublicPage {
  return {
    title: contract.title,
    content: html`${renderErrorNotice(errorMessage)}
      <p>${contract.senderBusinessName}から届いた契約書です。</p>
      <form class="card" method="post" action="${path}/code">
        <h2>はじめに本人確認をします</h2>
        <p>${maskEmail(contract.counterpartyEmail)} に確認コードを送ります。入力すると契約書を読めます。</p>
        <button class="button">確認コードを送る</button>
        <a class="button secondary" href="${path}/code">届いたコードを入力する</a>
        <p class="muted">契約書を開くだけでは締結されません。登録や費用は必要ありません。</p>
      </form>
      <div class="card">
        <h2>はこび帳をお使いの方</h2>
        <p>このメールアドレスでログインしていれば、アプリでも確認できます。</p>
        <a class="button secondary" href="hakobicho://received-contracts/${contract.publicId}"
          >アプリで開く</a
        >
      </div>`,
  };
}

export function buildCodePage({ contract, path, errorMessage }: Visit): PublicPage {
  return {
    title: '確認コードの入力',
    content: html`<p>
        ${maskEmail(contract.counterpartyEmail)} に届いた${CODE_RULES.digits}桁のコードを入力してください。
      </p>
      <form class="card" method="post" action="${path}/verify">
        <label>
          確認コード
          <input
            class="code"
            name="code"
            inputmode="numeric"
            autocomplete="one-time-code"
            required
            autofocus
          />
        </label>
        ${renderErrorNotice(errorMessage)}
        <button class="button">契約書を開く</button>
        <p class="muted">
          コードは${CODE_RULES.validSeconds / 60}分間有効です。届かないときは迷惑メールもご確認ください。
        </p>
      </form>
      <form method="post" action="${path}/code">
        <button class="button secondary">コードを再送する</button>
      </form>`,
  };
}
