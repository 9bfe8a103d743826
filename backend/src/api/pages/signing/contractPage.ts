import { MAX_DECLINE_REASON_LENGTH } from '@hakobicho/domain/contract/contracts/receivedContracts';
import { splitClauses } from '@hakobicho/domain/contracts/clauses';
import {
  CONSENT_STATEMENT,
  formatSigningTime,
  type SignerEvidence,
} from '@hakobicho/domain/contracts/contractDocument';
import type { Instant } from '@hakobicho/domain/dates';
import { type Html, html } from '@hakobicho/domain/documents/html';
import { SIGNATURE_BOX, SIGNATURE_VIEW_BOX } from '@hakobicho/domain/documents/signature';
import type { ContractRow } from '../../../models/contracts';
import type { PublicPage } from '../layout';
import { renderErrorNotice } from './errors';
import type { Visit } from './visit';

export const SIGNATURE_PAD_PATH = '/assets/signaturePad.js';

function renderSignatureImage(label: string, path: string | null | undefined): Html {
  return html`<svg class="signature" role="img" aria-label="${label}" viewBox="${SIGNATURE_VIEW_BOX}">
    <path d="${path}" stroke-width="${SIGNATURE_BOX.strokeWidth}" />
  </svg>`;
}

function renderSignature(
  signer: SignerEvidence | null,
  image: string | null,
  signedAt: Instant | null,
): Html | null {
  if (!signer || !signedAt) return null;
  const label = `${signer.name}の署名`;
  return html`<section class="card">
    <h2>${label}</h2>
    ${renderSignatureImage(label, image)}
    <p class="muted">${signer.email}<br />${formatSigningTime(signedAt)}</p>
  </section>`;
}

function renderText({ keyTerms, body, textHash }: ContractRow): Html {
  const rows = keyTerms.map(
    ([label, value]) =>
      html`<dt class="muted">${label}</dt>
        <dd class="multiline">${value}</dd>`,
  );
  const clauses = splitClauses(body).map(({ heading, text }) => [
    heading && html`<h3>${heading}</h3>`,
    html`<p class="multiline">${text}</p>`,
  ]);
  return html`<section class="card">
      <h2>契約要項</h2>
      <dl>${rows}</dl>
    </section>
    <section class="card">
      <h2>契約条項</h2>
      ${clauses}
      <p class="muted">本文のSHA-256<br />${textHash}</p>
    </section>`;
}

// The fragment in each action scrolls a rejected form into view.
function renderSignForm({ path, form, errorMessage }: Visit): Html {
  return html`<form id="sign" class="card" method="post" action="${path}/sign#sign">
      <h2>あなたの署名</h2>
      <label>
        署名する方の氏名
        <input name="signerName" value="${form.signerName}" autocomplete="name" maxlength="100" required />
      </label>
      <p class="muted">枠の中に、指やマウスで名前を書いてください。</p>
      ${renderSignatureImage('署名欄', form.signatureImage)}
      <input type="hidden" name="signatureImage" value="${form.signatureImage}" />
      <noscript><p class="notice">署名するには、ブラウザのJavaScriptを有効にしてください。</p></noscript>
      <button class="button secondary" type="button" name="clear">書き直す</button>
      ${form.reason === undefined && renderErrorNotice(errorMessage)}
      <p>${CONSENT_STATEMENT}</p>
      <button class="button">同意して署名する</button>
    </form>
    <script type="module" src="${SIGNATURE_PAD_PATH}"></script>`;
}

function renderDeclineForm({ path, form, errorMessage }: Visit): Html {
  const isSubmitted = form.reason !== undefined;
  return html`<details id="decline" class="card" ${isSubmitted && 'open'}>
    <summary>この契約を辞退する</summary>
    <form method="post" action="${path}/decline#decline">
      <label for="reason">辞退の理由</label>
      <textarea id="reason" name="reason" rows="4" maxlength="${MAX_DECLINE_REASON_LENGTH}" required>
${form.reason}</textarea>
      ${isSubmitted && renderErrorNotice(errorMessage)}
      <p class="muted">理由は送信元に伝わります。辞退は取り消せません。</p>
      <button class="button danger">辞退する</button>
    </form>
  </details>`;
}

function renderStatus({ status, senderBusinessName, declineReason }: ContractRow): Html {
  if (status === 'signed')
    return html`<p class="notice success">契約が締結されました。<br />PDFをお手元に保存してください。</p>`;
  const message =
    status === 'declined'
      ? `この契約を辞退しました。\n理由: ${declineReason}`
      : `${senderBusinessName}から署名の依頼が届いています。内容を最後まで読み、ページの下で署名または辞退をしてください。`;
  return html`<p class="notice multiline">${message}</p>`;
}

export function buildContractPage(visit: Visit): PublicPage {
  const { contract, path } = visit;
  return {
    title: contract.title,
    content: html`${renderStatus(contract)}
      <a class="button ${contract.status !== 'signed' && 'secondary'}" href="${path}/pdf"
        >PDFをダウンロード</a
      >
      ${renderText(contract)}
      ${renderSignature(contract.sender, contract.senderSignatureImage, contract.sentAt)}
      ${renderSignature(contract.signer, contract.signatureImage, contract.signedAt)}
      ${contract.status === 'sent' && [renderSignForm(visit), renderDeclineForm(visit)]}`,
  };
}
