import type { ContractText } from '../contract/contracts/contracts';
import { formatJapaneseDay, getJstDay, getJstTime, type Instant } from '../dates';
import type { Block, PrintedDocument } from '../documents/blocks';
import { splitClauses } from './clauses';

export const CONSENT_STATEMENT = '契約の内容を確認し、電磁的方法により締結することに同意します。';

/** What the API recorded about a signer. */
export interface SignerEvidence {
  name: string;
  email: string;
  /** How the signer proved control of `email`. */
  verification: 'account' | 'mailed_code';
  ip: string;
}

export interface Signatory {
  partyName: string;
  /** Null until this party has signed. */
  signature: (SignerEvidence & { image: string; signedAt: Instant }) | null;
}

interface DocumentSource extends ContractText {
  publicId: string;
  textHash: string | null;
  signatories: [label: string, signatory: Signatory][];
}

const VERIFICATION_LABELS: Record<SignerEvidence['verification'], string> = {
  account: 'このアドレスに届く確認コードでログインしたアカウント',
  mailed_code: 'このアドレスに送った署名用リンクと確認コード',
};

export function formatSigningTime(timestamp: Instant): string {
  const seconds = timestamp.slice(17, 19);
  return `${formatJapaneseDay(getJstDay(timestamp))} ${getJstTime(timestamp)}:${seconds}（日本時間）`;
}

function buildLabelledTable(rows: [label: string, value: string][]): Block {
  return {
    type: 'table',
    columns: [
      { label: '', width: 1 },
      { label: '', width: 3.6 },
    ],
    rows: rows.map(([label, value]) => [{ text: label, tone: 'shaded' }, value]),
  };
}

function buildClauseBlocks(body: string): Block[] {
  return splitClauses(body).flatMap(({ heading, text }): Block[] => {
    const paragraph: Block = { type: 'text', text };
    return heading ? [{ type: 'heading', text: heading }, paragraph] : [paragraph];
  });
}

function buildSignatureColumns({ signatories }: DocumentSource): Block {
  return {
    type: 'columns',
    columns: signatories.map(([label, { partyName, signature }]) => ({
      width: 1,
      blocks: [
        { type: 'heading', text: label },
        { type: 'signature', path: signature?.image ?? '' },
        { type: 'text', text: partyName, bold: true },
        {
          type: 'text',
          size: 'small',
          text: signature ? `署名者 ${signature.name}\n${formatSigningTime(signature.signedAt)}` : '未署名',
        },
      ],
    })),
  };
}

function buildSignerEvidence([
  label,
  { partyName, signature },
]: DocumentSource['signatories'][number]): Block[] {
  if (!signature) return [];
  return [
    { type: 'heading', text: label },
    buildLabelledTable([
      ['当事者', partyName],
      ['署名者', signature.name],
      ['確認済みアドレス', signature.email],
      ['確認の方法', VERIFICATION_LABELS[signature.verification]],
      ['署名日時', formatSigningTime(signature.signedAt)],
      ['IPアドレス', signature.ip],
      ['同意した内容', CONSENT_STATEMENT],
    ]),
  ];
}

function buildEvidencePage({ title, publicId, textHash, signatories }: DocumentSource): Block[] {
  return [
    { type: 'pageBreak' },
    { type: 'title', text: '締結の記録' },
    buildLabelledTable([
      ['契約名', title],
      ['契約ID', publicId],
      ['本文のSHA-256', textHash ?? ''],
    ]),
    ...signatories.flatMap(buildSignerEvidence),
    {
      type: 'text',
      size: 'small',
      text: 'SHA-256は、送信時に確定した契約名、契約要項及び条項から計算した値で、締結時のメールに添付したテキストファイルのSHA-256と一致します。日時は、はこび帳のサーバーが記録したものです。',
    },
  ];
}

export function buildContractDocument(source: DocumentSource): PrintedDocument {
  const isSigned = source.signatories.every(([, { signature }]) => signature !== null);
  return {
    title: isSigned ? source.title : `${source.title}（未締結）`,
    blocks: [
      { type: 'title', text: source.title },
      { type: 'heading', text: '契約要項' },
      buildLabelledTable(source.keyTerms),
      ...buildClauseBlocks(source.body),
      buildSignatureColumns(source),
      ...(isSigned ? buildEvidencePage(source) : []),
    ],
  };
}
