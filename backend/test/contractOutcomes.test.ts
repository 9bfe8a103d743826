import { createDriver, createOwner, createUser } from '@hakobicho/dev/actors';
import { contractRoutes } from '@hakobicho/domain/contract/contracts/contracts';
import { receivedContractRoutes } from '@hakobicho/domain/contract/contracts/receivedContracts';
import { describe, expect, it } from 'vitest';
import { computeSha256 } from '../src/core/secrets';
import { createDraftContract, sendContractTo, SIGNATURE } from './support/contracts';
import { listNotificationTypes } from './support/jobs';
import { extractPdfPages, extractPdfText } from './support/pdf';
import { startTestServer } from './support/server';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const DECLINE = { reason: '単価が合いません' };

/** A new sender and a recipient who has no business. */
async function createPendingContract(fields = {}) {
  const owner = await createOwner(server);
  const recipient = await createUser(server, { displayName: '佐藤 健' });
  return { owner, recipient, ...(await sendContractTo(owner, recipient, fields)) };
}

async function createSignedContract(fields = {}, signature = {}) {
  const pending = await createPendingContract(fields);
  const { recipient, recipientRequest } = pending;
  await recipient.call(receivedContractRoutes.sign, {
    ...recipientRequest,
    body: { ...SIGNATURE, ...signature },
  });
  return { ...pending, pdf: (await recipient.call(receivedContractRoutes.pdf, recipientRequest)).bytes };
}

describe('a received contract', () => {
  it('is not listed while it is a draft', async () => {
    const recipient = await createUser(server);
    await createDraftContract(await createOwner(server), { counterpartyEmail: recipient.user.email });
    expect((await recipient.call(receivedContractRoutes.list)).items).toEqual([]);
  });

  it('notifies a driver', async () => {
    const owner = await createOwner(server);
    const driver = await createDriver(server, owner);
    const { recipientRequest } = await sendContractTo(owner, driver);
    expect(await listNotificationTypes(driver, recipientRequest.params.id)).toEqual(['contract_received']);
  });

  it.each([['get'], ['pdf'], ['sign', SIGNATURE], ['decline', DECLINE]])(
    'is a 404 for another user on %s',
    async (name, body?) => {
      const { recipientRequest } = await createPendingContract();
      const otherUser = await createUser(server);
      const error = await otherUser.callForError(receivedContractRoutes[name], { ...recipientRequest, body });
      expect(error.status).toBe(404);
    },
  );

  it('is listed after newer ones, across pages', async () => {
    const { owner, recipient, recipientRequest } = await createPendingContract();
    await sendContractTo(owner, recipient);
    const { nextCursor } = await recipient.call(receivedContractRoutes.list, { query: { limit: 1 } });
    const secondPage = await recipient.call(receivedContractRoutes.list, { query: { cursor: nextCursor } });
    expect(secondPage).toMatchObject({ items: [recipientRequest.params], nextCursor: null });
  });

  it('cannot be signed once withdrawn', async () => {
    const { owner, recipient, ownerRequest, recipientRequest } = await createPendingContract();
    await owner.call(contractRoutes.withdraw, ownerRequest);
    const error = await recipient.callForError(receivedContractRoutes.sign, {
      ...recipientRequest,
      body: SIGNATURE,
    });
    expect(error.code).toBe('wrong_state');
  });
});

describe('a signed contract', async () => {
  server.setTime('2027-01-07T15:04:05Z');
  const { owner, recipient, contract, ownerRequest, recipientRequest, pdf } = await createSignedContract();
  server.setTime();
  const getAttachments = ({ user }) =>
    server.mail
      .listMails(user.email)
      .at(-1)
      .attachments.map(({ content }) => new Uint8Array(content));

  it('notifies the operator', async () => {
    expect(await listNotificationTypes(owner, contract.id)).toEqual(['contract_signed']);
  });

  it('is mailed to both parties as the stored PDF', () => {
    expect([owner, recipient].map((party) => computeSha256(getAttachments(party)[0]))).toEqual([
      computeSha256(pdf),
      computeSha256(pdf),
    ]);
  });

  it('has the SHA-256 of the mailed text file', () => {
    expect(computeSha256(getAttachments(recipient)[1])).toBe(contract.textHash);
  });

  it.each([
    ['sender', `山田太郎確認済みアドレス${owner.user.email}`],
    ['counterparty', `佐藤健確認済みアドレス${recipient.user.email}`],
    ['time in Japan', '2027年1月8日00:04:05'],
    ['hash', contract.textHash],
  ])('shows the %s on its evidence page', async (_, expected) => {
    expect((await extractPdfPages(pdf)).at(-1).replace(/\s/g, '')).toContain(expected);
  });

  it.each([['update', contract], ['remove'], ['withdraw'], ['send', SIGNATURE]])(
    'refuses %s',
    async (name, body?) => {
      expect(await owner.callForError(contractRoutes[name], { ...ownerRequest, body })).toMatchObject({
        status: 409,
      });
    },
  );

  it('keeps the first signature when signed again', async () => {
    const body = { signatureImage: 'M0 0L500 200' };
    expect(await recipient.call(receivedContractRoutes.sign, { ...recipientRequest, body })).toMatchObject(
      SIGNATURE,
    );
  });
});

describe('signing', () => {
  it.each(['𠮷田髙﨑㈱ﾔﾏﾀﾞ', '#pagebreak()*x*<b>$y$'])('prints %s literally in the PDF', async (text) => {
    const fields = { title: `題${text}`, body: `第1条（${text}）\n文${text}`, counterpartyName: `名${text}` };
    const { pdf } = await createSignedContract(fields, { signerName: `者${text}` });
    const pdfText = await extractPdfText(pdf);
    for (const prefix of ['題', '第1条（', '文', '名', '者']) expect(pdfText).toContain(prefix + text);
  });

  it('is stored despite an SMTP failure', async () => {
    const { owner, recipient, ownerRequest, recipientRequest } = await createPendingContract();
    server.mail.isRejecting = true;
    await recipient.call(receivedContractRoutes.sign, { ...recipientRequest, body: SIGNATURE });
    expect(await owner.call(contractRoutes.get, ownerRequest)).toMatchObject({
      status: 'signed',
      copiesMailedAt: null,
    });
  });

  it('can have its copies resent after an SMTP failure', async () => {
    const { owner, recipient, ownerRequest, recipientRequest } = await createPendingContract();
    server.mail.isRejecting = true;
    await recipient.call(receivedContractRoutes.sign, { ...recipientRequest, body: SIGNATURE });
    server.mail.isRejecting = false;
    await owner.call(contractRoutes.resend, ownerRequest);
    expect(server.mail.listMails(recipient.user.email).at(-1).attachments[0].filename).toBe(
      '業務委託契約書.pdf',
    );
  });

  it('has one outcome when it races with declining and withdrawing', async () => {
    const { owner, recipient, ownerRequest, recipientRequest } = await createPendingContract();
    const responses = await Promise.all([
      recipient.send(receivedContractRoutes.sign, { ...recipientRequest, body: SIGNATURE }),
      recipient.send(receivedContractRoutes.decline, { ...recipientRequest, body: DECLINE }),
      owner.send(contractRoutes.withdraw, ownerRequest),
    ]);
    const { signedAt, declinedAt, withdrawnAt } = await owner.call(contractRoutes.get, ownerRequest);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect([signedAt, declinedAt, withdrawnAt].map(Boolean)).toEqual(responses.map(({ ok }) => ok));
  });
});

describe('declining', () => {
  it('needs a reason', async () => {
    const { recipient, recipientRequest } = await createPendingContract();
    const error = await recipient.callForError(receivedContractRoutes.decline, {
      ...recipientRequest,
      body: { reason: ' ' },
    });
    expect(error.details).toEqual([{ field: 'reason', problem: 'required' }]);
  });

  it('notifies the operator', async () => {
    const { owner, recipient, contract, recipientRequest } = await createPendingContract();
    await recipient.call(receivedContractRoutes.decline, { ...recipientRequest, body: DECLINE });
    expect(await listNotificationTypes(owner, contract.id)).toEqual(['contract_declined']);
  });

  it('mails the reason to the operator', async () => {
    const { owner, recipient, recipientRequest } = await createPendingContract();
    await recipient.call(receivedContractRoutes.decline, { ...recipientRequest, body: DECLINE });
    expect(server.mail.listMails(owner.user.email).at(-1).text).toContain(DECLINE.reason);
  });
});
