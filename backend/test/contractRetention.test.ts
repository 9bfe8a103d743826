import { createOwner, createUser } from '@hakobicho/dev/actors';
import { accountRoutes } from '@hakobicho/domain/contract/account';
import { contractRoutes } from '@hakobicho/domain/contract/contracts/contracts';
import { receivedContractRoutes } from '@hakobicho/domain/contract/contracts/receivedContracts';
import { expect, it } from 'vitest';
import { contractRepository } from '../src/repositories/contracts';
import { sendContractTo, SIGNATURE } from './support/contracts';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { db, files } = server.services;

const deleteAccount = (actor) =>
  actor.call(accountRoutes.deleteAccount, { body: { email: actor.user.email } });

async function createSignedContract() {
  const [owner, recipient] = [await createOwner(server), await createUser(server)];
  const sent = await sendContractTo(owner, recipient);
  await recipient.call(receivedContractRoutes.sign, { ...sent.recipientRequest, body: SIGNATURE });
  return { owner, recipient, ...sent, pdf: await owner.call(contractRoutes.pdf, sent.ownerRequest) };
}

it("keeps a signed contract for the counterparty after the sender's account is deleted", async () => {
  const { owner, recipient, recipientRequest, pdf } = await createSignedContract();
  await deleteAccount(owner);
  expect(await recipient.call(receivedContractRoutes.pdf, recipientRequest)).toEqual(pdf);
});

it("keeps a signed contract for the sender after the counterparty's account is deleted", async () => {
  const { owner, recipient, ownerRequest, pdf } = await createSignedContract();
  await deleteAccount(recipient);
  expect(await owner.call(contractRoutes.pdf, ownerRequest)).toEqual(pdf);
});

it("deletes an unsigned contract with the sender's account", async () => {
  const [owner, recipient] = [await createOwner(server), await createUser(server)];
  await sendContractTo(owner, recipient);
  await deleteAccount(owner);
  expect((await recipient.call(receivedContractRoutes.list)).items).toEqual([]);
});

it('deletes a signed contract and its PDF with the last of the two accounts', async () => {
  const { owner, recipient, contract } = await createSignedContract();
  const scope = { db, businessId: owner.businessId };
  const { pdfPath } = await contractRepository.get(scope, contract.id);
  await deleteAccount(owner);
  await deleteAccount(recipient);
  expect(await contractRepository.find(scope, contract.id)).toBeUndefined();
  await expect(files.read(pdfPath)).rejects.toThrow('ENOENT');
});
