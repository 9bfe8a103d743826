import type { SignatureInput } from '@hakobicho/domain/contract/contracts/contracts';
import { formatContractText } from '@hakobicho/domain/contracts/keyTerms';
import { getContractState } from '@hakobicho/domain/contracts/status';
import type { BusinessContext, UserContext } from '../../core/context';
import { computeSha256 } from '../../core/secrets';
import type { RateLimit } from '../../database/rateLimits';
import { withBusinessLock } from '../../database/scope';
import type { ContractRow } from '../../models/contracts';
import { contractRepository } from '../../repositories/contracts';
import { assertContractState, previewContract } from './contracts';
import { mailSigningLink } from './links';
import { notifyCounterparty } from './notifications';
import { mailSignedCopies, type Signature } from './outcomes';

/** Also bounds the notifications and the outcome mails that a user can cause a stranger to receive. */
const SENDS_PER_DAY: RateLimit = { name: 'contract_send', points: 100, seconds: 86_400 };

export function buildAccountSignature(
  { user, ip }: UserContext,
  { signatureImage, signerName }: SignatureInput,
): Signature {
  const name = signerName ?? user.displayName;
  return { signatureImage, signer: { name, email: user.email, verification: 'account', ip } };
}

function freezeContract(
  outerContext: BusinessContext,
  id: string,
  signature: Signature,
): Promise<ContractRow> {
  return withBusinessLock(outerContext, async (context) => {
    const contract = await previewContract(context, await contractRepository.get(context, id));
    if (getContractState(contract) === 'sent') return contract;
    assertContractState(contract, 'draft');
    const sent = await contractRepository.update(context, id, {
      status: 'sent',
      sentAt: context.now().toISOString(),
      keyTerms: contract.keyTerms,
      textHash: computeSha256(formatContractText(contract)),
      senderBusinessName: contract.senderBusinessName,
      sender: signature.signer,
      senderSignatureImage: signature.signatureImage,
    });
    await notifyCounterparty(context.db, sent, 'contract_received');
    return sent;
  });
}

/** After `mail_failed` the contract is sent but has no link. Repeating the request, or resending, mails one. */
export async function sendContract(
  context: BusinessContext,
  id: string,
  input: SignatureInput,
): Promise<ContractRow> {
  await context.rateLimits.consume(SENDS_PER_DAY, context.user.id);
  const contract = await freezeContract(context, id, buildAccountSignature(context, input));
  return contract.linkTokenHash ? contract : mailSigningLink(context, contract);
}

export async function resendContract(context: BusinessContext, id: string): Promise<ContractRow> {
  await context.rateLimits.consume(SENDS_PER_DAY, context.user.id);
  const contract = await contractRepository.get(context, id);
  if (contract.status === 'signed') return mailSignedCopies(context, contract);
  assertContractState(contract, 'sent');
  return mailSigningLink(context, contract);
}
