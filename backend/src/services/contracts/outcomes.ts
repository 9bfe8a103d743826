import type { SignerEvidence } from '@hakobicho/domain/contracts/contractDocument';
import { getContractState } from '@hakobicho/domain/contracts/status';
import type { Services } from '../../core/context';
import { requireFound } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import type { ContractRow } from '../../models/contracts';
import { contractRepository } from '../../repositories/contracts';
import { assertContractState } from './contracts';
import { buildContractTextFile, getContractPdf, renderContractPdf } from './documents';
import { buildDeclinedMail, buildSignedCopyMail, buildWithdrawnMail } from './mails';
import { notifyCounterparty, notifySender } from './notifications';

export interface Signature {
  signatureImage: string;
  signer: SignerEvidence;
}

interface Outcome {
  state: 'signed' | 'declined' | 'withdrawn';
  buildValues: (contract: ContractRow) => Partial<ContractRow> | Promise<Partial<ContractRow>>;
  /** Runs after the commit. A failure is logged and does not undo the outcome. */
  sendMail: (contract: ContractRow) => Promise<unknown>;
}

const getSenderEmail = ({ sender }: ContractRow): string => requireFound(sender).email;

/** The business lock gives concurrent requests one outcome. Repeating that outcome changes nothing. */
async function applyOutcome(
  services: Services,
  { businessId, id }: ContractRow,
  outcome: Outcome,
): Promise<ContractRow> {
  const { state, buildValues, sendMail } = outcome;
  const { contract, isRepeat } = await withBusinessLock({ db: services.db, businessId }, async (scope) => {
    const before = await contractRepository.get(scope, id);
    if (getContractState(before) === state) return { contract: before, isRepeat: true };
    assertContractState(before, 'sent');
    const after = await contractRepository.update(scope, id, await buildValues(before));
    if (state === 'withdrawn') await notifyCounterparty(scope.db, after, 'contract_withdrawn');
    else await notifySender(scope.db, after, `contract_${state}`);
    return { contract: after, isRepeat: false };
  });
  if (isRepeat) return contract;
  await sendMail(contract).catch((error: unknown) =>
    services.log.warn({ error }, `Mail for contract state ${state} failed`),
  );
  return contract;
}

export async function mailSignedCopies(services: Services, contract: ContractRow): Promise<ContractRow> {
  const attachments = [await getContractPdf(services, contract), buildContractTextFile(contract)];
  const mail = { ...buildSignedCopyMail(contract), attachments };
  const recipients = [getSenderEmail(contract), contract.counterpartyEmail];
  await Promise.all(recipients.map((to) => services.mailer.send({ ...mail, to })));
  const scope = { db: services.db, businessId: contract.businessId };
  return contractRepository.update(scope, contract.id, { copiesMailedAt: services.now().toISOString() });
}

/** The PDF is on disk before the commit, so a signed contract always has one. */
export function signContract(
  services: Services,
  contract: ContractRow,
  signature: Signature,
): Promise<ContractRow> {
  return applyOutcome(services, contract, {
    state: 'signed',
    async buildValues(sent) {
      const values = { ...signature, status: 'signed', signedAt: services.now().toISOString() } as const;
      const bytes = await renderContractPdf(services, { ...sent, ...values });
      // Stored under `publicId`, so that deleting the business's files keeps the counterparty's copy.
      return { ...values, pdfPath: await services.files.save(sent.publicId, bytes, 'pdf') };
    },
    sendMail: (signed) => mailSignedCopies(services, signed),
  });
}

export function declineContract(
  services: Services,
  contract: ContractRow,
  declineReason: string,
): Promise<ContractRow> {
  const addresses = { to: getSenderEmail(contract), replyTo: contract.counterpartyEmail };
  return applyOutcome(services, contract, {
    state: 'declined',
    buildValues: () => ({ status: 'declined', declinedAt: services.now().toISOString(), declineReason }),
    sendMail: (declined) => services.mailer.send({ ...addresses, ...buildDeclinedMail(declined) }),
  });
}

export function withdrawContract(services: Services, contract: ContractRow): Promise<ContractRow> {
  return applyOutcome(services, contract, {
    state: 'withdrawn',
    buildValues: () => ({ withdrawnAt: services.now().toISOString() }),
    sendMail: (withdrawn) =>
      services.mailer.send({
        to: withdrawn.counterpartyEmail,
        replyTo: getSenderEmail(withdrawn),
        ...buildWithdrawnMail(withdrawn),
      }),
  });
}
