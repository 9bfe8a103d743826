import { randomUUID } from 'node:crypto';
import { contractRoutes } from '@hakobicho/domain/contract/contracts/contracts';
import { receivedContractRoutes } from '@hakobicho/domain/contract/contracts/receivedContracts';

export const SIGNATURE = { signatureImage: 'M60 80L240 200L420 90' };

export function createDraftContract(owner, fields = {}) {
  const body = {
    title: '業務委託契約書',
    template: 'services',
    counterpartyEmail: `${randomUUID()}@example.com`,
    ...fields,
  };
  return owner.call(contractRoutes.create, { body });
}

export async function createSentContract(owner, fields = {}) {
  const { id } = await createDraftContract(owner, fields);
  return owner.call(contractRoutes.send, { params: { id }, body: SIGNATURE });
}

/** Sends a contract to the user `recipient`, and returns each side's request for it. */
export async function sendContractTo(owner, recipient, fields = {}) {
  const contract = await createSentContract(owner, { counterpartyEmail: recipient.user.email, ...fields });
  const [received] = (await recipient.call(receivedContractRoutes.list)).items;
  return {
    contract,
    ownerRequest: { params: { id: contract.id } },
    recipientRequest: { params: { id: received.id } },
  };
}

/** The URL, on `server`, of the latest signing link mailed to `email`. */
export function getSigningUrl(server, email: string) {
  const paths = server.mail.listMails(email).flatMap(({ text }) => text.match(/\/sign\/[\w-]+/) ?? []);
  return server.url + paths.at(-1);
}
