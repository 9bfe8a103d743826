import type { FileReply } from '@hakobicho/domain/contract/route';
import {
  buildContractDocument,
  type Signatory,
  type SignerEvidence,
} from '@hakobicho/domain/contracts/contractDocument';
import { formatContractText } from '@hakobicho/domain/contracts/keyTerms';
import { labelParties } from '@hakobicho/domain/contracts/parties';
import type { Instant } from '@hakobicho/domain/dates';
import { toPdfFile } from '../../adapters/pdf';
import type { Services } from '../../core/context';
import type { ContractRow } from '../../models/contracts';

/** Keeps a file name within the 255 bytes that phones allow. */
const MAX_FILE_NAME_LENGTH = 50;

function buildFileName({ title }: ContractRow): string {
  const characters = Array.from(title.replace(/[\\/:*?"<>|.\s]+/g, '_'));
  return characters.slice(0, MAX_FILE_NAME_LENGTH).join('');
}

function toSignature(
  evidence: SignerEvidence | null,
  image: string | null,
  signedAt: Instant | null,
): Signatory['signature'] {
  return evidence && image && signedAt ? { ...evidence, image, signedAt } : null;
}

export function getCounterpartyName({ counterpartyName, signer, counterpartyEmail }: ContractRow): string {
  return counterpartyName || signer?.name || counterpartyEmail;
}

export function renderContractPdf({ pdf }: Services, contract: ContractRow): Promise<Uint8Array> {
  const signatories = labelParties(
    contract,
    {
      partyName: contract.senderBusinessName,
      signature: toSignature(contract.sender, contract.senderSignatureImage, contract.sentAt),
    },
    {
      partyName: getCounterpartyName(contract),
      signature: toSignature(contract.signer, contract.signatureImage, contract.signedAt),
    },
  );
  return pdf.render(buildContractDocument({ ...contract, signatories }));
}

/** The stored PDF of a signed contract, or a preview of any other. */
export async function getContractPdf(services: Services, contract: ContractRow): Promise<FileReply> {
  const bytes = contract.pdfPath
    ? await services.files.read(contract.pdfPath)
    : await renderContractPdf(services, contract);
  return toPdfFile(buildFileName(contract), bytes);
}

/** The file whose SHA-256 is `textHash`. */
export function buildContractTextFile(contract: ContractRow): FileReply {
  return {
    name: `${buildFileName(contract)}.txt`,
    // Mail software may rewrite the line endings of a text/plain attachment, which would change its hash.
    contentType: 'application/octet-stream',
    bytes: Buffer.from(formatContractText(contract)),
  };
}
